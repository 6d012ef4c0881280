import { useState } from 'react';
import type { OrderedQuestion } from '../../../domain/classroom/draftChanges';
import { buildSaveChanges } from '../../../domain/classroom/draftEdits';
import type { QuestionContent } from '../../../domain/questions/question';
import {
  EMPTY_QUESTION_FORM,
  toQuestionForm,
  type QuestionForm,
} from '../../../domain/questions/questionForm';
import { getQuestionEditorStore } from '../../services/drafts/unfinishedInput';
import type { ErrorCode } from '../../services/errors';
import { createId } from '../../services/ids';
import { captureResult } from '../actionResult';
import { useStore, useStoredValue } from '../useStoredValue';
import type { OpenDraft } from './useDraft';

interface OpenQuestionEditor {
  form: QuestionForm;
  /** The question as it is saved, or `undefined` for a new one. */
  savedQuestion: OrderedQuestion | undefined;
  storageError: ErrorCode | null;
  changeForm: (form: QuestionForm) => Promise<void>;
  saveQuestion: (content: QuestionContent) => Promise<void>;
  closeEditor: () => void;
}

/** Opens the editor on `question`, or on a new one. */
export function useOpenQuestionEditor(quizId: string): (question?: OrderedQuestion) => void {
  const store = useStore(getQuestionEditorStore(quizId));
  return (question) => {
    const state = question
      ? { questionId: question.id, form: toQuestionForm(question) }
      : { questionId: createId(), form: EMPTY_QUESTION_FORM };
    void captureResult(() => store.update((restoredState) => restoredState ?? state));
  };
}

/** `null` while the editor is closed. */
export function useQuestionEditor(draft: OpenDraft): OpenQuestionEditor | null {
  const { data, update, remove } = useStoredValue(getQuestionEditorStore(draft.quiz.id));
  const [formStorageError, setFormStorageError] = useState<ErrorCode | null>(null);
  if (!data) return null;
  const { questionId } = data;

  return {
    form: data.form,
    savedQuestion: draft.questions.find(({ id }) => id === questionId),
    storageError: formStorageError ?? draft.storageError,
    async changeForm(form) {
      // The draft must be listed in its class, or this text would be unreachable after a restart.
      if (draft.saveStatus === 'unedited') void draft.applyChanges({});
      const result = await update(() => ({ questionId, form }));
      setFormStorageError(result.ok ? null : result.error);
    },
    async saveQuestion(content) {
      const isStored = await draft.applyChanges(
        buildSaveChanges(draft.questions, questionId, content),
      );
      if (isStored) await remove();
    },
    closeEditor: () => void remove(),
  };
}
