import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { COLLECTIONS } from '../../../domain/api/collections';
import { isDraftEmpty } from '../../../domain/classroom/draftEdits';
import { getQuestionEditorStore } from '../../services/drafts/unfinishedInput';
import { useFunctionMutation, type FunctionMutation } from '../useFunctionMutation';
import { useStore } from '../useStoredValue';
import type { OpenDraft } from './useDraft';

export function useDeleteDraft(): FunctionMutation<'updateQuiz'> {
  return useFunctionMutation('updateQuiz', { invalidates: [[COLLECTIONS.quizzes]] });
}

/**
 * Deletes a draft that its author emptied on this screen, on leaving it. A draft that only looks
 * empty may be a stale cached copy, so it is kept.
 */
export function useDeleteEmptyDraftOnExit(draft: OpenDraft): void {
  const navigation = useNavigation();
  const deleteDraft = useDeleteDraft();
  const editorStore = useStore(getQuestionEditorStore(draft.quiz.id));
  const wasEdited = useRef(false);
  useEffect(() => {
    if (draft.saveStatus === 'saving') wasEdited.current = true;
  }, [draft.saveStatus]);

  const deleteIfEmpty = useEffectEvent(() => {
    const isEmpty = isDraftEmpty(draft) && editorStore.getState().value === null;
    if (!wasEdited.current || draft.saveStatus !== 'saved' || !isEmpty) return;
    void deleteDraft.run({ action: 'deleteDraft', quizId: draft.quiz.id });
  });
  useEffect(() => navigation.addListener('beforeRemove', () => deleteIfEmpty()), [navigation]);
}
