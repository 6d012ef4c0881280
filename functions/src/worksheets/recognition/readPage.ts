import { getBoundingBox, getHeight, getHorizontalGap, getWidth, type Box } from '../image/box';
import { splitIntoRegions } from '../layout/columns';
import { findTextLines, type TextLine } from '../layout/textLines';
import { findMaxBy, listSteps } from '../../core/arrays';
import { joinWords, type ScannedWord } from '../text/correctWord';
import { parseListMarker } from '../text/listMarkers';
import type { ReadingContext } from './orientPage';
import { readArabicSegment } from './readArabicSegment';
import { readEnglishSegment } from './readEnglishSegment';

/** A recognized line. Distances are in glyph heights. */
export interface ScannedLine {
  /** The words between wide gaps, in reading order. */
  segments: ScannedWord[][];
  /** From the column's margin to the start of the line. */
  indent: number;
  /** From the end of the line to the end of the column's longest line. */
  remainingWidth: number;
  /** From the center of the line above. Infinite at the top of a column. */
  distanceAbove: number;
}

type RecognizedSegment = Box & { words: ScannedWord[] };
type RecognizedLine = TextLine & { words: ScannedWord[][] };

function isBracket(box: Box | undefined, glyphHeight: number): boolean {
  return (
    box !== undefined && getWidth(box) < 0.6 * glyphHeight && getHeight(box) > 0.8 * glyphHeight
  );
}

/** OCR cannot read a bracket by itself, so the empty pair after a statement is found by shape. */
function endsWithEmptyBrackets({ segments }: TextLine, glyphHeight: number): boolean {
  const [previous, last] = [segments.at(-2), segments.at(-1)];
  if (!previous || !last || !isBracket(last, glyphHeight)) return false;
  const opening = findMaxBy(previous.components, (component) => -getHorizontalGap(component, last));
  return isBracket(opening, glyphHeight) && getHorizontalGap(previous, last) < 6 * glyphHeight;
}

async function readSegments(context: ReadingContext, line: TextLine): Promise<RecognizedSegment[]> {
  const { glyphHeight } = context.page;
  const readSegment = context.language === 'ar' ? readArabicSegment : readEnglishSegment;
  const segments: RecognizedSegment[] = [];
  for (const segment of line.segments.filter((candidate) => !isBracket(candidate, glyphHeight))) {
    const isBlank = segment.components.length === 0;
    const words = isBlank
      ? [{ text: '___', isUncertain: false }]
      : await readSegment(context, segment);
    segments.push({ ...segment, words });
  }
  if (endsWithEmptyBrackets(line, glyphHeight)) {
    segments.push({
      ...getBoundingBox(line.segments.slice(-2)),
      words: [{ text: '( )', isUncertain: false }],
    });
  }
  return segments;
}

/** Whether a line starts with a mark on the paper's edge: outside all text, or before its number. */
function startsWithNoiseMark(
  [first, second]: RecognizedSegment[],
  textBounds: Box,
  { page, language }: ReadingContext,
): boolean {
  if (!first || !second || getHorizontalGap(first, second) < 2.5 * page.glyphHeight) return false;
  if (getHorizontalGap(first, textBounds) > 4 * page.glyphHeight) return true;
  const isSymbol = /^(?:.?|[^\p{L}\p{N}]{2})$/u.test(joinWords(first.words));
  return isSymbol && parseListMarker(joinWords(second.words), language) !== null;
}

async function readLines(context: ReadingContext, lines: TextLine[]): Promise<RecognizedLine[]> {
  // Reading the lines concurrently keeps the English and the Arabic worker busy at once.
  const readings = await Promise.all(
    lines.map(async (line) => ({ line, segments: await readSegments(context, line) })),
  );
  const textBounds = getBoundingBox(
    readings.flatMap(({ segments }) => segments).filter(({ words }) => words.some(isLegibleWord)),
  );
  return readings
    .map(({ line, segments }) => {
      const textSegments = startsWithNoiseMark(segments, textBounds, context)
        ? segments.slice(1)
        : segments;
      const words = textSegments.map((segment) => segment.words).filter(({ length }) => length > 0);
      return { ...line, ...getBoundingBox(textSegments), words };
    })
    .filter((line) => !isNoise(line.words.flat()));
}

/** Fits the margin, which perspective may slant, as the line that the most legible `lines` start on. */
function measureIndents(
  lines: RecognizedLine[],
  glyphHeight: number,
  isRightToLeft: boolean,
): number[] {
  const legibleLines = lines.filter((line) => line.words.flat().some(isLegibleWord));
  const candidates = listSteps(0, 0.08, 0.004).map((slope) => {
    const getOffset = (line: TextLine): number =>
      (isRightToLeft ? -line.right : line.left) - slope * line.centerY;
    const margin = Math.min(...legibleLines.map(getOffset));
    return lines.map((line) => (getOffset(line) - margin) / glyphHeight);
  });
  return (
    findMaxBy(
      candidates,
      (indents) => indents.filter((indent) => Math.abs(indent) < 0.25).length,
    ) ?? []
  );
}

function isLegibleWord({ text, isUncertain }: ScannedWord): boolean {
  return !isUncertain && /\p{L}{3}/u.test(text);
}

/** A speck or a stray diacritic reads as one short, doubtful word. */
function isNoise([word, ...otherWords]: ScannedWord[]): boolean {
  if (!word) return true;
  if (/^\p{L}[).]/u.test(word.text)) return false;
  return otherWords.length === 0 && word.text.length <= (word.isUncertain ? 2 : 1);
}

/** Omits the lines that start outside the margin, which are marks on the desk or the paper's edge. */
function toScannedLines(
  allLines: RecognizedLine[],
  glyphHeight: number,
  isRightToLeft: boolean,
): ScannedLine[] {
  const indents = measureIndents(allLines, glyphHeight, isRightToLeft);
  const lines = allLines
    .map((line, index) => ({ ...line, indent: indents[index] ?? 0 }))
    .filter((line) => line.indent > -3);
  const bounds = getBoundingBox(lines);
  return lines.map((line, index) => ({
    segments: line.words,
    indent: line.indent,
    remainingWidth:
      (isRightToLeft ? line.left - bounds.left : bounds.right - line.right) / glyphHeight,
    distanceAbove: (line.centerY - (lines[index - 1]?.centerY ?? -Infinity)) / glyphHeight,
  }));
}

/** Reads every line of the page in reading order. Returns none if the page exceeds its job limit. */
export async function readPage(context: ReadingContext): Promise<ScannedLine[]> {
  const { glyphHeight } = context.page;
  const isRightToLeft = context.language === 'ar';
  const scannedLines: ScannedLine[] = [];

  for (const region of splitIntoRegions(context.page, glyphHeight, isRightToLeft)) {
    const lines = await readLines(context, findTextLines(region, glyphHeight, isRightToLeft));
    scannedLines.push(...toScannedLines(lines, glyphHeight, isRightToLeft));
  }
  return context.page.remainingOcrJobCount < 0 ? [] : scannedLines;
}
