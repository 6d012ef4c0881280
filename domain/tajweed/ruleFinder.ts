import { formatAyahRef, parseAyahRef } from '../quran/ayahRef';
import { requireAyahText, type QuranText } from '../quran/quranText';
import { getSurah } from '../quran/surahs';
import { TOPIC_ID_BY_CAUSE_KIND, type Cause, type Finding } from './finding';
import {
  listLetterContexts,
  parseAyah,
  type AyahWord,
  type JoinedWords,
  type LetterContext,
} from './recitation';
import { matchAllahLam, matchArticleLam } from './rules/lam';
import { matchHeavyLetter, matchQalqalah } from './rules/letters';
import { matchLeen, matchMadd } from './rules/madd';
import { matchGhunnah, matchMeemSakinah } from './rules/meem';
import { matchMerger } from './rules/mergers';
import { matchNoonSakinah } from './rules/noon';
import { matchOpeningLetterMadd } from './rules/openingLetters';
import { matchRa } from './rules/ra';
import { matchHamzatWasl, matchPauseMark, matchSaktah } from './rules/stopping';

export const READINGS = ['start', 'continue', 'stop'] as const;

/** `continue` joins a word on both sides; `start` only to the next, `stop` only to the previous. */
export type Reading = (typeof READINGS)[number];

type Rule = (context: LetterContext) => Cause | undefined;

const RULES: readonly Rule[] = [
  matchHamzatWasl,
  matchArticleLam,
  matchAllahLam,
  matchHeavyLetter,
  matchQalqalah,
  matchRa,
  matchGhunnah,
  matchNoonSakinah,
  matchMeemSakinah,
  matchMerger,
  matchMadd,
  matchLeen,
  matchOpeningLetterMadd,
  matchSaktah,
  matchPauseMark,
];

/** Half of all letters are inside a word with one short vowel. Only these rules apply to them. */
const PLAIN_LETTER_RULES: readonly Rule[] = [matchHeavyLetter, matchRa];

const BASMALA_REF = '1:1';

function isPlainLetter({ letter, isLast }: LetterContext): boolean {
  return !isLast && letter.vowel !== null && !letter.hasShaddah;
}

function createFinding(cause: Cause, { word, index }: LetterContext): Finding {
  const words = [word.index];
  if (cause.triggerOffset === -1 && word.index > 0) words.unshift(word.index - 1);
  if (cause.triggerOffset === 1 && !word.isAyahEnd) words.push(word.index + 1);
  const topicId = TOPIC_ID_BY_CAUSE_KIND[cause.kind];
  return { topicId, wordIndex: word.index, letterIndex: index, words, cause };
}

/** The rules that start in `word` when it is read together with `joined`, in reading order. */
export function findRules(word: AyahWord, joined: JoinedWords): Finding[] {
  const findings: Finding[] = [];
  for (const context of listLetterContexts(word, joined)) {
    for (const matchRule of isPlainLetter(context) ? PLAIN_LETTER_RULES : RULES) {
      const cause = matchRule(context);
      if (cause) findings.push(createFinding(cause, context));
    }
  }
  return findings;
}

/** The rules of an ayah read alone: from its first word, through any pause mark, to a stop. */
export function findAyahRules(ref: string, ayahText: string): Finding[] {
  return parseAyah(ref, ayahText).flatMap((word, index, words) =>
    findRules(word, { previous: words[index - 1], next: words[index + 1] }),
  );
}

/**
 * The ayah recited before (`offset` -1) or after (`offset` 1) `ref`: the basmala between surahs.
 * At-Tawbah has none, but it also starts with ba, so the same rules result.
 */
function parseAdjacentAyah(quranText: QuranText, ref: string, offset: -1 | 1): AyahWord[] {
  const location = parseAyahRef(ref);
  if (!location) return [];
  const ayah = location.ayah + offset;
  const isInSurah = ayah >= 1 && ayah <= getSurah(location.surah).ayahCount;
  const adjacentRef = isInSurah ? formatAyahRef({ surah: location.surah, ayah }) : BASMALA_REF;
  return parseAyah(adjacentRef, requireAyahText(quranText, adjacentRef));
}

/**
 * The rules that start in one word. At either end of an ayah, `reading` joins the word to the
 * adjacent ayah. Throws a `RangeError` if the word, or an ayah it needs, is not in `quranText`.
 */
export function findWordRules(
  quranText: QuranText,
  ref: string,
  wordIndex: number,
  reading: Reading,
): Finding[] {
  const words = parseAyah(ref, requireAyahText(quranText, ref));
  const word = words[wordIndex];
  if (!word) {
    throw new RangeError(`wordIndex must be 0 to ${words.length - 1} in ${ref}, got ${wordIndex}`);
  }
  const previous =
    reading === 'start'
      ? undefined
      : (words[wordIndex - 1] ?? parseAdjacentAyah(quranText, ref, -1).pop());
  const next =
    reading === 'stop'
      ? undefined
      : (words[wordIndex + 1] ?? parseAdjacentAyah(quranText, ref, 1)[0]);
  return findRules(word, { previous, next });
}
