import {
  parse,
  SyntaxError as GiftSyntaxError,
  type GIFTQuestion,
  type MultipleChoice,
  type Numerical,
  type TextChoice,
  type TextFormat,
} from 'gift-pegjs';
import { decode } from 'html-entities';
import {
  createRawQuestion,
  MAX_PARSED_QUESTION_COUNT,
  type RawParseResult,
  type RawQuestion,
  type SkipReason,
} from '../parsing/parseResult';
import { hasSeveralBlanks, splitGiftBlocks, toStrictGift, type GiftBlock } from './giftBlocks';

const BLOCK_TAG = /<\/?(?:p|br|div|li|ul|ol|tr|td|h\d)\b[^<>]*>/gi;
const INLINE_TAG =
  /<\/?(?:a|b|i|u|em|strong|small|span|font|sub|sup|code|pre|table|tbody)\b[^<>]*>/gi;
const MEDIA_TAG = /<(?:img|audio|video)\b/i;

function toPlainText(content: TextFormat | null | undefined): string {
  if (!content) return '';
  if (content.format === 'plain') return content.text;
  return decode(content.text.replace(BLOCK_TAG, ' ').replace(INLINE_TAG, ''), { scope: 'strict' });
}

function hasFullCredit({ isCorrect, weight }: Pick<TextChoice, 'isCorrect' | 'weight'>): boolean {
  return weight === null ? isCorrect : weight === 100;
}

/** Positive weights mark a choose-all question, unless one choice has full credit by itself. */
function convertChoices({ choices }: MultipleChoice): Partial<RawQuestion> {
  const correctChoices = choices.some(hasFullCredit)
    ? choices.filter(hasFullCredit)
    : choices.filter((choice) => (choice.weight ?? 0) > 0);
  const isCorrect = new Set(correctChoices);
  return {
    options: choices.map((choice, index) => ({
      label: String(index + 1),
      text: toPlainText(choice.text),
      isMarked: false,
    })),
    keyTexts: [choices.flatMap((choice, index) => (isCorrect.has(choice) ? index + 1 : [])).join()],
    isKeyLabel: true,
    explanation: toPlainText(correctChoices[0]?.feedback),
  };
}

/** A short answer is compared as text, so a range or a tolerance has no equivalent. */
function convertNumerical({ choices }: Numerical): Partial<RawQuestion> | null {
  const answers = Array.isArray(choices)
    ? choices.filter(hasFullCredit).map((choice) => choice.text)
    : [choices];
  if (answers.some((answer) => answer.number === undefined || answer.range)) return null;
  return { declaredType: 'short', keyTexts: answers.map((answer) => String(answer.number)) };
}

function convertAnswers(question: GIFTQuestion): Partial<RawQuestion> | null {
  switch (question.type) {
    case 'MC':
      return convertChoices(question);
    case 'TF':
      return { declaredType: 'truefalse', keyTexts: [String(question.isTrue)] };
    case 'Short':
      return {
        declaredType: 'short',
        keyTexts: question.choices.filter(hasFullCredit).map((choice) => toPlainText(choice.text)),
      };
    case 'Essay':
      return { declaredType: 'short' };
    case 'Numerical':
      return convertNumerical(question);
    default:
      return null;
  }
}

function parseBlock({ line, source }: GiftBlock): RawQuestion | SkipReason {
  // A question cannot be answered without its picture or recording.
  if (MEDIA_TAG.test(source) || hasSeveralBlanks(source)) return 'unsupported_type';
  let question: GIFTQuestion | undefined;
  try {
    [question] = parse(toStrictGift(source));
  } catch (error) {
    if (error instanceof GiftSyntaxError) return 'invalid_syntax';
    throw error;
  }
  if (!question || question.type === 'Category' || question.type === 'Description') {
    return 'not_a_question';
  }
  const answers = convertAnswers(question);
  if (!answers) return 'unsupported_type';
  const stem = toPlainText(question.stem).replace(/_ (?=[.,،?؟!])/, '_');
  return createRawQuestion(line, {
    ...answers,
    prompt: stem.trim() || (question.title ?? ''),
    explanation: toPlainText(question.globalFeedback) || (answers.explanation ?? ''),
  });
}

/** Parses each block separately, so that a syntax error affects only its own question. */
export function parseGift(lines: string[]): RawParseResult {
  const result: RawParseResult = { rawQuestions: [], skipped: [] };
  for (const [index, block] of splitGiftBlocks(lines, MAX_PARSED_QUESTION_COUNT + 1).entries()) {
    const parsed = index < MAX_PARSED_QUESTION_COUNT ? parseBlock(block) : 'too_many_questions';
    if (typeof parsed === 'string') result.skipped.push({ line: block.line, reason: parsed });
    else result.rawQuestions.push(parsed);
  }
  return result;
}
