import type { Component } from '../image/components';
import { findMaxBy, sumBy } from '../../core/arrays';
import { isKnownWord, isVocabularyWord, type Lexicon } from '../text/lexicon';
import { splitToken } from '../text/spelling';
import { removeVowelSigns } from './diacritics';
import type { OcrWord } from './ocrEngine';
import type { ReadingContext } from './orientPage';
import { ALTERNATIVE_RENDERINGS, DEFAULT_RENDERING, readComponents } from './readComponents';

const VOCABULARY_BONUS = 60;
const QURAN_BONUS = 30;
const RELIABLE_SCORE = 88;
const MIN_VOWEL_SIGN_COUNT = 3;

function scoreWord({ text, confidence }: OcrWord, lexicon: Lexicon): number {
  if (isVocabularyWord(lexicon, text)) return confidence + VOCABULARY_BONUS;
  return confidence + (isKnownWord(lexicon, text) ? QURAN_BONUS : 0);
}

function getLetterCount(word: OcrWord): number {
  return splitToken(word.text).word.length;
}

function isReliable(words: OcrWord[], lexicon: Lexicon): boolean {
  const longWords = words.filter((word) => getLetterCount(word) > 1);
  const checkedWords = longWords.length > 0 ? longWords : words;
  return (
    words.length > 0 && checkedWords.every((word) => scoreWord(word, lexicon) >= RELIABLE_SCORE)
  );
}

function isSameWord(first: OcrWord, second: OcrWord): boolean {
  const overlap = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const span = Math.max(first.right, second.right) - Math.min(first.left, second.left);
  return overlap > 0.6 * span && Math.abs(getLetterCount(first) - getLetterCount(second)) <= 2;
}

/** Takes the best reading, then the best reading of each of its words. */
function mergeReadings(readings: OcrWord[][], lexicon: Lexicon): OcrWord[] {
  const bestReading = findMaxBy(readings, (words) =>
    sumBy(words, (word) => scoreWord(word, lexicon) * Math.max(1, getLetterCount(word))),
  );
  return (bestReading ?? []).map((word) => {
    if (getLetterCount(word) < 2) return word;
    const alternatives = readings.flat().filter((other) => isSameWord(word, other));
    return findMaxBy([word, ...alternatives], (other) => scoreWord(other, lexicon)) ?? word;
  });
}

/** Reads `components` in the page's language, with further renderings while any word is in doubt. */
export async function readBestWords(
  { page, language, lexicon }: ReadingContext,
  components: Component[],
): Promise<OcrWord[]> {
  const attempts = [DEFAULT_RENDERING, ...ALTERNATIVE_RENDERINGS].map((rendering) => ({
    rendering,
    selection: components,
  }));
  const letters = language === 'ar' ? removeVowelSigns(components, page.glyphHeight) : components;
  if (components.length - letters.length >= MIN_VOWEL_SIGN_COUNT) {
    attempts.push({ rendering: DEFAULT_RENDERING, selection: letters });
  }

  const readings: OcrWord[][] = [];
  let words: OcrWord[] = [];
  for (const { rendering, selection } of attempts) {
    readings.push(await readComponents(page, selection, language, rendering));
    words = mergeReadings(readings, lexicon);
    // In an English sentence, doubtful words are terms or Arabic, which a retry does not improve.
    if (isReliable(words, lexicon) || (language === 'en' && words.length > 2)) break;
  }
  return words;
}
