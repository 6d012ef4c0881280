import {
  createOption,
  getLabelIndex,
  parseOptionLine,
  sortOptionsByLabel,
  splitInlineOptions,
} from './optionSyntax';
import { createRawQuestion, type RawOption, type RawQuestion } from './parseResult';
import { hasQuestionSyntax, isChooseAllPrompt, isQuestionText } from './phrases';
import type { LineToken } from './tokenizeLines';

/** A read position in a stream of tokens. The `read…` functions advance `index`. */
export interface TokenCursor {
  stream: Generator<LineToken, undefined>;
  /** The tokens taken from `stream` so far. */
  tokens: LineToken[];
  index: number;
}

const MAX_UNLABELLED_OPTION_LENGTH = 60;
const POINTS_SUFFIX =
  / ?[([](?:[\d٠-٩]{1,2} ?(?:marks?|points?|pts?|درجة|درجات)|درجة|درجتان)[)\]]$/i;
const ANSWER_LINE_SUFFIX = /(?<=[?؟]) {0,2}[_.…]{3,200}$/;
/** The `A:` of a `Q:` and `A:` pair, which also reads as an option label. */
const ANSWER_INITIAL = /^(?:a ?:|ج ?[:/)-])/i;

export function peekToken(cursor: TokenCursor, offset = 0): LineToken | undefined {
  const index = cursor.index + offset;
  while (cursor.tokens.length <= index) {
    const token = cursor.stream.next().value;
    if (!token) break;
    cursor.tokens.push(token);
  }
  return cursor.tokens[index];
}

export function startsOptionList(token: LineToken | undefined): boolean {
  if (token?.kind !== 'options') return false;
  const label = token.options[0]?.label ?? '';
  return label === '' || getLabelIndex(label) === 0;
}

function continuesPrompt(cursor: TokenCursor, first: LineToken, previousText: string): boolean {
  const token = peekToken(cursor);
  if (token?.kind === 'heading') {
    // A lone `True / False` or `True or false?` below a statement is its marker.
    return !token.followsBlankLine && /^\S+ ?\/ ?\S+$|[?؟]$/.test(token.text);
  }
  if (token?.kind !== 'text') return false;
  if (previousText === '') return true;
  if (first.kind === 'numbered') {
    const next = peekToken(cursor, 1);
    return !token.followsBlankLine || startsOptionList(next) || next?.kind === 'key';
  }
  return !token.followsBlankLine && !(isQuestionText(previousText) && isQuestionText(token.text));
}

/** Whether the numbered line at `offset` is option `number` of a list, and not a question. */
function isNumberedOption(cursor: TokenCursor, offset: number, number: number): boolean {
  const token = peekToken(cursor, offset);
  if (token?.kind === 'options') return token.options[0]?.label === String(number);
  if (token?.kind !== 'numbered' || token.number !== number || /\p{L}/u.test(token.style)) {
    return false;
  }
  const next = peekToken(cursor, offset + 1);
  const hasOwnOptions =
    startsOptionList(next) ||
    (next?.kind === 'numbered' && next.number === 1 && !next.followsBlankLine);
  return !hasOwnOptions && !isQuestionText(token.value);
}

/** After a blank line, a 1 in the question's own style starts a new section or a key list. */
function restartsNumbering(first: LineToken, token: LineToken): boolean {
  return token.followsBlankLine && haveSameNumberStyle(first, token);
}

function haveSameNumberStyle(first: LineToken, second: LineToken): boolean {
  return first.kind === 'numbered' && second.kind === 'numbered' && first.style === second.style;
}

function readNumberedOptions(cursor: TokenCursor, first: LineToken): RawOption[] {
  const firstOption = peekToken(cursor);
  if (!firstOption || !isNumberedOption(cursor, 0, 1)) return [];
  if (restartsNumbering(first, firstOption)) return [];
  if (parseOptionLine(firstOption.text).length < 2 && !isNumberedOption(cursor, 1, 2)) return [];

  const options: RawOption[] = [];
  while (isNumberedOption(cursor, 0, options.length + 1)) {
    const token = peekToken(cursor) as LineToken;
    const hasOptionStyle = haveSameNumberStyle(firstOption, token);
    if (isNextQuestion(first, token) && (token.followsBlankLine || !hasOptionStyle)) break;
    const lineOptions = parseOptionLine(token.text);
    if (lineOptions.length === 0) break;
    options.push(...lineOptions);
    cursor.index++;
  }
  return options;
}

function isNextQuestion(first: LineToken, token: LineToken): boolean {
  if (first.kind !== 'numbered' || token.kind !== 'numbered') return false;
  return token.style === first.style && token.number === (first.number ?? 0) + 1;
}

