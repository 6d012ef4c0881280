import { removeHarakat } from '../../text/normalize';
import { getGlossaryIndex } from './glossaryIndex';
import {
  getArabicKey,
  getConsonantSkeleton,
  getPhoneticKey,
  getPhoneticKeyCandidates,
} from './phoneticKeys';
import type { Word } from './answerWords';
import { AND_TOKEN, type Token } from './token';

/** Longer words are not split, which keeps the cost linear in the length of the answer. */
const MAX_JOINED_WORD_LENGTH = 24;
const MIN_PART_LENGTH = 3;

/** The article and the prepositions that are written joined to the next word. */
const ARABIC_PREFIXES = ['ال', 'بال', 'لل', 'ب'];
const LATIN_PREFIXES = ['al', 'el', 'bi', 'bil', 'li', 'lis', 'lil'];
/** Case endings and linking vowels, as in "maddun", "maddul" and "madde". */
const LATIN_SUFFIX = /(?:u[lnt]?|e)$/;
/** A missing space after one of these letters is invisible, so people omit it. */
const NON_JOINING_LETTERS = /[ادذرزو]/g;
/** Fathatan with its alif, typed in either order. */
const ACCUSATIVE_ENDING = /(?:\u064B\u0651?ا|ا\u064B)$/;

export function lookUpSpelling(spelling: string): Token[] | undefined {
  return getGlossaryIndex().tokensBySpelling.get(getArabicKey(spelling));
}

export function lookUpPhoneticKey(spelling: string): Token[] | undefined {
  return getGlossaryIndex().tokensByPhoneticKey.get(getPhoneticKey(spelling));
}

function findFirstResult(
  candidates: readonly string[],
  lookUp: (candidate: string) => Token[] | undefined,
): Token[] | undefined {
  for (const candidate of candidates) {
    const tokens = lookUp(candidate);
    if (tokens) return tokens;
  }
  return undefined;
}

/** `spelling`, then what remains after each of `prefixes` that it starts with. */
function getStems(spelling: string, prefixes: readonly string[]): string[] {
  const stems = prefixes
    .filter((prefix) => spelling.startsWith(prefix) && spelling.length > prefix.length + 1)
    .map((prefix) => spelling.slice(prefix.length));
  return [spelling, ...stems];
}

function lookUpPrefixedArabicWord(spelling: string): Token[] | undefined {
  return findFirstResult(getStems(spelling, ARABIC_PREFIXES), lookUpSpelling);
}

/** Splits two terms typed without a space, such as "مدلازم". */
function lookUpJoinedArabicTerms(spelling: string): Token[] | undefined {
  if (spelling.length > MAX_JOINED_WORD_LENGTH) return undefined;
  for (const { index } of spelling.matchAll(NON_JOINING_LETTERS)) {
    const parts = [spelling.slice(0, index + 1), spelling.slice(index + 1)];
    const [head, tail] = parts.map((part) => lookUpPrefixedArabicWord(part)?.[0]);
    if (head?.kind === 'term' && tail?.kind === 'term') return [head, tail];
  }
  return undefined;
}

function lookUpArabicWord(spelling: string, isFirstWord: boolean): Token[] | undefined {
  const tokens = lookUpPrefixedArabicWord(spelling) ?? lookUpJoinedArabicTerms(spelling);
  if (tokens || isFirstWord || !spelling.startsWith('و')) return tokens;
  const conjoined = lookUpPrefixedArabicWord(spelling.slice(1));
  return conjoined && [AND_TOKEN, ...conjoined];
}

function lookUpAffixedTransliteration(spelling: string): Token[] | undefined {
  const stems = [...getStems(spelling, LATIN_PREFIXES), spelling.replace(LATIN_SUFFIX, '')];
  return findFirstResult([...new Set(stems)], lookUpPhoneticKey);
}

/** Splits words typed without a space, such as "maddlazim" or "idghambilaghunnah". */
function lookUpJoinedLatinWords(spelling: string): Token[] | undefined {
  if (spelling.length > MAX_JOINED_WORD_LENGTH) return undefined;
  for (let index = spelling.length - MIN_PART_LENGTH; index >= MIN_PART_LENGTH; index--) {
    const [head, tail] = [spelling.slice(0, index), spelling.slice(index)];
    const headTokens = lookUpSpelling(head) ?? lookUpAffixedTransliteration(head);
    const tailTokens =
      headTokens && (lookUpAffixedTransliteration(tail) ?? lookUpJoinedLatinWords(tail));
    if (headTokens && tailTokens) return [...headTokens, ...tailTokens];
  }
  return undefined;
}

function lookUpLatinWord(spelling: string): Token[] | undefined {
  const { tokensByPhoneticKey, tokensBySkeleton } = getGlossaryIndex();
  return (
    lookUpSpelling(spelling) ??
    findFirstResult(getPhoneticKeyCandidates(spelling), (key) => tokensByPhoneticKey.get(key)) ??
    lookUpAffixedTransliteration(spelling) ??
    lookUpJoinedLatinWords(spelling) ??
    tokensBySkeleton.get(getConsonantSkeleton(spelling) ?? '') ??
    undefined
  );
}

/** Returns the meaning of one word, or `undefined` if the glossary does not have it. */
export function lookUpWord({ raw, normalized }: Word, isFirstWord: boolean): Token[] | undefined {
  const rawSpelling = removeHarakat(raw) || raw.replace(/\u0640/g, '');
  const tokens = getGlossaryIndex().tokensByRawSpelling.get(rawSpelling);
  if (tokens) return tokens;
  if (/^\d+$/.test(normalized))
    return [{ kind: 'number', value: normalized.replace(/^0+(?=\d)/, '') }];
  if (/[a-z]/.test(normalized)) return lookUpLatinWord(normalized);
  const stem = ACCUSATIVE_ENDING.test(raw) ? normalized.slice(0, -1) : normalized;
  return lookUpArabicWord(stem, isFirstWord);
}
