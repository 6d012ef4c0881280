import { z } from 'zod/v3';

import { topicIdSchema } from '../api/commonFields';
import { withCode, type FieldErrorCode } from '../api/fieldErrors';
import { QUESTION_LIMITS, QUESTION_TYPES, type QuestionContent } from './question';
import {
  answerKeysSchema,
  ayahQuoteSchema,
  explanationSchema,
  optionSchema,
  promptSchema,
} from './questionFields';
import { QUESTION_TYPE_RULES, validateAnswerKeys } from './questionTypes';
import { hasUnreadText, type SourcedQuestion } from './unreadText';

export const MIN_OPTION_COUNT = 2;

function checkOptionsAndKeys(question: QuestionContent, context: z.RefinementCtx): void {
  function addIssue(code: FieldErrorCode, ...path: (string | number)[]): void {
    context.addIssue({ code: 'custom', message: code, path });
  }

  const { options } = question;
  const { hasOptions } = QUESTION_TYPE_RULES[question.type];
  if (hasOptions && options.length < MIN_OPTION_COUNT) addIssue('options_too_few', 'options');
  if (!hasOptions && options.length > 0) addIssue('options_too_many', 'options');
  options.forEach((option, index) => {
    if (option && options.indexOf(option) < index) addIssue('option_duplicate', 'options', index);
  });

  const keyError = validateAnswerKeys(question);
  if (keyError) addIssue(keyError, 'answerKeys');
}

/** A complete question, for the editor and for publishing. The output has its text trimmed. */
export const questionSchema: z.ZodType<QuestionContent> = z
  .object({
    type: z.enum(QUESTION_TYPES),
    prompt: promptSchema,
    options: z.array(optionSchema).max(QUESTION_LIMITS.optionCount, withCode('options_too_many')),
    ayah: ayahQuoteSchema.nullable(),
    answerKeys: answerKeysSchema,
    explanation: explanationSchema,
    topicId: topicIdSchema.nullable(),
  })
  .superRefine(checkOptionsAndKeys);

const validityByQuestion = new WeakMap<QuestionContent, boolean>();

/** Cached by identity, because each edit of a draft checks all of its unchanged questions again. */
export function isQuestionValid(question: Readonly<SourcedQuestion>): boolean {
  const isValid =
    validityByQuestion.get(question) ??
    (questionSchema.safeParse(question).success && !hasUnreadText(question));
  validityByQuestion.set(question, isValid);
  return isValid;
}
