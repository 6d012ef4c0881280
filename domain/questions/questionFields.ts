import { z } from 'zod/v3';

import { withCode } from '../api/fieldErrors';
import { QUESTION_LIMITS } from './question';

/** Above the word count of the longest ayah, 2:282. */
const MAX_AYAH_WORD_COUNT = 150;

export const promptSchema = z
  .string()
  .trim()
  .min(1, withCode('prompt_required'))
  .max(QUESTION_LIMITS.promptLength, withCode('prompt_too_long'));

export const explanationSchema = z
  .string()
  .trim()
  .max(QUESTION_LIMITS.explanationLength, withCode('explanation_too_long'));

export const optionSchema = z
  .string()
  .trim()
  .min(1, withCode('option_required'))
  .max(QUESTION_LIMITS.optionLength, withCode('option_too_long'));

const answerKeySchema = z
  .string()
  .trim()
  .min(1, withCode('answer_key_required'))
  .max(QUESTION_LIMITS.answerKeyLength, withCode('answer_key_too_long'));

export const answerKeysSchema = z
  .array(answerKeySchema)
  .max(QUESTION_LIMITS.answerKeyCount, withCode('answer_keys_too_many'));

/** Checks the shape only. Publishing also checks that the ayah and its words exist. */
export const ayahQuoteSchema = z.object({
  ref: z.string().regex(/^[1-9]\d{0,2}:[1-9]\d{0,2}$/, withCode('ayah_invalid')),
  words: z
    .array(z.number().int(withCode('ayah_invalid')).min(0, withCode('ayah_invalid')))
    .max(MAX_AYAH_WORD_COUNT, withCode('ayah_invalid')),
});

export const responseSchema = z.union([
  z.string().max(QUESTION_LIMITS.responseLength, withCode('response_too_long')),
  z.array(z.string().max(QUESTION_LIMITS.optionLength)).max(QUESTION_LIMITS.optionCount),
]);
