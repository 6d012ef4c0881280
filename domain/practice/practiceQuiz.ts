import { z } from 'zod/v3';

import { idSchema, timeSchema, topicIdSchema } from '../api/commonFields';
import { LANGUAGES } from '../language';
import { isPassage, type Passage } from '../quran/passage';
import { isTopicId, type TopicId, type TopicOrFamilyId } from '../tajweed/syllabus';

export const SELF_QUIZ_COUNTS = { min: 5, default: 10, max: 20 } as const;

const mistakeSchema = z.object({
  topicId: z.custom<TopicId>(isTopicId),
  questionId: z.string().nullable(),
});

const quizRequestSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('sample') }),
  z.object({ kind: z.literal('self'), topicIds: z.array(topicIdSchema), count: z.number() }),
  z.object({
    kind: z.literal('passage'),
    passage: z.custom<Passage>(isPassage),
    count: z.number(),
  }),
  z.object({ kind: z.literal('mistakes'), mistakes: z.array(mistakeSchema) }),
  z.object({ kind: z.literal('review'), mistakes: z.array(mistakeSchema) }),
]);

/** A stored format. Questions are stored by id, so a corrected key applies to a resumed quiz. */
export const practiceQuizSchema = z.object({
  /** Also the id of the quiz's `selfAttempts` document. */
  id: idSchema,
  request: quizRequestSchema,
  /** The language of the option texts in `responses`. */
  language: z.enum(LANGUAGES),
  questionIds: z.array(z.string()),
  questionIndex: z.number().int().min(0),
  /** Keyed by question id. */
  responses: z.record(z.string()),
  /** Set by the first submission, so that a repeated one sends the same attempt. */
  submittedAt: timeSchema.nullable(),
});

export type Mistake = z.infer<typeof mistakeSchema>;
export type QuizRequest = z.infer<typeof quizRequestSchema>;
export type PracticeQuiz = z.infer<typeof practiceQuizSchema>;

export function createTopicRequest(topicId: TopicOrFamilyId): QuizRequest {
  return { kind: 'self', topicIds: [topicId], count: SELF_QUIZ_COUNTS.default };
}

/** A quiz without responses can be replaced without losing anything. */
export function hasResponses(quiz: PracticeQuiz): boolean {
  return Object.values(quiz.responses).some((response) => response.trim() !== '');
}
