import { useState } from 'react';
import type { OrderedQuestion } from '../../../domain/classroom/draftChanges';
import {
  buildDeleteChanges,
  buildInsertChanges,
  buildMoveChanges,
  listUnrejectedQuestions,
} from '../../../domain/classroom/draftEdits';
import type { OpenDraft } from './useDraft';

interface QuestionList {
  /** Excludes rejected questions. */
  questions: OrderedQuestion[];
  canUndoDeletion: boolean;
  moveQuestion: (question: OrderedQuestion, targetIndex: number) => void;
  deleteQuestion: (question: OrderedQuestion) => void;
  undoDeletion: () => void;
}

export function useQuestionList(draft: OpenDraft): QuestionList {
  const [deletedQuestions, setDeletedQuestions] = useState<OrderedQuestion[]>([]);
  const questions = listUnrejectedQuestions(draft.questions);
  return {
    questions,
    canUndoDeletion: deletedQuestions.length > 0,
    moveQuestion(question, targetIndex) {
      const target = questions[targetIndex];
      if (target)
        void draft.applyChanges(buildMoveChanges(draft.questions, question.id, target.id));
      // Moving renumbers the questions, so a deleted question's `order` no longer applies.
      setDeletedQuestions([]);
    },
    deleteQuestion(question) {
      setDeletedQuestions([...deletedQuestions, question]);
      void draft.applyChanges(buildDeleteChanges(question.id));
    },
    undoDeletion() {
      setDeletedQuestions(deletedQuestions.slice(0, -1));
      void draft.applyChanges(buildInsertChanges(deletedQuestions.slice(-1)));
    },
  };
}
