import { QUESTION_LIMITS, type ExtractedQuestion, type QuestionType } from '../question';
import {
  detectKeyConventions,
  resolveChoiceKey,
  type ChoiceKey,
  type KeyConvention,
} from './choiceKey';
import type { ParseResult, RawParseResult, RawQuestion, SkipReason } from './parseResult';
import { hasQuestionOpening, isQuestionText } from './phrases';
import { collapseWhitespace } from './textCleanup';
import { parseTrueFalseKey, parseTrueFalseStatement, parseTruthValue } from './trueFalseSyntax';

interface Solution {
  type: QuestionType;
  /** The keys, or the reason why the stated key is unusable. */
  keys: string[] | SkipReason;
}

const MAX_KEY_TEXT_LENGTH = QUESTION_LIMITS.answerKeyCount * QUESTION_LIMITS.answerKeyLength;

function normalizeQuestion(question: RawQuestion): RawQuestion {
  const normalized: RawQuestion = {
    ...question,
    prompt: collapseWhitespace(question.prompt),
    options: question.options
      .map((option) => ({ ...option, text: collapseWhitespace(option.text) }))
      .filter((option) => option.text !== ''),
    keyTexts: question.keyTexts
      .filter((keyText) => collapseWhitespace(keyText) !== '')
      .map((keyText) => keyText.trim().slice(0, MAX_KEY_TEXT_LENGTH)),
  };
  const canBeTrueFalse =
    normalized.options.length === 0
      ? normalized.declaredType !== 'short'
      : hasTrueFalseOptions(normalized);
  const trueFalse = canBeTrueFalse ? parseTrueFalseStatement(normalized.prompt) : null;
  if (!trueFalse) return normalized;
  // After a question, as opposed to a statement, a tick is decoration and a word is the subject.
  const isQuestion = isQuestionText(trueFalse.statement) || hasQuestionOpening(trueFalse.statement);
  if (isQuestion && !trueFalse.hasMarker) return normalized;
  const inlineKeys = trueFalse.key ? [trueFalse.key] : [];
  return {
    ...normalized,
    prompt: trueFalse.statement || normalized.prompt,
    keyTexts: normalized.keyTexts.length > 0 ? normalized.keyTexts : inlineKeys,
    declaredType: 'truefalse',
  };
}

function findSkipReason({ prompt, options, declaredType }: RawQuestion): SkipReason | null {
  const texts = options.map((option) => option.text);
  const needsOptions = declaredType === 'mcq' || declaredType === 'multi' || texts.length > 0;
  if (!/[\p{L}\p{N}]/u.test(prompt)) return 'missing_prompt';
  if (prompt.length > QUESTION_LIMITS.promptLength) return 'prompt_too_long';
  if (needsOptions && texts.length < 2) return 'too_few_options';
  if (texts.length > QUESTION_LIMITS.optionCount) return 'too_many_options';
  if (texts.some((text) => text.length > QUESTION_LIMITS.optionLength)) return 'option_too_long';
  return new Set(texts).size < texts.length ? 'duplicate_options' : null;
}

function hasTrueFalseOptions({ options }: RawQuestion): boolean {
  if (options.length !== 2) return false;
  const values = options.map((option) => parseTruthValue(option.text));
  return values.includes('true') && values.includes('false');
}

function findCorrectIndexes(question: RawQuestion, conventions: Set<KeyConvention>): ChoiceKey {
  const { options, keyTexts } = question;
  // A mark on every option is a bullet.
  const markedIndexes = options.every((option) => option.isMarked)
    ? []
    : options.flatMap((option, index) => (option.isMarked ? [index] : []));
  if (keyTexts[0] === undefined) return markedIndexes;
  const indexes = resolveChoiceKey(keyTexts[0], question, conventions);
  const contradictsMarks = markedIndexes.length > 0 && String(indexes) !== String(markedIndexes);
  return contradictsMarks ? 'key_ambiguous' : indexes;
}

function solveChoice(question: RawQuestion, conventions: Set<KeyConvention>): Solution {
  const indexes = findCorrectIndexes(question, conventions);
  const keys = Array.isArray(indexes)
    ? question.options.filter((_, index) => indexes.includes(index)).map((option) => option.text)
    : indexes;
  const hasSeveralKeys = Array.isArray(keys) && keys.length > 1;
  if (!hasTrueFalseOptions(question)) {
    return { type: hasSeveralKeys || question.declaredType === 'multi' ? 'multi' : 'mcq', keys };
  }
  if (keys === 'key_not_an_option') return solveTrueFalse(question.keyTexts[0]);
  if (!Array.isArray(keys) || hasSeveralKeys) return { type: 'truefalse', keys: 'key_ambiguous' };
  return solveTrueFalse(keys[0]);
}

function solveTrueFalse(keyText: string | undefined): Solution {
  if (keyText === undefined) return { type: 'truefalse', keys: [] };
  const key = parseTrueFalseKey(keyText);
  return { type: 'truefalse', keys: key ? [key] : 'key_not_an_option' };
}

function solveShort(keyTexts: string[]): Solution {
  const keys = [...new Set(keyTexts.map(collapseWhitespace))];
  const isTooLong =
    keys.length > QUESTION_LIMITS.answerKeyCount ||
    keys.some((key) => key.length > QUESTION_LIMITS.answerKeyLength);
  return { type: 'short', keys: isTooLong ? 'key_too_long' : keys };
}

function solveQuestion(question: RawQuestion, conventions: Set<KeyConvention>): Solution {
  const { options, declaredType, keyTexts } = question;
  if (options.length > 0) return solveChoice(question, conventions);
  const [keyText = ''] = keyTexts;
  const hasTruthValueKey = parseTruthValue(keyText) !== null || /^[TF]$/.test(keyText);
  const isTrueFalse = declaredType === null ? hasTruthValueKey : declaredType === 'truefalse';
  return isTrueFalse ? solveTrueFalse(keyTexts[0]) : solveShort(keyTexts);
}

/** Validates the raw questions of one source and resolves their types and keys. */
export function buildQuestions(source: RawParseResult): ParseResult {
  const skipped = [...source.skipped];
  const validQuestions: RawQuestion[] = [];
  for (const question of source.rawQuestions.map(normalizeQuestion)) {
    const reason = findSkipReason(question);
    if (reason) skipped.push({ line: question.line, reason });
    else validQuestions.push(question);
  }

  const conventions = detectKeyConventions(validQuestions);
  const questions: ExtractedQuestion[] = [];
  for (const question of validQuestions) {
    const { type, keys } = solveQuestion(question, conventions);
    if (!Array.isArray(keys)) skipped.push({ line: question.line, reason: keys });
    const explanation = collapseWhitespace(question.explanation);
    questions.push({
      type,
      prompt: question.prompt,
      options: type === 'truefalse' ? [] : question.options.map((option) => option.text),
      ayah: null,
      answerKeys: Array.isArray(keys) ? keys : [],
      explanation:
        explanation.length > QUESTION_LIMITS.explanationLength
          ? `${explanation.slice(0, QUESTION_LIMITS.explanationLength - 1)}…`
          : explanation,
      topicId: null,
      uncertainWords: [],
    });
  }
  return { questions, skipped: skipped.sort((a, b) => a.line - b.line) };
}
