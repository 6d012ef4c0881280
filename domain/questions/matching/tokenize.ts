import { lookUpPhoneticKey, lookUpSpelling, lookUpWord } from './lookUpWord';
import { createWord, type Word } from './answerWords';
import { AND_TOKEN, isSeparator, type Token } from './token';

const MAX_PHRASE_WORD_COUNT = 4;

interface ResolvedWord extends Word {
  tokens: Token[] | undefined;
}

/** Looks a word up, splitting it where digits meet letters ("6counts") if it is unknown whole. */
function resolveWord(word: Word, index: number): ResolvedWord[] {
  const tokens = lookUpWord(word, index === 0);
  if (tokens || !/\d/.test(word.raw)) return [{ ...word, tokens }];
  const parts = (word.raw.match(/[\d.:]+|[^\d.:]+/g) ?? []).map(createWord);
  return parts.map((part) => ({ ...part, tokens: lookUpWord(part, index === 0) }));
}

/** Looks up adjacent words as one: a listed phrase, or a transliteration split as in "ith-haar". */
function lookUpPhrase(words: readonly ResolvedWord[]): Token[] | undefined {
  // "ba dal" is two letters, not "badal".
  if (words.every(({ tokens }) => tokens?.[0]?.kind === 'letter')) return undefined;
  const spelling = words.map((word) => word.normalized).join('');
  const mayBeSplitWord = /^[a-z]+$/.test(spelling) && words.some((word) => !word.tokens);
  return lookUpSpelling(spelling) ?? (mayBeSplitWord ? lookUpPhoneticKey(spelling) : undefined);
}

/** Removes only the differences that never change a word: the article, and -ah for -a. */
function createUnknownToken({ raw, normalized }: Word): Token {
  const value = normalized
    .replace(/^ال(?=...)/, '')
    .replace(/(...ا)ء$/, '$1')
    .replace(/aa/g, 'a')
    .replace(/(...a)h$/, '$1');
  // A pause mark typed on its own normalizes to nothing, but is an answer.
  return { kind: 'unknown', value: value || raw.replace(/\u0640/g, '') };
}

function isSingleArabicLetter(word: Word): boolean {
  return /^[ء-ي]$/.test(word.normalized);
}

/** A lone و is the letter waw, or "and" when it stands between two other items. */
function createWawToken(previous: ResolvedWord | undefined, next: ResolvedWord | undefined): Token {
  const letterToken: Token = { kind: 'letter', value: 'و' };
  const nextToken = next?.tokens?.[0];
  if (!previous || !next || (nextToken && isSeparator(nextToken))) return letterToken;
  const isBesideLetter = isSingleArabicLetter(previous) || isSingleArabicLetter(next);
  return isBesideLetter ? { ...letterToken, mayBeConjunction: true } : AND_TOKEN;
}

function readPhrase(
  words: readonly ResolvedWord[],
  index: number,
): { tokens: Token[]; wordCount: number } | undefined {
  const maxWordCount = Math.min(MAX_PHRASE_WORD_COUNT, words.length - index);
  for (let wordCount = maxWordCount; wordCount > 1; wordCount--) {
    const tokens = lookUpPhrase(words.slice(index, index + wordCount));
    if (tokens) return { tokens, wordCount };
  }
  return undefined;
}

/** Replaces each word or phrase with its glossary meaning, preferring the longest phrase. */
export function tokenizeWords(words: readonly Word[]): Token[] {
  const resolvedWords = words.flatMap(resolveWord);
  const tokens: Token[] = [];
  let nextIndex = 0;
  for (const [index, word] of resolvedWords.entries()) {
    if (index < nextIndex) continue;
    const phrase = readPhrase(resolvedWords, index);
    if (phrase) {
      tokens.push(...phrase.tokens);
      nextIndex = index + phrase.wordCount;
    } else if (word.tokens?.[0]?.value === 'و' && isSingleArabicLetter(word)) {
      tokens.push(createWawToken(resolvedWords[index - 1], resolvedWords[index + 1]));
    } else {
      tokens.push(...(word.tokens ?? [createUnknownToken(word)]));
    }
  }
  return tokens;
}
