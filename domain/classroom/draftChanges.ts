import { z } from 'zod/v3';

import type { WithId } from '../api/collections';
import { idSchema, timeSchema, topicIdSchema } from '../api/commonFields';
import {
  editTimesSchema,
  mergeEditTimes,
  omitStaleFields,
  stampFields,
  type EditTimes,
} from '../editTimes';
import {
  DIFFICULTIES,
  QUESTION_SOURCES,
  QUESTION_TYPES,
  REVIEW_STATES,
  type QuestionContent,
  type ReviewState,
} from '../questions/question';
import { hashString } from '../random';
import type { DraftQuestion, QuizDocument } from './documents';
import { buildDraftQuiz, needsReview } from './draft';

export interface OrderedQuestion extends WithId<DraftQuestion> {
  order: number;
}

export interface QuizDraft {
  quiz: WithId<QuizDocument>;
  /** Sorted by `order`. Includes rejected questions. */
  questions: OrderedQuestion[];
}

const orderedQuestionSchema: z.ZodType<OrderedQuestion> = z.object({
  id: idSchema,
  order: z.number().int(),
  type: z.enum(QUESTION_TYPES),
  prompt: z.string(),
  options: z.array(z.string()),
  ayah: z.object({ ref: z.string(), words: z.array(z.number()) }).nullable(),
  answerKeys: z.array(z.string()),
  explanation: z.string(),
  topicId: topicIdSchema.nullable(),
  source: z.enum(QUESTION_SOURCES),
  reviewState: z.enum(REVIEW_STATES),
  uncertainWords: z.array(z.string()),
  bankId: z.string().nullable(),
});

/** Edits to one draft. Applying them is idempotent. This is a stored format. */
export const draftChangesSchema = z
  .object({
    /** Present when the quiz document may not exist on the server yet. */
    creation: z.object({ classId: idSchema, authorId: z.string(), createdAt: timeSchema }),
    settings: z
      .object({
        title: z.string(),
        topicId: topicIdSchema.nullable(),
        difficulty: z.enum(DIFFICULTIES),
        dueAt: timeSchema.nullable(),
      })
      .partial(),
    /** New and edited questions, by id. `null` deletes the question. */
    questions: z.record(orderedQuestionSchema.nullable()),
    /** By `getFieldKey`. Separate from `questions`, so that a move and an edit do not conflict. */
    orders: z.record(z.number().int()),
    /** By `getFieldKey`, like `orders`. */
    reviewStates: z.record(z.enum(REVIEW_STATES)),
    /** By the keys of `reviewStates`: `hashContent` of the question that the teacher reviewed. */
    reviewedHashes: z.record(z.number().int()),
    /** The ids in `questions` whose documents may not exist on the server yet. */
    createdQuestionIds: z.array(idSchema),
    /** By the keys of `settings`, `questions`, `orders` and `reviewStates`. */
    editTimes: editTimesSchema,
  })
  .partial();

export type DraftChanges = z.infer<typeof draftChangesSchema>;

/** Never equals a question id, which cannot contain an underscore. */
export function getFieldKey(questionId: string, field: 'order' | 'reviewState'): string {
  return `${questionId}_${field}`;
}

export function hashContent(content: QuestionContent): number {
  const { type, prompt, options, ayah, answerKeys, explanation } = content;
  return hashString(
    JSON.stringify([type, prompt, options, ayah?.ref, ayah?.words, answerKeys, explanation]),
  );
}

export function listChangedQuestionIds({
  questions,
  orders,
  reviewStates,
}: DraftChanges): string[] {
  const keys = Object.keys({ ...questions, ...orders, ...reviewStates });
  return [...new Set(keys.map((key) => key.replace(/_.*/, '')))];
}

/** Returns changes that are equivalent to applying `earlier` and then `later`. */
export function mergeDraftChanges(earlier: DraftChanges, later: DraftChanges): DraftChanges {
  const createdIds = [earlier, later].flatMap((changes) => changes.createdQuestionIds ?? []);
  return {
    creation: earlier.creation ?? later.creation,
    settings: { ...earlier.settings, ...later.settings },
    questions: { ...earlier.questions, ...later.questions },
    orders: { ...earlier.orders, ...later.orders },
    reviewStates: { ...earlier.reviewStates, ...later.reviewStates },
    reviewedHashes: { ...earlier.reviewedHashes, ...later.reviewedHashes },
    createdQuestionIds: [...new Set(createdIds)],
    editTimes: mergeEditTimes(earlier.editTimes, later.editTimes),
  };
}

/** Sets the `editTimes` of `changes` that are made at `now` to a draft with `knownTimes`. */
export function stampDraftChanges(
  changes: DraftChanges,
  knownTimes: EditTimes | undefined,
  now: number,
): DraftChanges {
  const { settings, questions, orders, reviewStates } = changes;
  const fields = { ...settings, ...questions, ...orders, ...reviewStates };
  return { ...changes, editTimes: stampFields(fields, knownTimes, now) };
}

