import { groupConsecutive } from '../../core/arrays';
import { getCenterX } from '../image/box';
import type { Component } from '../image/components';
import type { TextRun } from '../layout/textRuns';
import { correctWord, type ScannedWord } from '../text/correctWord';
import { isKnownWord } from '../text/lexicon';
import { findUnambiguousQuotation } from '../text/quotation';
import { splitToken } from '../text/spelling';
import { selectMarks } from './diacritics';
import type { OcrWord } from './ocrEngine';
import type { ReadingContext } from './orientPage';
import { readBestWords } from './readBestWords';
import { getMeanConfidence, readComponents } from './readComponents';

const CONFIDENT = 80;

function selectComponents(segment: TextRun, words: OcrWord[]): Component[] {
  const left = Math.min(...words.map((word) => word.left));
  const right = Math.max(...words.map((word) => word.right));
  return segment.components.filter(
    (component) => left <= getCenterX(component) && getCenterX(component) <= right,
  );
}

/** Tesseract often extends an Arabic word's box over the words to its right. */
function removeOverlaps(words: OcrWord[]): OcrWord[] {
  const leftEdges = words.map(({ left }) => left);
  return words.map((word) => ({
    ...word,
    right: Math.min(word.right, ...leftEdges.filter((left) => left > word.left)),
  }));
}

function hasVowelSigns({ page }: ReadingContext, segment: TextRun, word: OcrWord): boolean {
  const countLetters = (pattern: RegExp): number => word.text.match(pattern)?.length ?? 0;
  const maxDotCount = countLetters(/[أإآؤئبجخذزضظغفنك.؟]/g) + 2 * countLetters(/[تقيةثش:]/g);
  const markCount = selectMarks(selectComponents(segment, [word]), page.glyphHeight).length;
  return markCount >= maxDotCount + 2;
}

function classifyWord(
  context: ReadingContext,
  segment: TextRun,
  word: OcrWord,
  index: number,
): 'vowelled' | 'doubtful' | 'plain' {
  const isKnown = word.text.length > 1 && isKnownWord(context.lexicon, word.text);
  const isListMarker = index === 0 && word.text.length <= 4;
  if (!isKnown) return word.confidence < CONFIDENT && !isListMarker ? 'doubtful' : 'plain';
  return hasVowelSigns(context, segment, word) ? 'vowelled' : 'plain';
}

/** OCR does not read vowel signs. They come from the Qur'an's text, or the words are uncertain. */
function restoreVowels({ lexicon }: ReadingContext, words: OcrWord[]): ScannedWord[] {
  const tokens = words.map((word) => splitToken(word.text));
  const isConfident = words.every((word) => word.confidence >= CONFIDENT);
  const quotation = isConfident
    ? findUnambiguousQuotation(
        tokens.map((token) => token.word),
        lexicon,
      )
    : null;
  return tokens.map(({ prefix, word, suffix }, index) => ({
    text: prefix + (quotation?.[index] ?? word) + suffix,
    isUncertain: !quotation,
    isVowelled: true,
  }));
}

/** `null` if `words` are more likely misread Arabic than English. */
async function readAsEnglish(
  { page, lexicon }: ReadingContext,
  segment: TextRun,
  words: OcrWord[],
): Promise<ScannedWord[] | null> {
  // The Arabic model has no Latin letters, and reads them mostly as digits.
  if (!words.some((word) => /\d/.test(word.text))) return null;
  const reading = await readComponents(page, selectComponents(segment, words), 'en');
  const englishWords = reading.map((word) => correctWord(word, lexicon));
  const isEnglish = englishWords.some((word) => !word.isUncertain && /[a-z]{4}/i.test(word.text));
  return isEnglish && getMeanConfidence(reading) > getMeanConfidence(words) ? englishWords : null;
}

/** Reads one segment of an Arabic line, including any quotation or English words in it. */
export async function readArabicSegment(
  context: ReadingContext,
  segment: TextRun,
): Promise<ScannedWord[]> {
  const words = removeOverlaps(await readBestWords(context, segment.components));
  const scannedWords: ScannedWord[] = [];
  for (const { key, items } of groupConsecutive(words, (word, index) =>
    classifyWord(context, segment, word, index),
  )) {
    if (key === 'vowelled') {
      scannedWords.push(...restoreVowels(context, items));
    } else {
      const englishWords = key === 'doubtful' ? await readAsEnglish(context, segment, items) : null;
      const arabicWords = items.map((word) => ({
        ...correctWord(word, context.lexicon),
        isVowelled: hasVowelSigns(context, segment, word),
      }));
      scannedWords.push(...(englishWords ?? arabicWords));
    }
  }
  return scannedWords;
}