function continuesOption(cursor: TokenCursor): boolean {
  const [token, next] = [peekToken(cursor), peekToken(cursor, 1)];
  if (token?.kind !== 'text' || token.followsBlankLine || startsOptionList(next)) return false;
  if (next?.kind === 'options') return true;
  return !isQuestionText(token.text) && (next?.kind === 'key' || /^[a-z]/.test(token.text));
}

function readLabelledOptions(cursor: TokenCursor, inlineOptions: RawOption[]): RawOption[] {
  const options = [...inlineOptions];
  for (let token = peekToken(cursor); token; token = peekToken(cursor)) {
    const lastOption = options.at(-1);
    if (token.kind === 'options') {
      const restartsList = lastOption && lastOption.label !== '' && startsOptionList(token);
      if (restartsList) break;
      options.push(...token.options);
    } else if (lastOption && continuesOption(cursor)) {
      lastOption.text += ` ${token.text}`;
    } else {
      break;
    }
    cursor.index++;
  }
  return sortOptionsByLabel(options);
}

/** Pasting from a word processor or a form drops automatic labels and leaves one option a line. */
function areUnlabelledOptions([prompt = '', ...lines]: string[]): boolean {
  return (
    /[?؟:]$/.test(prompt) &&
    lines.length >= 2 &&
    lines.every((line) => line.length <= MAX_UNLABELLED_OPTION_LENGTH && !/[.?؟:,،﴾}]$/.test(line))
  );
}

/** Reads the text lines that continue a key or an explanation, up to the next question. */
function readContinuation(cursor: TokenCursor, value: string, isNumbered: boolean): string {
  const parts = [value];
  for (let token = peekToken(cursor); token?.kind === 'text'; token = peekToken(cursor)) {
    const next = peekToken(cursor, 1);
    const startsQuestion =
      startsOptionList(next) || next?.kind === 'key' || isQuestionText(token.text);
    const isValue = parts.length === 1 && value === '';
    const isWrapped = isNumbered && /^[a-z]/.test(token.text) && value.includes(' ');
    if (token.followsBlankLine || startsQuestion || !(isValue || isWrapped)) break;
    parts.push(token.text);
    cursor.index++;
  }
  return parts.join(' ');
}

function readSolution(cursor: TokenCursor, question: RawQuestion, isNumbered: boolean): void {
  for (let token = peekToken(cursor); token; token = peekToken(cursor)) {
    if (token.kind === 'key' && question.keyTexts.length === 0) {
      cursor.index++;
      const keyText = readContinuation(cursor, token.value, isNumbered);
      question.keyTexts = question.options.length > 0 ? [keyText] : keyText.split('|');
    } else if (token.kind === 'explanation') {
      cursor.index++;
      question.explanation += ` ${readContinuation(cursor, token.value.trim(), isNumbered)}`;
    } else {
      return;
    }
  }
}

/** Reads the prompt that starts at the cursor, then its options, key and explanation. */
export function readQuestionBlock(cursor: TokenCursor, first: LineToken): RawQuestion {
  let inline = splitInlineOptions(first.kind === 'numbered' ? first.value : first.text);
  const promptLines = [inline.leadingText];
  cursor.index++;
  while (inline.options.length === 0 && continuesPrompt(cursor, first, inline.leadingText)) {
    inline = splitInlineOptions(peekToken(cursor)?.text ?? '');
    promptLines.push(inline.leadingText);
    cursor.index++;
  }

  const isNumbered = first.kind === 'numbered';
  const question = createRawQuestion(first.line, { options: inline.options });
  const hasAnswerInitial = ANSWER_INITIAL.test(peekToken(cursor)?.text ?? '');
  if (inline.options.length === 0 && (isNumbered || hasQuestionSyntax(inline.leadingText))) {
    question.options = readNumberedOptions(cursor, first);
  }
  question.options = readLabelledOptions(cursor, question.options);
  if (hasAnswerInitial && question.options.length === 1) {
    question.keyTexts = question.options.splice(0).map((option) => option.text);
  } else if (question.options.length === 0 && areUnlabelledOptions(promptLines)) {
    question.options = promptLines.splice(1).map((line) => createOption('', line));
  }

  question.prompt = promptLines
    .join(' ')
    .replace(POINTS_SUFFIX, '')
    .replace(ANSWER_LINE_SUFFIX, '');
  if (question.options.length > 0 && isChooseAllPrompt(question.prompt)) {
    question.declaredType = 'multi';
  }
  readSolution(cursor, question, isNumbered);
  return question;
}
