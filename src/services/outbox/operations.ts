import { z } from 'zod/v3';
import { profileEditSchema } from '../../../domain/account/profileEdit';
import { COLLECTIONS } from '../../../domain/api/collections';
import { idSchema, timeSchema, topicIdSchema } from '../../../domain/api/commonFields';
import { draftChangesSchema } from '../../../domain/classroom/draftChanges';
import { markChangeSchema } from '../../../domain/grading/markChanges';
import { LANGUAGES } from '../../../domain/language';
import { isTopicId, type TopicId } from '../../../domain/tajweed/syllabus';

const daySchema = z.string().date();
const countSchema = z.number().int().min(0);
const singleTopicIdSchema = z.custom<TopicId>(isTopicId);

/** This is a stored format: a later release may add kinds and optional fields only. */
export const operationSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('profileCreation'),
    user: z.object({
      email: z.string().nullable(),
      name: z.string(),
      institutionName: z.string().nullable(),
      language: z.enum(LANGUAGES),
    }),
    createdAt: timeSchema,
  }),
  profileEditSchema.extend({ kind: z.literal('profileChange') }),
  z.object({ kind: z.literal('practiceDay'), day: daySchema }),
  z.object({
    kind: z.literal('submission'),
    attemptId: idSchema,
    isFirstAttempt: z.boolean().optional(),
    attempt: countSchema.optional(),
    quizId: idSchema,
    classId: z.string(),
    quizTitle: z.string(),
    submittedAt: timeSchema,
    responses: z.record(z.union([z.string(), z.array(z.string())])),
  }),
  z.object({
    kind: z.literal('selfAttempt'),
    id: idSchema,
    attempt: z.object({
      topicIds: z.array(topicIdSchema),
      questionIds: z.array(z.string()),
      responses: z.array(z.string()),
      language: z.enum(LANGUAGES),
      correct: countSchema,
      total: countSchema,
      takenAt: timeSchema,
    }),
    topicTallies: z.record(
      singleTopicIdSchema,
      z.object({ correct: countSchema, total: countSchema }),
    ),
  }),
  z.object({
    kind: z.literal('flashcardSession'),
    id: idSchema,
    session: z.object({
      topicIds: z.array(topicIdSchema),
      total: countSchema,
      withoutHelp: countSchema,
      endedAt: timeSchema,
    }),
  }),
  z.object({
    kind: z.literal('review'),
    itemId: z.string().regex(/^[^/]+$/),
    review: z.object({
      kind: z.enum(['card', 'mistake']),
      topicId: singleTopicIdSchema,
      questionId: z.string().nullable(),
      schedule: z.record(z.number().finite().nullable()),
      dueDay: daySchema,
      reviewedAt: timeSchema,
    }),
  }),
  z.object({ kind: z.literal('notificationRead'), notificationId: z.string() }),
  z.object({ kind: z.literal('draftChanges'), quizId: idSchema, changes: draftChangesSchema }),
  z.object({
    kind: z.literal('markChanges'),
    quizId: idSchema,
    changes: z.array(markChangeSchema),
  }),
]);

export type Operation = z.infer<typeof operationSchema>;
export type OperationKind = Operation['kind'];
export type OperationOf<Kind extends OperationKind> = Extract<Operation, { kind: Kind }>;

/** A delivery invalidates the queries whose key starts with one of these collection names. */
export const COLLECTIONS_BY_OPERATION_KIND: Record<OperationKind, string[]> = {
  profileCreation: [COLLECTIONS.users],
  profileChange: [COLLECTIONS.users],
  practiceDay: [COLLECTIONS.users],
  submission: [COLLECTIONS.submissions, COLLECTIONS.memberships],
  selfAttempt: [COLLECTIONS.selfAttempts, COLLECTIONS.users],
  flashcardSession: [COLLECTIONS.flashcardSessions],
  review: [COLLECTIONS.reviews],
  notificationRead: [COLLECTIONS.notifications],
  // `cacheDraftDelivery` updates the cached draft instead.
  draftChanges: [],
  // `cacheMarksDelivery` updates the cached marks instead.
  markChanges: [],
};

function getSubjectId(operation: Operation): string {
  switch (operation.kind) {
    case 'profileCreation':
      return '';
    case 'profileChange':
      return Object.keys(operation.changes).sort().join();
    case 'practiceDay':
      return operation.day;
    case 'submission':
      return operation.attemptId;
    case 'selfAttempt':
    case 'flashcardSession':
      return operation.id;
    case 'review':
      return operation.itemId;
    case 'notificationRead':
      return operation.notificationId;
    case 'draftChanges':
    case 'markChanges':
      return operation.quizId;
  }
}

export function getReplacementKey(operation: Operation): string {
  return `${operation.kind}/${getSubjectId(operation)}`;
}

/** Other writes need the profile, and a submission's arrival time matters. */
export function isUrgent({ kind }: Operation): boolean {
  return kind === 'profileCreation' || kind === 'submission';
}
