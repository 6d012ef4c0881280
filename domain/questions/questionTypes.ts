import type { FieldErrorCode } from '../api/fieldErrors';
import { matchesAnswer } from './matching/matchesAnswer';
import type { QuestionContent, QuestionResponse, QuestionType } from './question';

export const TRUE_FALSE_VALUES = ['true', 'false'] as const;

type Strings = readonly string[];

interface QuestionTypeRules {
  /** Whether the author writes options. */
  hasOptions: boolean;
  /** Whether the response is an array. */
  hasListResponse: boolean;
  /** In a class quiz, `isCorrect` only suggests a mark and the teacher decides. */
  needsTeacherMark: boolean;
  /** Validates a non-empty `answerKeys`. */
  areKeysValid(answerKeys: Strings, options: Strings): boolean;
  isCorrect(answerKeys: Strings, response: QuestionResponse): boolean;
}

function isOneOf(answerKeys: Strings, options: Strings): boolean {
  return answerKeys.length === 1 && isSubset(answerKeys, options);
}

function isSubset(values: Strings, allowedValues: Strings): boolean {
  return values.every((value) => allowedValues.includes(value));
}

function equalsKey(answerKeys: Strings, response: QuestionResponse): boolean {
  return response === answerKeys[0];
}

export const QUESTION_TYPE_RULES: Record<QuestionType, QuestionTypeRules> = {
  mcq: {
    hasOptions: true,
    hasListResponse: false,
    needsTeacherMark: false,
    areKeysValid: isOneOf,
    isCorrect: equalsKey,
  },
  truefalse: {
    hasOptions: false,
    hasListResponse: false,
    needsTeacherMark: false,
    areKeysValid: (answerKeys) => isOneOf(answerKeys, TRUE_FALSE_VALUES),
    isCorrect: equalsKey,
  },
  short: {
    hasOptions: false,
    hasListResponse: false,
    needsTeacherMark: true,
    areKeysValid: () => true,
    isCorrect: (answerKeys, response) =>
      typeof response === 'string' && matchesAnswer(answerKeys, response),
  },
  multi: {
    hasOptions: true,
    hasListResponse: true,
    needsTeacherMark: false,
    areKeysValid: (answerKeys, options) =>
      new Set(answerKeys).size === answerKeys.length && isSubset(answerKeys, options),
    isCorrect: (answerKeys, response) =>
      Array.isArray(response) && isSubset(response, answerKeys) && isSubset(answerKeys, response),
  },
};

export function getEmptyResponse(type: QuestionType): QuestionResponse {
  return QUESTION_TYPE_RULES[type].hasListResponse ? [] : '';
}

export function isAnswered(response: QuestionResponse | undefined): boolean {
  return (typeof response === 'string' ? response.trim() : (response ?? [])).length > 0;
}

/** Returns why the question's keys are unusable, or `null` if they are valid. */
export function validateAnswerKeys(
  question: Pick<QuestionContent, 'type' | 'options' | 'answerKeys'>,
): FieldErrorCode | null {
  if (question.answerKeys.length === 0) return 'answer_key_required';
  const { areKeysValid } = QUESTION_TYPE_RULES[question.type];
  return areKeysValid(question.answerKeys, question.options) ? null : 'answer_key_invalid';
}

/** An unanswered question is never correct. */
export function isResponseCorrect(
  question: Pick<QuestionContent, 'type' | 'answerKeys'>,
  response: QuestionResponse | undefined,
): boolean {
  return (
    response !== undefined &&
    isAnswered(response) &&
    QUESTION_TYPE_RULES[question.type].isCorrect(question.answerKeys, response)
  );
}
