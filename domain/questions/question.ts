import type { TopicId, TopicOrFamilyId } from '../tajweed/syllabus';

export const QUESTION_TYPES = ['mcq', 'truefalse', 'short', 'multi'] as const;
export const DIFFICULTIES = ['easy', 'medium', 'hard'] as const;
export const QUESTION_SOURCES = ['manual', 'ai_topic', 'ai_scan', 'bank', 'import'] as const;
export const REVIEW_STATES = ['pending', 'approved', 'rejected'] as const;

/** `multi` is "choose all that apply". */
export type QuestionType = (typeof QUESTION_TYPES)[number];
export type Difficulty = (typeof DIFFICULTIES)[number];
export type QuestionSource = (typeof QUESTION_SOURCES)[number];
export type ReviewState = (typeof REVIEW_STATES)[number];

export const QUESTION_LIMITS = {
  promptLength: 1000,
  explanationLength: 1000,
  responseLength: 1000,
  optionCount: 6,
  optionLength: 200,
  answerKeyCount: 6,
  answerKeyLength: 200,
} as const;

/** An ayah quoted by reference. Its text is always read from the bundled Qur'an. */
export interface AyahQuote {
  /** `surah:ayah`, such as `2:5`. */
  ref: string;
  /** Zero-based indexes of the highlighted words. Pause marks are not words. */
  words: number[];
}

/** The fields that a student may receive before the grade is released. */
export interface QuestionPrompt {
  type: QuestionType;
  prompt: string;
  /** Display order. Empty for `truefalse` and `short`. */
  options: string[];
  ayah: AyahQuote | null;
}

/** The fields that reveal the answer. */
export interface QuestionSolution {
  /**
   * `mcq`: the correct option's text. `multi`: every correct option's text.
   * `truefalse`: `'true'` or `'false'`. `short`: every accepted answer. Empty when unknown.
   */
  answerKeys: string[];
  /** Empty when the question has none. */
  explanation: string;
  /** `null` inherits the quiz's topic. */
  topicId: TopicOrFamilyId | null;
}

export type QuestionContent = QuestionPrompt & QuestionSolution;

/** A question from the bank in one language. `id` is the same in both and stable across releases. */
export interface BankQuestion extends QuestionContent {
  id: string;
  topicId: TopicId;
  difficulty: Difficulty;
}

/** A question read from a photo or a file. */
export interface ExtractedQuestion extends QuestionContent {
  /** Words of the prompt or options that OCR read with low confidence. */
  uncertainWords: string[];
}

/** An array for `multi`, otherwise a string. An empty value means unanswered. */
export type QuestionResponse = string | string[];
