import { toLocalDay } from '../../../domain/practice/days';
import { countWithoutHelp, type FlashcardDeck } from '../../../domain/practice/flashcardDeck';
import type { PracticeQuiz } from '../../../domain/practice/practiceQuiz';
import { getReviewId, type Review } from '../../../domain/practice/reviews';
import { scheduleReview, type Recall } from '../../../domain/practice/scheduleReview';
import {
  buildSelfAttempt,
  listRecalls,
  tallyTopics,
  type ScoredAnswer,
} from '../../../domain/practice/scoring';
import type { Operation } from './operations';

function listReviewOperations(
  recalls: readonly Recall[],
  reviews: readonly Review[],
  now: number,
): Operation[] {
  return recalls
    .flatMap((recall) => scheduleReview(reviews, recall, now) ?? [])
    .map((review) => ({ kind: 'review', itemId: getReviewId(review), review }));
}

/** The attempt is last: it is immutable, so a failure before it leaves the quiz open to edits. */
export function listQuizOperations(
  quiz: PracticeQuiz,
  answers: readonly ScoredAnswer[],
  reviews: readonly Review[],
  submittedAt: number,
): Operation[] {
  const attempt = buildSelfAttempt(quiz, answers, submittedAt);
  return [
    { kind: 'practiceDay', day: toLocalDay(submittedAt) },
    ...listReviewOperations(listRecalls(answers), reviews, submittedAt),
    { kind: 'selfAttempt', id: quiz.id, attempt, topicTallies: tallyTopics(answers) },
  ];
}

/** The writes for the card that was marked last in `deck`, and for the session if it has ended. */
export function listFlashcardOperations(
  deck: FlashcardDeck,
  reviews: readonly Review[],
  now: number,
): Operation[] {
  const { id, topicIds, cardTopicIds, marks, endedAt } = deck;
  const topicId = cardTopicIds[marks.length - 1];
  if (!topicId) return [];
  const isRecalled = marks[marks.length - 1] === true;
  const recall: Recall = { kind: 'card', topicId, questionId: null, isRecalled };
  const reviewOperations = listReviewOperations([recall], reviews, now);
  if (endedAt === null) return reviewOperations;
  const session = { topicIds, total: marks.length, withoutHelp: countWithoutHelp(deck), endedAt };
  return [
    { kind: 'practiceDay', day: toLocalDay(endedAt) },
    ...reviewOperations,
    { kind: 'flashcardSession', id, session },
  ];
}
