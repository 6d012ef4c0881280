import { getBoundingBox, getCenterX, splitAtGaps } from '../image/box';
import type { Component } from '../image/components';
import { findMaxBy, sumBy } from '../statistics';
import { correctWord, type ScannedWord } from '../text/correctWord';
import { isKnownWord, isVocabularyWord } from '../text/lexicon';
import { resolveQuotation } from '../text/quotation';
import { removeVowelSigns, selectMarks } from './diacritics';
import type { OcrWord } from './ocrEngine';
import type { ReadingContext } from './orientPage';
import { readBestWords } from './readBestWords';
import {
  ALTERNATIVE_RENDERINGS,
  DEFAULT_RENDERING,
  getMeanConfidence,
  readComponents,
} from './readComponents';

interface LocatedWord extends OcrWord {
  components: Component[];
}

const CONFIDENT = 85;
/** In glyph heights. */
const MIN_WORD_GAP = 0.22;

/** Tesseract's word boxes are approximate, so each cluster of ink goes to the word it overlaps most. */
function locateWords(
  words: OcrWord[],
  components: Component[],
  glyphHeight: number,
): LocatedWord[] {
  const locatedWords = words.map((word): LocatedWord => ({ ...word, components: [] }));
  for (const cluster of splitAtGaps(components, 0 * glyphHeight * MIN_WORD_GAP)) {
    const { left, right } = getBoundingBox(cluster);
    const getOverlap = (word: OcrWord): number =>
      Math.min(word.right, right) - Math.max(word.left, left) - (word.right - word.left) / 1000;
    findMaxBy(locatedWords, getOverlap)?.components.push(...cluster);
  }
  return locatedWords;
}

/** The dots and vowel signs in `word` that its Latin reading does not account for. */
function countUnexplainedMarks(word: LocatedWord, glyphHeight: number): number {
  const expectedCount = word.text.match(/[ij?!:;]/g)?.length ?? 0;
  return Math.max(0, selectMarks(word.components, glyphHeight).length - expectedCount);
}

function mayBeArabic({ page, lexicon }: ReadingContext, word: LocatedWord, index: number): boolean {
  const markCount = countUnexplainedMarks(word, page.glyphHeight);
  if (markCount >= 2) return true;
  const isListMarker = index === 0 && /^(?:\(?\S{1,2}[.)]|Q\S{1,3})$/.test(word.text);
  if (isListMarker || word.confidence >= CONFIDENT) return false;
  return markCount > 0 || !isVocabularyWord(lexicon, correctWord(word, lexicon).text);
}

function readQuotation({ page }: ReadingContext, components: Component[]): Promise<OcrWord[][]> {
  const letters = removeVowelSigns(components, page.glyphHeight);
  return Promise.all([
    ...[DEFAULT_RENDERING, ...ALTERNATIVE_RENDERINGS].flatMap((rendering) =>
      (letters.length < components.length ? [letters, components] : [components]).map((selection) =>
        readComponents(page, selection, 'ar', rendering),
      ),
    ),
  ]);
}

/** Reads doubtful words of an English line as Arabic. `null` if they are English after all. */
async function rereadAsArabic(
  context: ReadingContext,
  words: LocatedWord[],
): Promise<ScannedWord[] | null> {
  const clusters = splitAtGaps(
    words.flatMap((word) => word.components),
    0,
  );
  const punctuation = /[?.,]$/.exec(words.at(-1)?.text ?? '')?.[0] ?? '';
  const readings = await readQuotation(
    context,
    (punctuation === '?' && clusters.length > 1 ? clusters.slice(0, -1) : clusters).flat(),
  );
  const arabicReadings = readings.filter((reading) =>
    reading.some((word) => /[ء-ي]/.test(word.text)),
  );
  const arabicConfidence = Math.max(0, ...arabicReadings.map(getMeanConfidence));
  const markCount = sumBy(words, (word) => countUnexplainedMarks(word, context.page.glyphHeight));
  if (arabicConfidence + 30 * markCount < Math.max(60, getMeanConfidence(words) + 15)) return null;
  const quotation = resolveQuotation(arabicReadings, context.lexicon);
  const lastWord = quotation.at(-1);
  if (!lastWord) return null;
  return [...quotation.slice(0, -1), { ...lastWord, text: lastWord.text + punctuation }];
}

function mayBeLatin({ lexicon }: ReadingContext, word: LocatedWord, index: number): boolean {
  const isListMarker = index === 0 && word.text.length <= 4;
  return (
    !isListMarker &&
    word.confidence < CONFIDENT &&
    !(word.text.length > 2 && isKnownWord(lexicon, word.text))
  );
}

/** Reads doubtful words of an Arabic line as English. `null` if they are Arabic after all. */
async function rereadAsLatin(
  { page, lexicon }: ReadingContext,
  words: LocatedWord[],
): Promise<ScannedWord[] | null> {
  // The Arabic model has no Latin letters, and reads them mostly as digits.
  if (!words.some((word) => /\d/.test(word.text))) return null;
  const reading = await readComponents(
    page,
    words.flatMap((word) => word.components),
    'en',
  );
  const latinWords = reading.map((word) => correctWord(word, lexicon));
  const isLatin = latinWords.some((word) => !word.isUncertain && /[a-z]{3}/i.test(word.text));
  return isLatin && getMeanConfidence(reading) > getMeanConfidence(words) ? latinWords : null;
}

/** Reads one segment of a line, including any words in the page's other language. */
export async function readSegment(
  context: ReadingContext,
  components: Component[],
): Promise<ScannedWord[]> {
  const [mayBeForeign, reread] =
    context.language === 'en' ? [mayBeArabic, rereadAsArabic] : [mayBeLatin, rereadAsLatin];
  const words = locateWords(
    await readBestWords(context, components),
    components,
    context.page.glyphHeight,
  );

  const spans: { isDoubtful: boolean; words: LocatedWord[] }[] = [];
  words.forEach((word, index) => {
    const isDoubtful = mayBeForeign(context, word, index);
    if (spans.at(-1)?.isDoubtful !== isDoubtful) spans.push({ isDoubtful, words: [] });
    spans.at(-1)?.words.push(word);
  });

  const scannedWords: ScannedWord[] = [];
  for (const span of spans) {
    const foreignWords = span.isDoubtful ? await reread(context, span.words) : null;
    scannedWords.push(
      ...(foreignWords ?? span.words.map((word) => correctWord(word, context.lexicon))),
    );
  }
  return scannedWords;
}
