import { buildQuestions } from './buildQuestions';
import { readKeySection, startsKeyList, type QuestionsByNumber } from './keySection';
import {
  MAX_PARSED_QUESTION_COUNT,
  type ParseResult,
  type RawQuestion,
  type SkippedLine,
} from './parseResult';
import {
  hasQuestionOpening,
  isInstruction,
  isInstructionsTitle,
  isQuestionText,
  isTrueFalseHeading,
} from './phrases';
import { peekToken, readQuestionBlock, startsOptionList, type TokenCursor } from './questionBlock';
import { streamTokens, type LineToken } from './tokenizeLines';
import { hasTrailingText, readTrailingKeys } from './trailingKeys';
import { parseTrueFalseKey, parseTrueFalseStatement } from './trueFalseSyntax';
import { collapseWhitespace } from './textCleanup';

export interface LineParserOptions {
  /**
   * Whether a sentence with no number, options or key can be a question. Suits text that a teacher
   * pasted as questions, but not a photo, which may show any page of prose.
   */
  acceptsBareQuestions: boolean;
  /** Whether unlabelled text after a prompt can be its key. Does not suit OCR, which misreads. */
  readsTrailingKeys?: boolean;
}

interface Block {
  question: RawQuestion;
  isNumbered: boolean;
}

const MAX_TITLE_WORD_COUNT = 8;
const MAX_INSTRUCTION_COUNT = 12;

function isHeading(token: LineToken, next: LineToken | undefined): boolean {
  if (startsOptionList(next)) return false;
  if (token.kind !== 'numbered') return token.kind === 'heading';
  // `Q1: Fill in the blanks` heads a section whose questions have their own numbers.
  const headsNumberedList = next?.kind === 'numbered' && next.style !== token.style;
  const isOrdinalHeading = token.style.startsWith('السؤال') && token.value.endsWith(':');
  return (
    headsNumberedList && (token.value === '' || isOrdinalHeading || isInstruction(token.value))
  );
}

/** A title directly above an unnumbered question would otherwise join its prompt. */
function isTitle(token: LineToken, next: LineToken | undefined): boolean {
  if (token.kind !== 'text' || next?.kind !== 'text') return false;
  const isPhrase =
    token.text.split(' ').length <= MAX_TITLE_WORD_COUNT &&
    !/[.?؟:,،]$/.test(token.text) &&
    !hasQuestionOpening(token.text);
  return isPhrase && (/^[A-Z]/.test(next.text) || hasQuestionOpening(next.text));
}

function fitsTrueFalseSection({ options, prompt, keyTexts }: RawQuestion): boolean {
  if (options.length > 0) return false;
  if (keyTexts[0] !== undefined) return parseTrueFalseKey(keyTexts[0]) !== null;
  return !(hasQuestionOpening(prompt) && /[?؟]$/.test(prompt));
}

function hasQuestionStructure({ question, isNumbered }: Block): boolean {
  if (isNumbered || question.keyTexts.length > 0) return true;
  if (question.options.some((option) => option.label !== '' || option.isMarked)) return true;
  if (question.options.length > 0) return isQuestionText(question.prompt);
  return parseTrueFalseStatement(collapseWhitespace(question.prompt)) !== null;
}

function isBareQuestion({ prompt }: RawQuestion): boolean {
  return isQuestionText(prompt) || (hasQuestionOpening(prompt) && hasTrailingText(prompt));
}

/** Skips the title, and the numbered list below it if the questions then restart at 1. */
function skipInstructions(cursor: TokenCursor): void {
  cursor.index++;
  for (let offset = 0; offset <= MAX_INSTRUCTION_COUNT; offset++) {
    const token = peekToken(cursor, offset);
    if (token?.kind === 'numbered' && token.number === 1 && offset > 0) {
      const hasHeading = peekToken(cursor, offset - 1)?.kind === 'heading';
      cursor.index += hasHeading ? offset - 1 : offset;
      return;
    }
    if (!token || token.kind === 'options' || isQuestionText(token.text)) return;
  }
}

function readBlocks(cursor: TokenCursor): { blocks: Block[]; skipped: SkippedLine[] } {
  const blocks: Block[] = [];
  const skipped: SkippedLine[] = [];
  const questionsByNumber: QuestionsByNumber = new Map();
  let isTrueFalseSection = false;

  for (let token = peekToken(cursor); token; token = peekToken(cursor)) {
    const next = peekToken(cursor, 1);
    if (token.kind === 'keyHeading' || startsKeyList(token, questionsByNumber)) {
      for (const entry of readKeySection(cursor, questionsByNumber)) skipped.push(entry);
      questionsByNumber.clear();
      isTrueFalseSection = false;
    } else if (isInstructionsTitle(token.text)) {
      skipInstructions(cursor);
    } else if (isHeading(token, next)) {
      isTrueFalseSection = isTrueFalseHeading(token.kind === 'numbered' ? token.value : token.text);
      cursor.index++;
    } else if (token.kind === 'options') {
      skipped.push({ line: token.line, reason: 'missing_prompt' });
      while (peekToken(cursor)?.kind === 'options') cursor.index++;
      if (peekToken(cursor)?.kind === 'key') cursor.index++;
    } else if (token.kind === 'key') {
      skipped.push({ line: token.line, reason: 'key_without_question' });
      cursor.index++;
    } else if (token.kind === 'boilerplate' || (blocks.length === 0 && isTitle(token, next))) {
      cursor.index++;
    } else if (blocks.length === MAX_PARSED_QUESTION_COUNT) {
      skipped.push({ line: token.line, reason: 'too_many_questions' });
      break;
    } else {
      const question = readQuestionBlock(cursor, token);
      if (isTrueFalseSection && fitsTrueFalseSection(question)) question.declaredType = 'truefalse';
      blocks.push({ question, isNumbered: token.kind === 'numbered' });
      if (token.kind === 'numbered' && token.number !== null) {
        const questions = questionsByNumber.get(token.number) ?? [];
        questions.push(question);
        questionsByNumber.set(token.number, questions);
      }
    }
  }
  return { blocks, skipped };
}

/** Turns the lines of a typed, pasted or photographed worksheet into questions. */
export function parseQuestionLines(
  lines: readonly string[],
  { acceptsBareQuestions, readsTrailingKeys = false }: LineParserOptions,
): ParseResult {
  const { blocks, skipped } = readBlocks({ stream: streamTokens(lines), tokens: [], index: 0 });
  const keepsBareQuestions = acceptsBareQuestions && !blocks.some((block) => block.isNumbered);
  const isQuestion = blocks.map(
    (block) =>
      hasQuestionStructure(block) || (keepsBareQuestions && isBareQuestion(block.question)),
  );
  const firstQuestionIndex = isQuestion.indexOf(true);

  const rawQuestions: RawQuestion[] = [];
  blocks.forEach(({ question }, index) => {
    // Titles and instructions above the first question are expected, so they are not reported.
    const isPreamble = index < firstQuestionIndex && !isQuestionText(question.prompt);
    if (isQuestion[index]) rawQuestions.push(question);
    else if (!isPreamble) skipped.push({ line: question.line, reason: 'not_a_question' });
  });
  if (readsTrailingKeys) skipped.push(...readTrailingKeys(rawQuestions));
  return buildQuestions({ rawQuestions, skipped });
}
