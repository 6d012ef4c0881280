import { z } from 'zod/v3';

import { withCode } from '../api/fieldErrors';
import type { KeyedQuestion } from '../classroom/grading';
import type { QuestionResponse, QuestionSolution, QuestionType } from '../questions/question';
import { answerKeysSchema, explanationSchema } from '../questions/questionFields';

export interface KeyCorrectionForm {
  /** The chosen option or options; for a short answer, one accepted answer on each line. */
  answerKeys: QuestionResponse;
  explanation: string;
}

export type KeyCorrection = Pick<QuestionSolution, 'answerKeys' | 'explanation'>;

export function toKeyCorrectionForm(question: KeyedQuestion): KeyCorrectionForm {
  const { type, answerKeys, explanation } = question;
  return { answerKeys: type === 'multi' ? answerKeys : answerKeys.join('\n'), explanation };
}

function splitAnswerKeys(type: QuestionType, value: QuestionResponse): string[] {
  if (Array.isArray(value)) return value;
  const answerKeys = type === 'short' ? value.split('\n') : [value];
  return [...new Set(answerKeys.map((answerKey) => answerKey.trim()).filter(Boolean))];
}

export function createKeyCorrectionSchema(
  type: QuestionType,
): z.ZodType<KeyCorrection, z.ZodTypeDef, KeyCorrectionForm> {
  const requiredKeysSchema = answerKeysSchema.min(1, withCode('answer_key_required'));
  return z.object({
    answerKeys: z
      .union([z.string(), z.array(z.string())])
      .transform((value) => splitAnswerKeys(type, value))
      // One field holds every key, so an issue of any key is reported at the field's own path.
      .superRefine((answerKeys, context) => {
        const issue = requiredKeysSchema.safeParse(answerKeys).error?.issues[0];
        if (issue) context.addIssue({ code: 'custom', message: issue.message });
      }),
    explanation: explanationSchema,
  });
}
