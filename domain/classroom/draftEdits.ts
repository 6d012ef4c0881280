import type { WithId } from '../api/collections';
import type { QuestionContent, ReviewState } from '../questions/question';
import type { DraftQuestion, QuizSettings } from './documents';
import { buildDraftQuestion } from './draft';
import { getFieldKey, hashContent, type DraftChanges, type OrderedQuestion } from './draftChanges';
import { CLASSROOM_LIMITS } from './limits';

type Questions = readonly OrderedQuestion[];

export function listUnrejectedQuestions(questions: Questions): OrderedQuestion[] {
  return questions.filter((question) => question.reviewState !== 'rejected');
}

/** How many more questions the quiz holds. */
export function getRemainingCapacity(questions: Questions): number {
  return Math.max(0, CLASSROOM_LIMITS.questionsPerQuiz - listUnrejectedQuestions(questions).length);
}

export function isDraftEmpty({
  quiz,
  questions,
}: {
  quiz: QuizSettings<unknown>;
  questions: readonly unknown[];
}): boolean {
  const hasSettings = quiz.title.trim() !== '' || quiz.topicId !== null || quiz.dueAt !== null;
  return !hasSettings && questions.length === 0;
}

export function buildUpdateChanges(updated: Questions): DraftChanges {
  return { questions: Object.fromEntries(updated.map((question) => [question.id, question])) };
}

export function buildInsertChanges(inserted: Questions): DraftChanges {
  return { ...buildUpdateChanges(inserted), createdQuestionIds: inserted.map(({ id }) => id) };
}

export function buildDeleteChanges(questionId: string): DraftChanges {
  return { questions: { [questionId]: null } };
}

export function buildReviewChanges(
  question: OrderedQuestion,
  reviewState: ReviewState,
): DraftChanges {
  const fieldKey = getFieldKey(question.id, 'reviewState');
  return {
    reviewStates: { [fieldKey]: reviewState },
    reviewedHashes: { [fieldKey]: hashContent(question) },
  };
}

export function buildAppendChanges(
  questions: Questions,
  appended: readonly WithId<DraftQuestion>[],
): DraftChanges {
  const firstOrder = (questions.at(-1)?.order ?? -1) + 1;
  return buildInsertChanges(
    appended.map((question, index) => ({ ...question, order: firstOrder + index })),
  );
}

/** Replaces the content of `questionId`, or appends a manual question if that id is absent. */
export function buildSaveChanges(
  questions: Questions,
  questionId: string,
  content: QuestionContent,
): DraftChanges {
  const existing = questions.find(({ id }) => id === questionId);
  if (!existing) {
    const question = { ...buildDraftQuestion(content, 'manual'), id: questionId };
    return buildAppendChanges(questions, [question]);
  }
  return buildUpdateChanges([{ ...existing, ...content, uncertainWords: [] }]);
}

/** Moves `questionId` to the index of `targetId`. Only questions whose `order` changes are written. */
export function buildMoveChanges(
  questions: Questions,
  questionId: string,
  targetId: string,
): DraftChanges {
  const moved = questions.filter(({ id }) => id === questionId);
  const reordered = questions.filter(({ id }) => id !== questionId);
  const targetIndex = questions.findIndex(({ id }) => id === targetId);
  reordered.splice(targetIndex, 0, ...moved);

  const orders: Record<string, number> = {};
  reordered.forEach(({ id, order }, index) => {
    if (order !== index) orders[getFieldKey(id, 'order')] = index;
  });
  return { orders };
}
