import { getHorizontalGap, getWidth, splitAtGaps } from '../image/box';
import type { Component } from '../image/components';
import type { Page } from '../layout/page';
import { createRun, type TextRun } from '../layout/textRuns';
import { findMaxBy, groupConsecutive, sumBy } from '../../core/arrays';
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

/** The ink between two spaces, with its English reading. */
interface Cluster extends TextRun {
  words: OcrWord[];
}

const CONFIDENT = 85;
const MIN_ARABIC_CONFIDENCE = 50;
const LIST_MARKER = /^(?:\(?[\w©¢€]{1,2}[.)]|Q\S{1,3})$/;
/** How many points of confidence one dot or vowel sign adds to the Arabic reading. */
const MARK_WEIGHT = 40;
const KNOWN_WORD_WEIGHT = 40;
const BULLET_READING = /^[oO0©®«»•*°[\]J]{1,2}$/;
const ALIF_READING = /^[|lI!]$/;

function splitIntoClusters(components: Component[], glyphHeight: number): TextRun[] {
  // A vowel sign can overhang a space, so only the letters determine the gaps.
  const marks = selectMarks(components, glyphHeight);
  const letters = components.filter((component) => !marks.includes(component));
  const clusters = splitAtGaps(letters, 0.2 * glyphHeight).map(createRun);
  for (const mark of marks) {
    findMaxBy(clusters, (cluster) => -getHorizontalGap(cluster, mark))?.components.push(mark);
  }
  return clusters;
}

/** The dots and vowel signs that the English reading does not account for. */
function countUnexplainedMarks({ components, words }: Cluster, glyphHeight: number): number {
  const expectedCount = sumBy(words, (word) => word.text.match(/[ij?!:;]/g)?.length ?? 0);
  return Math.max(0, selectMarks(components, glyphHeight).length - expectedCount);
}

/** The English model confidently reads a single Arabic letter as some letter, digit or symbol. */
function isIsolatedSymbol({ text, confidence }: OcrWord, markCount: number): boolean {
  if (text.length !== 1) return false;
  const isCommonAlone = /[aA-HJ-Z\d/()?:.,&=+–—-]/.test(text);
  return markCount > 0 || !isCommonAlone || confidence === 0;
}

function isEnglish({ page, lexicon }: ReadingContext, cluster: Cluster): boolean {
  const markCount = countUnexplainedMarks(cluster, page.glyphHeight);
  const isEnglishWord = (word: OcrWord): boolean => {
    if (isIsolatedSymbol(word, markCount)) return false;
    const isKnown =
      LIST_MARKER.test(word.text) || isVocabularyWord(lexicon, correctWord(word, lexicon).text);
    if (word.confidence < CONFIDENT) return isKnown && markCount === 0;
    // Vowel signs from the line below can end up attached to an English word.
    return markCount <= (isKnown && word.text.length > 3 ? 3 : 1);
  };
  return cluster.words.length > 0 && cluster.words.every(isEnglishWord);
}

/** In "the letter 3", the single character is a misread Arabic letter. */
function markNamedLettersUncertain(words: OcrWord[]): OcrWord[] {
  return words.map((word, index) =>
    word.text.length === 1 && words[index - 1]?.text === 'letter'
      ? { ...word, confidence: 0 }
      : word,
  );
}

/** Tesseract's word boxes are unreliable beside Arabic, so a doubtful cluster is read by itself. */
async function readCluster(
  context: ReadingContext,
  run: TextRun,
  lineWords: OcrWord[],
): Promise<Cluster> {
  const words = lineWords.filter((word) => word.left < run.right - 2 && word.right > run.left + 2);
  const spansOtherCluster = (word: OcrWord): boolean =>
    word.confidence < CONFIDENT &&
    word.right - word.left > getWidth(run) + 0.7 * context.page.glyphHeight;
  if (isEnglish(context, { ...run, words }) && !words.some(spansOtherCluster))
    return { ...run, words };
  const ownWords = await readComponents(context.page, run.components, 'en');
  // A single character counts only if the reading of the whole line agrees.
  const isConfirmed = ({ text }: OcrWord): boolean =>
    text.length > 1 || words.some((word) => word.confidence > 0 && word.text.includes(text));
  return {
    ...run,
    words: ownWords.map((word) => (isConfirmed(word) ? word : { ...word, confidence: 0 })),
  };
}