/** The part of `changes` that the stored `quiz` has not superseded, with its merged `editTimes`. */
function omitStaleChanges(changes: DraftChanges, quiz: QuizDocument): DraftChanges {
  const { settings = {}, questions = {}, orders = {}, reviewStates = {}, editTimes } = changes;
  return {
    settings: omitStaleFields(settings, editTimes, quiz.editTimes),
    questions: omitStaleFields(questions, editTimes, quiz.editTimes),
    orders: omitStaleFields(orders, editTimes, quiz.editTimes),
    reviewStates: omitStaleFields(reviewStates, editTimes, quiz.editTimes),
    reviewedHashes: changes.reviewedHashes,
    editTimes: mergeEditTimes(quiz.editTimes, editTimes),
  };
}

/** The empty draft that `changes` creates, or `undefined` if they edit an existing one. */
export function getCreatedDraft(quizId: string, { creation }: DraftChanges): QuizDraft | undefined {
  return (
    creation && { quiz: { ...buildDraftQuiz(creation), id: quizId, editTimes: {} }, questions: [] }
  );
}

/** Ties are broken by id, as Firestore breaks them. */
function compareQuestions(first: OrderedQuestion, second: OrderedQuestion): number {
  return first.order - second.order || (first.id < second.id ? -1 : 1);
}

/** An approval does not extend to content that was written on a device that had not seen it. */
function getStateAfterEdit(stored: OrderedQuestion, edited: OrderedQuestion): ReviewState {
  if (stored.reviewState !== 'approved') return stored.reviewState;
  const isApproved =
    edited.reviewState === 'approved' || hashContent(edited) === hashContent(stored);
  return isApproved ? 'approved' : 'pending';
}

/** `edited` carries the `order` and `reviewState` that its device saw, which may be outdated. */
function replaceContent(
  stored: OrderedQuestion,
  edited: OrderedQuestion,
  storedTimes: EditTimes = {},
): OrderedQuestion {
  const wasMoved = getFieldKey(stored.id, 'order') in storedTimes;
  const wasReviewed = getFieldKey(stored.id, 'reviewState') in storedTimes;
  return {
    ...edited,
    source: stored.source,
    order: wasMoved ? stored.order : edited.order,
    reviewState: wasReviewed ? getStateAfterEdit(stored, edited) : edited.reviewState,
  };
}

function applyQuestionEdits(draft: QuizDraft, { questions = {} }: DraftChanges): OrderedQuestion[] {
  const questionsById = new Map(draft.questions.map((question) => [question.id, question]));
  for (const [id, edited] of Object.entries(questions)) {
    const stored = questionsById.get(id);
    if (!edited) questionsById.delete(id);
    else if (!stored) questionsById.set(id, edited);
    else questionsById.set(id, replaceContent(stored, edited, draft.quiz.editTimes));
  }
  return [...questionsById.values()];
}

function applyMove(question: OrderedQuestion, { orders }: DraftChanges): OrderedQuestion {
  const order = orders?.[getFieldKey(question.id, 'order')];
  return order === undefined ? question : { ...question, order };
}

/** Whether `changes` reviewed the content of `question`, or wrote it after approving the question. */
function isContentReviewed(question: OrderedQuestion, changes: DraftChanges): boolean {
  const reviewedHash = changes.reviewedHashes?.[getFieldKey(question.id, 'reviewState')];
  const isEditedAfterApproval = changes.questions?.[question.id]?.reviewState === 'approved';
  return isEditedAfterApproval || reviewedHash === hashContent(question);
}

function applyReview(question: OrderedQuestion, changes: DraftChanges): OrderedQuestion {
  const reviewState = changes.reviewStates?.[getFieldKey(question.id, 'reviewState')];
  if (reviewState === undefined) return question;
  const isStaleApproval = reviewState === 'approved' && !isContentReviewed(question, changes);
  return { ...question, reviewState: isStaleApproval ? 'pending' : reviewState };
}

/** The rules deny an approved question that has no key. */
function revokeKeylessApproval(question: OrderedQuestion): OrderedQuestion {
  const { source, reviewState, answerKeys } = question;
  const isInvalid = needsReview(source) && reviewState === 'approved' && answerKeys.length === 0;
  return isInvalid ? { ...question, reviewState: 'pending' } : question;
}

/** A question that `changes` do not affect keeps its identity. */
export function applyDraftChanges(draft: QuizDraft, changes: DraftChanges): QuizDraft {
  const currentChanges = omitStaleChanges(changes, draft.quiz);
  return {
    quiz: { ...draft.quiz, ...currentChanges.settings, editTimes: currentChanges.editTimes },
    questions: applyQuestionEdits(draft, currentChanges)
      .map((question) => applyMove(question, currentChanges))
      .map((question) => applyReview(question, currentChanges))
      .map(revokeKeylessApproval)
      .sort(compareQuestions),
  };
}
