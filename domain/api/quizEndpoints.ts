import { z } from 'zod/v3';

import type { DraftQuestion } from '../classroom/documents';
import { AI_LIMITS } from '../classroom/limits';
import { LANGUAGES } from '../language';
import { DIFFICULTIES } from '../questions/question';
import { idSchema, timeSchema, topicIdSchema } from './commonFields';
import { declareOutput, withDefault, type Endpoint } from './endpoint';

/** A constraint that was relaxed: other difficulties, the topic's family, or other surahs. */
export type DraftWidening = 'difficulty' | 'family' | 'surah';

export interface DraftQuizResult {
  /** Pending, with source `ai_topic`. Fewer than `count` when no more exist. */
  questions: DraftQuestion[];
  drafter: 'built_in' | 'model';
  /** Empty when every question fits the request. */
  widenedBy: DraftWidening[];
}

/** The errors of every teacher action on a quiz. */
export const TEACHER_QUIZ_ERRORS = ['quiz_not_found', 'not_teacher', 'class_archived'] as const;

export const QUIZ_ENDPOINTS = {
  publishQuiz: {
    input: z.object({ quizId: idSchema }),
    output: declareOutput(),
    errors: [
      ...TEACHER_QUIZ_ERRORS,
      'title_required',
      'topic_required',
      'questions_pending',
      'no_questions',
      'too_many_questions',
      'questions_invalid',
      'due_date_past',
      'quiz_limit_reached',
    ],
  },
  /** `setDueAt` is for published quizzes, and reopens a closed one. */
  updateQuiz: {
    input: z.discriminatedUnion('action', [
      z.object({ action: z.literal('close'), quizId: idSchema }),
      z.object({ action: z.literal('setDueAt'), quizId: idSchema, dueAt: timeSchema.nullable() }),
      z.object({ action: z.literal('deleteDraft'), quizId: idSchema }),
      z.object({ action: z.literal('deleteDraftIfEmpty'), quizId: idSchema }),
    ]),
    output: declareOutput(),
    errors: [...TEACHER_QUIZ_ERRORS, 'quiz_not_draft', 'quiz_not_published', 'due_date_past'],
  },
  /** Creates a draft in `classId`, which may be the quiz's own class. */
  copyQuiz: {
    input: z.object({ requestId: idSchema, quizId: idSchema, classId: idSchema }),
    output: declareOutput<{ quizId: string }>(),
    errors: [...TEACHER_QUIZ_ERRORS, 'too_many_questions'],
  },
  sendReminders: {
    input: z.object({ quizId: idSchema }),
    output: declareOutput<{ remindedCount: number }>(),
    errors: [...TEACHER_QUIZ_ERRORS, 'quiz_not_published', 'quiz_closed', 'already_reminded'],
  },
  draftQuiz: {
    input: z.object({
      topicId: topicIdSchema,
      difficulty: z.enum(DIFFICULTIES),
      count: z.number().int().min(AI_LIMITS.minDraftCount).max(AI_LIMITS.maxDraftCount),
      language: z.enum(LANGUAGES),
      surah: z.number().int().min(1).max(114).nullish(),
      excludedBankIds: withDefault(
        z.array(z.string().max(200)).max(AI_LIMITS.excludedBankIdCount),
        [],
      ),
    }),
    output: declareOutput<DraftQuizResult>(),
    errors: ['not_teacher', 'ai_quota_exceeded', 'drafting_failed'],
  },
  /** The questions are pending, with source `ai_scan`. An unreadable page gives none. */
  extractWorksheet: {
    /** `image` is base64 without a data URL prefix, of at most `AI_LIMITS.imageBytes` bytes. */
    input: z.object({ image: z.string() }),
    output: declareOutput<{ questions: DraftQuestion[] }>(),
    errors: ['not_teacher', 'ai_quota_exceeded', 'image_invalid', 'image_too_large'],
  },
} as const satisfies Record<string, Endpoint>;