/** Reads with and without the vowel signs, unless the first two readings confidently agree. */
async function readQuotation(page: Page, components: Component[]): Promise<OcrWord[][]> {
  const letters = removeVowelSigns(components, page.glyphHeight);
  const readings: OcrWord[][] = [];
  for (const selection of letters.length < components.length
    ? [letters, components]
    : [components]) {
    for (const rendering of [DEFAULT_RENDERING, ...ALTERNATIVE_RENDERINGS]) {
      readings.push(await readComponents(page, selection, 'ar', rendering));
      const texts = new Set(readings.map((words) => words.map((word) => word.text).join(' ')));
      const isConfident = readings.every((words) => getMeanConfidence(words) >= CONFIDENT);
      if (readings.length === 2 && texts.size === 1 && isConfident) return readings;
    }
  }
  return readings;
}

/** `null` if `clusters` are more likely misread English than Arabic. */
async function readAsArabic(
  { page, lexicon }: ReadingContext,
  clusters: Cluster[],
): Promise<ScannedWord[] | null> {
  const words = clusters.flatMap((cluster) => cluster.words);
  if (
    clusters.length === 1 &&
    clusters[0]?.components.length === 1 &&
    ALIF_READING.test(words[0]?.text ?? '')
  )
    return null;
  const glyphs = splitAtGaps(
    clusters.flatMap((cluster) => cluster.components),
    0,
  );
  const hasQuestionMark = glyphs.length > 1 && words.at(-1)?.text.endsWith('?');
  const components = (hasQuestionMark ? glyphs.slice(0, -1) : glyphs).flat();

  const markCount = sumBy(clusters, (cluster) => countUnexplainedMarks(cluster, page.glyphHeight));

  const allReadings = await readQuotation(page, components);
  const readings = allReadings.map((reading) =>
    reading.filter((word) => /^\D*[ء-ي]\D*$/.test(word.text)),
  );
  const englishConfidence = getMeanConfidence(
    words.filter((word) => !isIsolatedSymbol(word, markCount)),
  );
  const hasKnownWord = readings
    .flat()
    .some(({ text }) => text.length > 3 && isKnownWord(lexicon, text));
  const arabicConfidence =
    Math.max(...readings.map(getMeanConfidence)) + (hasKnownWord ? KNOWN_WORD_WEIGHT : 0);
  if (
    arabicConfidence + MARK_WEIGHT * markCount <
    Math.max(MIN_ARABIC_CONFIDENCE, englishConfidence + 10)
  )
    return null;

  const quotation = resolveQuotation(
    readings.filter((reading) => reading.length > 0),
    lexicon,
  );
  const lastWord = quotation.at(-1);
  if (lastWord && hasQuestionMark) lastWord.text += '?';
  return lastWord ? quotation : null;
}

/** Reads one segment of an English line, including any Arabic words in it. */
export async function readEnglishSegment(
  context: ReadingContext,
  segment: TextRun,
): Promise<ScannedWord[]> {
  const correctWords = (words: OcrWord[]): ScannedWord[] =>
    words.map((word) => correctWord(word, context.lexicon));
  const lineWords = markNamedLettersUncertain(await readBestWords(context, segment.components));
  const runs = splitIntoClusters(segment.components, context.page.glyphHeight);
  const clusters = await Promise.all(runs.map((run) => readCluster(context, run, lineWords)));

  const startsWithBullet = clusters.length > 1 && BULLET_READING.test(lineWords[0]?.text ?? '');
  const spans = groupConsecutive(
    clusters,
    (cluster, index) => (index === 0 && startsWithBullet) || isEnglish(context, cluster),
  );

  const words: ScannedWord[] = [];
  let englishComponents: Component[] = [];
  for (const { key: isEnglishSpan, items } of spans) {
    const arabicWords = isEnglishSpan ? null : await readAsArabic(context, items);
    if (arabicWords) {
      words.push(...correctWords(await readBestWords(context, englishComponents)), ...arabicWords);
      englishComponents = [];
    } else {
      englishComponents.push(...items.flatMap((cluster) => cluster.components));
    }
  }
  if (words.length === 0) return correctWords(lineWords);
  return [...words, ...correctWords(await readBestWords(context, englishComponents))];
}
