import { distance } from 'fastest-levenshtein';
import type { OcrWord } from '../recognition/ocrEngine';
import { getMeanConfidence } from '../recognition/readComponents';
import { findMaxBy, sumBy } from '../../core/arrays';
import type { ScannedWord } from './correctWord';
import type { Lexicon } from './lexicon';
import { findQuotations } from '../../quran/quranIndex';
import { getArabicSkeleton } from './spelling';

/** Below this, one misread letter too often produces another Qur'anic word. */
const MIN_UNAMBIGUOUS_LETTER_COUNT = 5;
const MIN_SURE_CONFIDENCE = 75;
const MIN_SURE_READING_COUNT = 2;
/** A shaddah on the first letter, a small meem or madd sign on the last, or a merged last letter. */
const CONTEXTUAL_MARK = /^.\u0651|(?:[\u06E2\u06ED\u0653]ا?\u06DF?|[نملدت])$/;

function toPhrase(reading: OcrWord[]): string {
  return reading
    .map((word) => word.text.replace(/[^ء-ي]/g, ''))
    .filter((text) => text !== '')
    .join(' ');
}

/** The Qur'anic phrases, or the single terms, that differ from `phrase` only by dots. */
function findSameShapePhrases(phrase: string, { wordsBySkeleton, quran }: Lexicon): string[] {
  let phrases: string[][] = [[]];
  for (const word of phrase.split(' ')) {
    const candidates = wordsBySkeleton.get(getArabicSkeleton(word)) ?? [];
    phrases = phrases
      .flatMap((words) => candidates.map((candidate) => [...words, candidate]))
      .filter((words) => words.length === 1 || findQuotations(quran, words).length > 0);
  }
  return phrases.map((words) => words.join(' '));
}

/**
 * The verbatim words that have `spellings`, provided that the Qur'an vowels them the same way
 * wherever they occur, and that no mark at either end depends on a word outside the quotation.
 */
export function findUnambiguousQuotation(
  spellings: string[],
  { quran, terms }: Lexicon,
): string[] | null {
  if (spellings.join('').length < MIN_UNAMBIGUOUS_LETTER_COUNT) return null;
  if (spellings.every((spelling) => terms.has(spelling.replace(/^ال/, '')))) return null;
  const [quotation, ...variants] = findQuotations(quran, spellings);
  return quotation && variants.length === 0 && !CONTEXTUAL_MARK.test(quotation)
    ? quotation.split(' ')
    : null;
}

/** OCR takes the hamzah of an alif for a vowel sign, and fonts differ in the dots of a final ya. */
function listComparableWords(text: string): string[] {
  return text.replace(/[أإآ]/g, 'ا').replace(/ى/g, 'ي').split(' ');
}

/** A word that no reading has would be a guess, and could undo a distractor's deliberate error. */
function hasOnlyReadWords(candidate: string, readPhrases: string[]): boolean {
  const readWords = readPhrases.flatMap(listComparableWords);
  return listComparableWords(candidate).every((word) => readWords.includes(word));
}

function isReadReliably(phrase: string, readings: OcrWord[][]): boolean {
  const exactReadings = readings.filter((reading) => toPhrase(reading) === phrase);
  return (
    exactReadings.length >= MIN_SURE_READING_COUNT &&
    exactReadings.some((reading) => getMeanConfidence(reading) >= MIN_SURE_CONFIDENCE)
  );
}

/**
 * Merges several readings of one Arabic quotation. Short of a sure match, the result is unvowelled
 * and uncertain, so it never looks like checked Qur'anic text.
 */
export function resolveQuotation(readings: OcrWord[][], lexicon: Lexicon): ScannedWord[] {
  const phrases = readings.map(toPhrase).filter((phrase) => phrase !== '');
  const knownPhrases = new Set(
    phrases
      .flatMap((phrase) => findSameShapePhrases(phrase, lexicon))
      .filter((candidate) => hasOnlyReadWords(candidate, phrases)),
  );
  const getWeight = (reading: OcrWord[]): number => getMeanConfidence(reading) + 20;
  const getMeanDistance = (phrase: string): number =>
    sumBy(readings, (reading) => getWeight(reading) * distance(phrase, toPhrase(reading))) /
    sumBy(readings, getWeight);
  const phrase = findMaxBy(
    [...knownPhrases, ...phrases],
    (candidate) =>
      (knownPhrases.has(candidate) ? 0.4 * candidate.length : 0) - getMeanDistance(candidate),
  );
  if (!phrase) return [];
  const quotation = isReadReliably(phrase, readings)
    ? findUnambiguousQuotation(phrase.split(' '), lexicon)
    : null;
  return (quotation ?? phrase.split(' ')).map((text) => ({ text, isUncertain: !quotation }));
}
