import { useState } from 'react';
import { needsReview } from '../../../domain/classroom/draft';
import type { OrderedQuestion } from '../../../domain/classroom/draftChanges';
import {
  buildReviewChanges,
  buildUpdateChanges,
  listUnrejectedQuestions,
} from '../../../domain/classroom/draftEdits';
import {
  buildReviewSections,
  findNextPending,
  type ReviewSection,
} from '../../../domain/classroom/reviewSections';
import type { ReviewState } from '../../../domain/questions/question';
import type { OpenDraft } from './useDraft';

interface DraftReview {
  /** The questions that need a decision, whether or not they have one. */
  questions: OrderedQuestion[];
  sections: ReviewSection[];
  /** The question that the teacher opened, or else the next pending one. */
  expandedId: string | undefined;
  lastDecided: OrderedQuestion | undefined;
  /** The one-based number in the Quiz Builder, or `null` for a rejected question. */
  getNumber: (question: OrderedQuestion) => number | null;
  expandQuestion: (questionId: string) => void;
  setReviewState: (question: OrderedQuestion, reviewState: ReviewState) => void;
  setAnswerKeys: (question: OrderedQuestion, answerKeys: string[]) => void;
}

export function useDraftReview(draft: OpenDraft): DraftReview {
  const [selectedId, setSelectedId] = useState<string>();
  const [lastDecidedId, setLastDecidedId] = useState<string>();
  const questions = draft.questions.filter(({ source }) => needsReview(source));
  const numberedQuestions = listUnrejectedQuestions(draft.questions);
  const expandedId = selectedId ?? findNextPending(questions, lastDecidedId)?.id;

  return {
    questions,
    sections: buildReviewSections(questions, expandedId),
    expandedId,
    lastDecided: questions.find(
      ({ id, reviewState }) => id === lastDecidedId && reviewState !== 'pending',
    ),
    getNumber(question) {
      const index = numberedQuestions.findIndex(({ id }) => id === question.id);
      return index === -1 ? null : index + 1;
    },
    expandQuestion: setSelectedId,
    setReviewState(question, reviewState) {
      void draft.applyChanges(buildReviewChanges(question, reviewState));
      setLastDecidedId(question.id);
      setSelectedId(reviewState === 'pending' ? question.id : undefined);
    },
    setAnswerKeys(question, answerKeys) {
      void draft.applyChanges(buildUpdateChanges([{ ...question, answerKeys }]));
    },
  };
}
