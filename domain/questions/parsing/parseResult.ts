import type { ExtractedQuestion, QuestionType } from '../question';

/** Stable codes that the app translates. docs/import.md describes each. */
export const SKIP_REASONS = [
  // The whole input is refused.
  'file_too_large',
  'not_utf8',
  'not_text',
  'missing_header',
  // The question is kept with empty `answerKeys`; only its key is skipped.
  'key_not_an_option',
  'key_ambiguous',
  'key_too_long',
  'key_unlabelled',
  // The question or text that starts on the line is skipped.
  'key_without_question',
  'not_a_question',
  'missing_prompt',
  'prompt_too_long',
  'too_few_options',
  'too_many_options',
  'option_too_long',
  'duplicate_options',
  'unsupported_type',
  'invalid_syntax',
  // The line and everything after it are skipped.
  'too_many_questions',
] as const;

/** A parser stops after this many questions, valid or not. It is five times what a quiz holds. */
export const MAX_PARSED_QUESTION_COUNT = 500;

export type SkipReason = (typeof SKIP_REASONS)[number];

export interface SkippedLine {
  /** One-based line number in the input. */
  line: number;
  reason: SkipReason;
}

export interface ParseResult {
  questions: ExtractedQuestion[];
  skipped: SkippedLine[];
}

export interface RawOption {
  /** Normalized label, such as `b`, `ج` or `2`. Empty for a bullet. */
  label: string;
  text: string;
  /** Whether the source marks the option as correct, with a star or a tick for example. */
  isMarked: boolean;
}

/** A question as its source states it, before validation and key resolution. */
export interface RawQuestion {
  line: number;
  prompt: string;
  options: RawOption[];
  /** The key as written: labels, option text or a truth value. Several only for a short answer. */
  keyTexts: string[];
  /** Whether the format defines `keyTexts` as option labels, even where one equals an option's text. */
  isKeyLabel: boolean;
  explanation: string;
  /** `null` infers the type from the prompt, options and key. */
  declaredType: QuestionType | null;
}

export interface RawParseResult {
  rawQuestions: RawQuestion[];
  skipped: SkippedLine[];
}

export function createRawQuestion(line: number, fields: Partial<RawQuestion>): RawQuestion {
  return {
    line,
    prompt: '',
    options: [],
    keyTexts: [],
    isKeyLabel: false,
    explanation: '',
    declaredType: null,
    ...fields,
  };
}
