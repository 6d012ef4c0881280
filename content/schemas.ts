import { z } from 'zod/v3';
import { LANGUAGES } from '../domain/language';
import { DIFFICULTIES, QUESTION_LIMITS } from '../domain/questions/question';
import { isTopicId, type TopicId } from '../domain/tajweed/syllabus';
import type { WrittenQuestion } from './questions/writtenQuestion';
import type { Topic } from './topics/topic';

export const TOPIC_DOCUMENT_VERSION = 1;

/** A `topics/{id}` document: a corrected topic with all of its written questions. */
export interface TopicDocument extends Topic {
  schemaVersion: typeof TOPIC_DOCUMENT_VERSION;
  questions: WrittenQuestion[];
}

const MAX_NAME_LENGTH = 80;
const MAX_TEXT_LENGTH = 2000;
const MAX_QUESTIONS_PER_TOPIC = 99;

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().max(maxLength).regex(/\S/, 'Text must not be blank');
}

function createLocalizedSchema<Schema extends z.ZodTypeAny>(
  schema: Schema,
): z.ZodObject<{ en: Schema; ar: Schema }> {
  return z.object({ en: schema, ar: schema });
}

function hasUniqueValues(values: readonly string[]): boolean {
  return new Set(values).size === values.length;
}

function hasUniqueOptions(question: WrittenQuestion): boolean {
  return (
    question.type !== 'mcq' ||
    LANGUAGES.every((language) =>
      hasUniqueValues([question.answer[language], ...question.distractors[language]]),
    )
  );
}

const nameSchema = createTextSchema(MAX_NAME_LENGTH);
const textSchema = createTextSchema(MAX_TEXT_LENGTH);
const optionSchema = createTextSchema(QUESTION_LIMITS.optionLength);
const answerKeySchema = createTextSchema(QUESTION_LIMITS.answerKeyLength);
const topicIdSchema = z.custom<TopicId>(isTopicId, 'Unknown topic id');

const ayahQuoteSchema = z.object({
  ref: z.string().regex(/^\d{1,3}:\d{1,3}$/),
  words: z.array(z.number().int().nonnegative()),
});

const questionBaseSchema = z.object({
  id: z.string().regex(/^[a-z-]+-\d{2}$/),
  isWithdrawn: z.boolean().optional(),
  topicId: topicIdSchema,
  difficulty: z.enum(DIFFICULTIES),
  prompt: createLocalizedSchema(createTextSchema(QUESTION_LIMITS.promptLength)),
  ayah: ayahQuoteSchema.optional(),
  explanation: createLocalizedSchema(createTextSchema(QUESTION_LIMITS.explanationLength)),
});

export const writtenQuestionSchema: z.ZodType<WrittenQuestion> = z
  .discriminatedUnion('type', [
    questionBaseSchema.extend({
      type: z.literal('mcq'),
      answer: createLocalizedSchema(optionSchema),
      distractors: createLocalizedSchema(
        z
          .array(optionSchema)
          .min(1)
          .max(QUESTION_LIMITS.optionCount - 1),
      ),
    }),
    questionBaseSchema.extend({ type: z.literal('truefalse'), isTrue: z.boolean() }),
    questionBaseSchema.extend({
      type: z.literal('short'),
      answerKeys: createLocalizedSchema(
        z.array(answerKeySchema).min(1).max(QUESTION_LIMITS.answerKeyCount),
      ),
    }),
  ])
  .refine(hasUniqueOptions, 'answer and distractors must be distinct');

const topicObjectSchema = z.object({
  id: topicIdSchema,
  nameEn: nameSchema,
  nameAr: nameSchema,
  vowelledNameAr: nameSchema,
  glossEn: nameSchema,
  ruleTextEn: textSchema,
  ruleTextAr: textSchema,
  exampleAr: textSchema,
  summary: createLocalizedSchema(textSchema),
  clue: createLocalizedSchema(textSchema),
  letters: z.array(z.string().length(1)),
  counts: z.array(z.number().int().min(2).max(6)),
  commonMistake: createLocalizedSchema(textSchema),
  examples: z.array(ayahQuoteSchema).nonempty(),
});

export const topicSchema: z.ZodType<Topic> = topicObjectSchema;

export const topicDocumentSchema: z.ZodType<TopicDocument> = topicObjectSchema
  .extend({
    schemaVersion: z.literal(TOPIC_DOCUMENT_VERSION),
    questions: z.array(writtenQuestionSchema).min(1).max(MAX_QUESTIONS_PER_TOPIC),
  })
  .refine(
    ({ id, questions }) =>
      questions.every((question) => question.topicId === id && question.id.startsWith(`${id}-`)),
    'Every question must have the document id as its topicId and id prefix',
  )
  .refine(
    ({ questions }) => hasUniqueValues(questions.map((question) => question.id)),
    'Question ids must be unique',
  );
