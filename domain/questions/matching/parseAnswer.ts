import { CLASSIFIER_TERM_IDS } from '../../../content/glossary/terms';
import { getHarakat } from './harakat';
import { getJoinedLetterSetKey, getLetterSetKeys } from './letterLists';
import { splitAnswerWords, type Word } from './answerWords';
import { findDescribedLetter, findMaddLetterSetKey, findTermWithTrueLength } from './qualifiers';
import { getTermGroups } from './termGroups';
import { getPrimaryValue, isSeparator, type Token } from './token';
import { tokenizeWords } from './tokenize';

export interface ParsedAnswer {
  kind: 'numbers' | 'letters' | 'terms' | 'text';
  /** A canonical string for each way to read the answer, likeliest first. Empty when blank. */
  meanings: string[];
  /** The id of the optional word that classifies the answer: `count` in "6 counts". */
  classifier?: string;
  words: Word[];
}

function formatSet(values: readonly string[]): string {
  return [...new Set(values)].sort().join(',');
}

export function isClassifier(token: Token): boolean {
  return token.kind === 'term' && CLASSIFIER_TERM_IDS.includes(token.value);
}

function getNumberMeaning(numbers: readonly Token[], isRange: boolean): string {
  const values = numbers.map((token) => token.value);
  // "4-5" and "2-4-6" list their lengths, but "2-6" does not mean "2 or 6".
  const hasGap = values.length === 2 && Math.abs(Number(values[0]) - Number(values[1])) > 1;
  return `${isRange && hasGap ? 'range' : 'numbers'}:${formatSet(values)}`;
}

function getLetterMeanings(letters: readonly Token[], words: readonly Word[]): string[] {
  const meanings = getLetterSetKeys(letters).map((key) => `letters:${key}`);
  const singleLetterWords = words.filter((word) => word.normalized.length === 1);
  // The harakah on a lone letter is part of the answer.
  const harakat = letters.length === 1 ? getHarakat(singleLetterWords) : '';
  return harakat ? [`${meanings[0]}${harakat}`, ...meanings] : meanings;
}

/** List items may be in any order, but the terms inside one item keep theirs. */
function getTermMeanings(groups: readonly Token[][]): string[] {
  const valueGroups = groups
    .filter((group) => group.length > 0)
    .map((group) => group.map(getPrimaryValue));
  const items = valueGroups.map((values) => [...new Set(values)].join(' '));
  const readings = valueGroups.length === 1 ? [items, valueGroups.flat()] : [items];
  return readings.map((reading) => `terms:${formatSet(reading)}`);
}

function getTextMeanings(tokens: readonly Token[]): string[] {
  const firstIndex = tokens.findIndex(
    (token) => !['preamble', 'article'].includes(token.kind) && !isSeparator(token),
  );
  const values =
    firstIndex < 0
      ? tokens.map(getPrimaryValue)
      : tokens
          .slice(firstIndex)
          // An article needs a word after it: the "a" of "group a" is the answer.
          .filter(
            (token, index, all) =>
              token.kind !== 'and' && (token.kind !== 'article' || index === all.length - 1),
          )
          .map((token) => (token.kind === 'or' ? 'or' : getPrimaryValue(token)));
  const text = values.filter(Boolean).join(' ');
  return text ? [`text:${text}`] : [];
}

/** What the answer means without a detail that the question did not ask for. */
function getUnqualifiedMeanings(tokens: readonly Token[], groups: readonly Token[][]): string[] {
  if (tokens.some((token) => token.kind === 'unknown')) return [];
  const termId = findTermWithTrueLength(tokens);
  if (termId) return [`terms:${termId}`];
  const items = groups.flat();
  const letterSetKey = findMaddLetterSetKey(items) ?? findDescribedLetter(groups);
  return letterSetKey ? [`letters:${letterSetKey}`] : [];
}

function parseTokens(
  tokens: readonly Token[],
  groups: readonly Token[][],
  words: Word[],
): ParsedAnswer {
  const items = groups.flat();
  const mainItems = items.filter((token) => !isClassifier(token));
  const classifier = items.find(isClassifier)?.value;
  const isRange = tokens.some((token) => token.kind === 'range');
  const isNumeric = mainItems.length > 0 && mainItems.every((token) => token.kind === 'number');

  if (
    items.length === 0 ||
    tokens.some((token) => token.kind === 'unknown') ||
    (isRange && !isNumeric)
  ) {
    return { kind: 'text', meanings: getTextMeanings(tokens), words };
  }
  // A classifier that is a list item of its own classifies nothing, so it is part of the answer.
  if (groups.some((group) => group.length > 0 && group.every(isClassifier)))
    return { kind: 'terms', meanings: getTermMeanings(groups), words };
  if (isNumeric)
    return { kind: 'numbers', meanings: [getNumberMeaning(mainItems, isRange)], classifier, words };
  if (mainItems.every((token) => token.kind === 'letter')) {
    return { kind: 'letters', meanings: getLetterMeanings(mainItems, words), classifier, words };
  }
  const mainGroups = groups.map((group) => group.filter((token) => !isClassifier(token)));
  return { kind: 'terms', meanings: getTermMeanings(mainGroups), classifier, words };
}

/** Reads `text` as numbers, letters or glossary terms, or as free text if it has any other word. */
export function parseAnswer(text: string): ParsedAnswer {
  const words = splitAnswerWords(text);
  const tokens = tokenizeWords(words);
  const groups = getTermGroups(tokens);
  const answer = parseTokens(tokens, groups, words);
  const meanings = [...answer.meanings, ...getUnqualifiedMeanings(tokens, groups)];
  const letterSetKey = getJoinedLetterSetKey(words.map((word) => word.normalized).join(''));
  if (letterSetKey) meanings.push(`letters:${letterSetKey}`);
  return { ...answer, meanings };
}
