import { z } from 'zod/v3';

import { commentSchema } from '../classroom/classroomFields';
import type { HeldReason } from '../classroom/documents';
import { CLASSROOM_LIMITS } from '../classroom/limits';
import { editTimesSchema } from '../editTimes';
import { answerKeysSchema, explanationSchema, responseSchema } from '../questions/questionFields';
import { idSchema, timeSchema } from './commonFields';
import { declareOutput, withDefault, type Endpoint } from './endpoint';
import { TEACHER_QUIZ_ERRORS } from './quizEndpoints';

export interface SubmissionReceipt {
  submissionId: string;
  receivedAt: number;
  arrivedLate: boolean;
  held: HeldReason | null;
}

/** `stale_attempt`: the student handed in a retry after the teacher loaded the submission. */
export type GradeSkipReason = 'unmarked' | 'held' | 'stale_attempt' | 'not_found';

export interface GradingResult {
  releasedUserIds: string[];
  skipped: { userId: string; reason: GradeSkipReason }[];
}

const GRADING_ERRORS = [...TEACHER_QUIZ_ERRORS, 'quiz_not_published'] as const;

const gradeSchema = z.object({
  userId: idSchema,
  /** The `attempt` of the submission that the teacher saw. */
  attempt: z.number().int().min(1),
  /** By question id, merged into the saved marks. `null` clears a mark. */
  marks: withDefault(z.record(idSchema, z.boolean().nullable()), {}),
  /** Replaces the saved comment when present. */
  comment: commentSchema.nullish(),
  /** A saved mark or comment that was edited later stays. Defaults to the time of the call. */
  editTimes: editTimesSchema.nullish(),
});

export const GRADING_ENDPOINTS = {
  submitQuiz: {
    input: z.object({
      quizId: idSchema,
      /** The account that answered. Must be the caller. */
      userId: idSchema,
      /** Created once when the work is queued. Resending it succeeds. */
      attemptId: idSchema,
      /** Made before any retry was granted, so it never replaces work from another device. */
      isFirstAttempt: withDefault(z.boolean(), false),
      /** A retry's number, from `retryAttempts`, so that it never uses up a later retry. */
      attempt: z.number().int().min(1).nullish(),
      submittedAt: timeSchema,
      /** By question id. A missing entry is unanswered. */
      responses: z.record(idSchema, responseSchema),
    }),
    output: declareOutput<SubmissionReceipt>(),
    errors: [
      'wrong_account',
      'quiz_not_found',
      'not_student',
      'quiz_closed',
      'already_submitted',
      'question_not_found',
      'submission_too_large',
    ],
  },
  /** Saves marks. With `release`, also releases each fully marked submission that is not held. */
  gradeSubmissions: {
    input: z.object({
      quizId: idSchema,
      grades: z
        .array(gradeSchema)
        .max(CLASSROOM_LIMITS.membersPerClass)
        .refine((grades) => new Set(grades.map((grade) => grade.userId)).size === grades.length),
      release: withDefault(z.boolean(), false),
      /** "Close and release": closes the quiz first. */
      closeQuiz: withDefault(z.boolean(), false),
    }),
    output: declareOutput<GradingResult>(),
    errors: [...GRADING_ERRORS, 'question_not_found'],
  },
  /** Lets one held submission be graded like any other. */
  acceptHeldWork: {
    input: z.object({ quizId: idSchema, userId: idSchema }),
    output: declareOutput(),
    errors: [...GRADING_ERRORS, 'submission_not_found'],
  },
  /** Changes the given fields of one key entry, then rescores released work. */
  correctKey: {
    input: z.object({
      quizId: idSchema,
      questionId: idSchema,
      answerKeys: answerKeysSchema.nullish(),
      explanation: explanationSchema.nullish(),
      voided: z.boolean().nullish(),
    }),
    output: declareOutput<{ rescoredCount: number }>(),
    errors: [...GRADING_ERRORS, 'question_not_found', 'answer_key_invalid', 'last_question'],
  },
  grantRetry: {
    input: z.object({ quizId: idSchema, userId: idSchema, dueAt: timeSchema }),
    output: declareOutput(),
    errors: [...GRADING_ERRORS, 'member_not_found', 'due_date_past'],
  },
} as const satisfies Record<string, Endpoint>;
