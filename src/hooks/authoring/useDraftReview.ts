import { useState } from 'react';
import { needsReview } from '../../../domain/classroom/draft';
import type { OrderedQuestion } from '../../../domain/classroom/draftChanges';
import { buildUpdateChanges } from '../../../domain/classroom/draftEdits';
import {
  buildReviewSections,
  findNextPending,
  type ReviewSection,
} from '../../../domain/classroom/reviewSections';
import type { ReviewState } from '../../../domain/questions/question';
import type { OpenDraft } from './useDraft';

/** Earlier rows are hidden, so that each next question opens without scrolling. */
const PRECEDING_ROW_COUNT = 3;

interface DraftReview {
  /** The questions that need a decision, whether or not they have one. */
  questions: OrderedQuestion[];
  sections: ReviewSection[];
  /** How many leading questions `sections` omits. */
  hiddenCount: number;
  lastDecided: OrderedQuestion | undefined;
  expandQuestion: (question: OrderedQuestion) => void;
  showHiddenQuestions: () => void;
  setReviewState: (question: OrderedQuestion, reviewState: ReviewState) => void;
  setAnswerKeys: (question: OrderedQuestion, answerKeys: string[]) => void;
}

/** A position that the teacher chose. It replaces the automatic one until the next decision. */
interface ReviewPosition {
  expandedId: string | undefined;
  hiddenCount: number;
}

function getNextPosition(
  questions: OrderedQuestion[],
  lastDecidedId: string | undefined,
): ReviewPosition {
  const expandedId = findNextPending(questions, lastDecidedId)?.id;
  const expandedIndex = questions.findIndex(({ id }) => id === expandedId);
  return { expandedId, hiddenCount: Math.max(0, expandedIndex - PRECEDING_ROW_COUNT) };
}

export function useDraftReview(draft: OpenDraft): DraftReview {
  const [chosenPosition, setChosenPosition] = useState<ReviewPosition | null>(null);
  const [lastDecidedId, setLastDecidedId] = useState<string>();
  const questions = draft.questions.filter(({ source }) => needsReview(source));
  const { expandedId, hiddenCount } = chosenPosition ?? getNextPosition(questions, lastDecidedId);

  function updateQuestion(question: OrderedQuestion): void {
    void draft.applyChanges(buildUpdateChanges([question]));
  }

  function expandQuestion(question: OrderedQuestion): void {
    setChosenPosition({
      expandedId: question.id,
      hiddenCount: Math.min(hiddenCount, questions.indexOf(question)),
    });
  }

  return {
    questions,
    sections: buildReviewSections(questions.slice(hiddenCount), expandedId),
    hiddenCount,
    lastDecided: questions.find(
      ({ id, reviewState }) => id === lastDecidedId && reviewState !== 'pending',
    ),
    expandQuestion,
    showHiddenQuestions: () => setChosenPosition({ expandedId, hiddenCount: 0 }),
    setReviewState(question, reviewState) {
      updateQuestion({ ...question, reviewState });
      if (reviewState === 'pending') return expandQuestion(question);
      setLastDecidedId(question.id);
      setChosenPosition(null);
    },
    setAnswerKeys: (question, answerKeys) => updateQuestion({ ...question, answerKeys }),
  };
}
