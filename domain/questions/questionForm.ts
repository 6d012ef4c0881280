import { z } from 'zod/v3';

import { topicIdSchema } from '../api/commonFields';
import { toFieldErrorCode, type FieldErrorCode } from '../api/fieldErrors';
import { QUESTION_TYPES, type QuestionContent, type QuestionType } from './question';
import { ayahQuoteSchema } from './questionFields';
import { MIN_OPTION_COUNT, questionSchema } from './questionSchema';
import { QUESTION_TYPE_RULES } from './questionTypes';

const INITIAL_OPTION_COUNT = 4;

/**
 * The editor's values, possibly incomplete. It holds the fields of every type, so changing `type`
 * discards no text. This is a stored format.
 */
export const questionFormSchema = z.object({
  type: z.enum(QUESTION_TYPES),
  prompt: z.string(),
  ayah: ayahQuoteSchema.nullable(),
  options: z.array(z.object({ text: z.string(), isCorrect: z.boolean() })),
  truthValue: z.string().nullable(),
  acceptedAnswers: z.array(z.string()),
  explanation: z.string(),
  topicId: topicIdSchema.nullable(),
});

export type QuestionForm = z.infer<typeof questionFormSchema>;
export type FormOption = QuestionForm['options'][number];

/** By dotted path in `QuestionContent`, such as `prompt` or `options.2`. */
export type QuestionFormErrors = Partial<Record<string, FieldErrorCode>>;

export const EMPTY_OPTION: FormOption = { text: '', isCorrect: false };

export const EMPTY_QUESTION_FORM: QuestionForm = {
  type: 'mcq',
  prompt: '',
  ayah: null,
  options: Array.from({ length: INITIAL_OPTION_COUNT }, () => EMPTY_OPTION),
  truthValue: null,
  acceptedAnswers: [''],
  explanation: '',
  topicId: null,
};

export function toQuestionForm(question: QuestionContent): QuestionForm {
  const { type, prompt, ayah, options, answerKeys, explanation, topicId } = question;
  const form = { ...EMPTY_QUESTION_FORM, type, prompt, ayah, explanation, topicId };
  if (type === 'truefalse') return { ...form, truthValue: answerKeys[0] ?? null };
  if (type === 'short')
    return answerKeys.length > 0 ? { ...form, acceptedAnswers: answerKeys } : form;
  return {
    ...form,
    options: options.map((text) => ({ text, isCorrect: answerKeys.includes(text) })),
  };
}

export function areFormsEqual(first: QuestionForm, second: QuestionForm): boolean {
  // Parsing puts the keys in one order.
  const serializeForm = (form: QuestionForm): string =>
    JSON.stringify(questionFormSchema.parse(form));
  return serializeForm(first) === serializeForm(second);
}

/** Several correct options are all cleared for `mcq`, because keeping one would guess the key. */
export function changeQuestionType(form: QuestionForm, type: QuestionType): QuestionForm {
  const correctCount = form.options.filter((option) => option.isCorrect).length;
  if (type !== 'mcq' || correctCount <= 1) return { ...form, type };
  return { ...form, type, options: form.options.map(({ text }) => ({ text, isCorrect: false })) };
}

/** Toggles the option at `markedIndex` for `multi`, and makes it the only key otherwise. */
export function markCorrectOption(form: QuestionForm, markedIndex: number): QuestionForm {
  const options = form.options.map(({ text, isCorrect }, index) => {
    if (form.type !== 'multi') return { text, isCorrect: index === markedIndex };
    return { text, isCorrect: index === markedIndex ? !isCorrect : isCorrect };
  });
  return { ...form, options };
}

/** Only trailing items are dropped, so an error's index is still its field's index. */
function dropTrailingBlanks<Item>(
  items: Item[],
  minCount: number,
  isFilled: (item: Item) => boolean,
): Item[] {
  return items.slice(0, Math.max(minCount, items.map(isFilled).lastIndexOf(true) + 1));
}

function listAnswerKeys({ type, options, truthValue, acceptedAnswers }: QuestionForm): string[] {
  if (type === 'truefalse') return truthValue ? [truthValue] : [];
  if (type === 'short') return dropTrailingBlanks(acceptedAnswers, 1, (text) => text.trim() !== '');
  return options.filter((option) => option.isCorrect).map((option) => option.text);
}

function listOptionTexts({ type, options }: QuestionForm): string[] {
  if (!QUESTION_TYPE_RULES[type].hasOptions) return [];
  const isFilled = ({ text, isCorrect }: FormOption): boolean => isCorrect || text.trim() !== '';
  return dropTrailingBlanks(options, MIN_OPTION_COUNT, isFilled).map((option) => option.text);
}

/** Validates `form` with `questionSchema`. `question` is `null` if there are errors. */
export function parseQuestionForm(form: QuestionForm): {
  question: QuestionContent | null;
  errors: QuestionFormErrors;
} {
  const result = questionSchema.safeParse({
    ...form,
    options: listOptionTexts(form),
    answerKeys: listAnswerKeys(form),
  });
  const errors: QuestionFormErrors = {};
  for (const { path, message } of result.error?.issues ?? []) {
    errors[path.join('.')] ??= toFieldErrorCode(message);
  }
  return { question: result.data ?? null, errors };
}
