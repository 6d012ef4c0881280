import { isAnswerOfAskedKind, isTopicOfPrompt } from './askedKind';
import { findOptionByText } from './choiceKey';
import type { RawOption, RawQuestion, SkippedLine } from './parseResult';
import { collapseWhitespace } from './textCleanup';
import { parseTrueFalseStatement, parseTruthValue } from './trueFalseSyntax';

/** Text after the end of a prompt. It can be a key, but also a hint, a topic, points or a quotation. */
interface TrailingText {
  question: RawQuestion;
  /** The prompt without the trailing text. */
  prompt: string;
  text: string;
  style: 'square' | 'round' | 'dash';
}

const TRAILING_PATTERNS: readonly [TrailingText['style'], RegExp][] = [
  ['square', /(?<=[?؟.:_…]) ?\[([^[\]]{1,200})\]\.?$/],
  ['round', /(?<=[?؟.:_…]) ?\(([^()]{1,200})\)\.?$/],
  ['dash', /(?<=[?؟._…]) ?(?:[-=]{1,2}>|[-–—=]{1,2}|[→←]) ?([^?؟]{1,200}?)\.?$/],
];
const OPTION_WITH_KEY = /^(.{1,200}) \[([^[\]]{1,200})\]$/;
const CHOICE_SEPARATOR = /[,،/;؛]| (?:[-–—]|or|أو|أم) /;
const MIN_CONVENTION_KEY_COUNT = 2;

function isTruthWord(text: string): boolean {
  return /\p{L}/u.test(text) && parseTruthValue(text) !== null;
}

export function findTrailingText(question: RawQuestion): TrailingText | null {
  const wholePrompt = collapseWhitespace(question.prompt);
  for (const [style, pattern] of TRAILING_PATTERNS) {
    const match = pattern.exec(wholePrompt);
    const text = match?.[1]?.trim() ?? '';
    if (!match || !/[\p{L}\p{N}]/u.test(text)) continue;
    if (parseTrueFalseStatement(wholePrompt) && !isTruthWord(text)) return null;
    return { question, prompt: wholePrompt.slice(0, match.index), text, style };
  }
  return null;
}

function namesOption(text: string, options: RawOption[]): boolean {
  const isLatinLabel =
    /^[a-h]$/i.test(text) && options.some(({ label }) => label === text.toLowerCase());
  return isLatinLabel || findOptionByText(text, options) >= 0;
}

function isCertainKey({ question, prompt, text, style }: TrailingText): boolean {
  // In brackets, a number is as often the points, and an Arabic letter the question's subject.
  if (style !== 'dash' && /^(?:\p{N}+|[ء-ي]\p{M}*ـ?)$/u.test(text)) return false;
  if (question.options.length > 0) return namesOption(text, question.options);
  return isTruthWord(text) || isAnswerOfAskedKind(prompt, text);
}

/** Whether every one of `questionCount` questions ends in one style that is known to hold keys. */
function hasKeyConvention(trailingTexts: TrailingText[], questionCount: number): boolean {
  const styles = new Set(trailingTexts.map(({ style }) => style));
  // Round brackets hold quotations and asides too often.
  if (trailingTexts.length < questionCount || styles.size > 1 || styles.has('round')) return false;
  if (trailingTexts.some(({ prompt, text }) => isTopicOfPrompt(prompt, text))) return false;
  const certainCount = trailingTexts.filter(isCertainKey).length;
  return certainCount >= Math.max(MIN_CONVENTION_KEY_COUNT, questionCount / 2);
}

/** Reads the key of `a) Iqlab b) Izhar [b]`. */
function readKeyAfterOptions(question: RawQuestion): void {
  const lastOption = question.options.at(-1);
  const [, optionText, keyText] = OPTION_WITH_KEY.exec(lastOption?.text ?? '') ?? [];
  if (!lastOption || !optionText || !keyText) return;
  const options = [...question.options.slice(0, -1), { ...lastOption, text: optionText.trim() }];
  // In `a) Ba [b] b) Dal [d]`, the brackets are part of each option.
  if (options.some(({ text }) => text.endsWith(']')) || !namesOption(keyText, options)) return;
  question.options = options;
  question.keyTexts = [keyText];
}

function lacksKey({ keyTexts, options }: RawQuestion): boolean {
  return keyTexts.length === 0 && !options.some(({ isMarked }) => isMarked);
}

/**
 * Moves an unlabelled key, as in `Which rule? [Izhar]`, from the prompt to `keyTexts`. Returns the
 * questions whose trailing text stays in the prompt because it may not be a key.
 */
export function readTrailingKeys(questions: RawQuestion[]): SkippedLine[] {
  questions.filter(lacksKey).forEach(readKeyAfterOptions);
  const unkeyedQuestions = questions.filter(lacksKey);
  const trailingTexts = unkeyedQuestions.flatMap((question) => findTrailingText(question) ?? []);
  const isConvention = hasKeyConvention(trailingTexts, unkeyedQuestions.length);

  const skipped: SkippedLine[] = [];
  for (const trailingText of trailingTexts) {
    const { question, prompt, text } = trailingText;
    if ((isConvention && !CHOICE_SEPARATOR.test(text)) || isCertainKey(trailingText)) {
      question.prompt = prompt;
      question.keyTexts = question.options.length > 0 ? [text] : text.split('|');
    } else {
      skipped.push({ line: question.line, reason: 'key_unlabelled' });
    }
  }
  return skipped;
}
