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
} from '../questions/question';
import type { DraftQuestion, QuizDocument } from './documents';
import { buildDraftQuiz } from './draft';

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
    /** By question id. `null` deletes the question. */
    questions: z.record(orderedQuestionSchema.nullable()),
    /** The ids in `questions` whose documents may not exist on the server yet. */
    createdQuestionIds: z.array(idSchema),
    /** By the keys of `settings` and `questions`. */
    editTimes: editTimesSchema,
  })
  .partial();

export type DraftChanges = z.infer<typeof draftChangesSchema>;

/** Returns changes that are equivalent to applying `earlier` and then `later`. */
export function mergeDraftChanges(earlier: DraftChanges, later: DraftChanges): DraftChanges {
  const createdIds = [earlier, later].flatMap((changes) => changes.createdQuestionIds ?? []);
  return {
    creation: earlier.creation ?? later.creation,
    settings: { ...earlier.settings, ...later.settings },
    questions: { ...earlier.questions, ...later.questions },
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
  const editTimes = stampFields({ ...changes.settings, ...changes.questions }, knownTimes, now);
  return { ...changes, editTimes };
}

/** The part of `changes` that the stored `quiz` has not superseded, with its merged `editTimes`. */
export function omitStaleDraftChanges(
  { settings = {}, questions = {}, createdQuestionIds, editTimes }: DraftChanges,
  quiz: QuizDocument,
): DraftChanges {
  return {
    settings: omitStaleFields(settings, editTimes, quiz.editTimes),
    questions: omitStaleFields(questions, editTimes, quiz.editTimes),
    createdQuestionIds,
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

export function applyDraftChanges(draft: QuizDraft, changes: DraftChanges): QuizDraft {
  const {
    settings,
    questions: changedById = {},
    editTimes,
  } = omitStaleDraftChanges(changes, draft.quiz);
  const unchanged = draft.questions.filter(({ id }) => changedById[id] === undefined);
  const changed = Object.values(changedById).filter((question) => question !== null);
  return {
    quiz: { ...draft.quiz, ...settings, editTimes },
    questions: [...unchanged, ...changed].sort(compareQuestions),
  };
}
