import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { COLLECTIONS } from '../../../domain/api/collections';
import { isDraftEmpty } from '../../../domain/classroom/draftEdits';
import { getQuestionEditorStore } from '../../services/drafts/unfinishedInput';
import { runMutation } from '../../services/queries/runMutation';
import { getQuizQueryKey } from '../classroom/useQuiz';
import { useAction, type Action } from '../useAction';
import { useQueryCache } from '../useQueryCache';
import { requireRuntime, useAccountRuntime } from '../useServices';
import { useStore } from '../useStoredValue';
import type { OpenDraft } from './useDraft';

export function useDeleteDraft(
  quizId: string,
  action: 'deleteDraft' | 'deleteDraftIfEmpty' = 'deleteDraft',
): Action<void, void> {
  const runtime = requireRuntime(useAccountRuntime());
  const { setValue } = useQueryCache();
  return useAction(async () => {
    await runMutation(
      runtime,
      (backend, connection) => backend.callFunction(connection, 'updateQuiz', { action, quizId }),
      { invalidates: [[COLLECTIONS.quizzes]] },
    );
    // The listener of a deleted quiz fails and leaves its last value, which the list would merge.
    setValue(getQuizQueryKey(quizId), null);
  });
}

/**
 * Deletes a draft that its author emptied on this screen, on leaving it. A draft that only looks
 * empty may be a stale cached copy, so it is kept.
 */
export function useDeleteEmptyDraftOnExit(draft: OpenDraft): void {
  const navigation = useNavigation();
  const deleteDraft = useDeleteDraft(draft.quiz.id, 'deleteDraftIfEmpty');
  const editorStore = useStore(getQuestionEditorStore(draft.quiz.id));
  const { invalidate } = useQueryCache();
  const wasEdited = useRef(false);
  useEffect(() => {
    if (draft.saveStatus === 'saving') wasEdited.current = true;
  }, [draft.saveStatus]);

  const deleteIfEmpty = useEffectEvent(() => {
    const isEmpty = isDraftEmpty(draft) && editorStore.getState().value === null;
    if (!wasEdited.current || draft.saveStatus !== 'saved' || !isEmpty) return;
    // The server keeps a draft that another device has filled, and the refetch lists it again.
    void deleteDraft.run().then(() => invalidate([[COLLECTIONS.quizzes]]));
  });
  useEffect(() => navigation.addListener('beforeRemove', () => deleteIfEmpty()), [navigation]);
}
