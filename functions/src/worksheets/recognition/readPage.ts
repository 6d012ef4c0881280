import { getBoundingBox, getHeight, getWidth } from '../image/box';
import { splitIntoRegions } from '../layout/columns';
import { findTextLines, type TextLine } from '../layout/textLines';
import type { TextRun } from '../layout/textRuns';
import { findMaxBy, listSteps } from '../statistics';
import type { ScannedWord } from '../text/correctWord';
import type { ReadingContext } from './orientPage';
import { readSegment } from './readSegment';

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

export const BLANK_TEXT = '___';
export const EMPTY_BRACKETS_TEXT = '( )';

/** About four times the segments of a dense page. It bounds the OCR time of any photo. */
const MAX_SEGMENT_COUNT = 400;

function isBracket(segment: TextRun | undefined, glyphHeight: number): boolean {
  return (
    segment !== undefined &&
    getWidth(segment) < 0.6 * glyphHeight &&
    getHeight(segment) > 0.8 * glyphHeight
  );
}

async function readLine(context: ReadingContext, line: TextLine): Promise<ScannedWord[][]> {
  const { glyphHeight } = context.page;
  // OCR cannot read a bracket by itself, so the pair that ends a true/false statement goes by shape.
  const endsWithBrackets = line.segments.length > 1 && isBracket(line.segments.at(-1), glyphHeight);
  const segments: ScannedWord[][] = [];
  for (const segment of line.segments) {
    if (segment.components.length === 0) segments.push([{ text: BLANK_TEXT, isUncertain: false }]);
    else if (!(endsWithBrackets && isBracket(segment, glyphHeight))) {
      segments.push(await readSegment(context, segment.components));
    }
  }
  if (endsWithBrackets) segments.push([{ text: EMPTY_BRACKETS_TEXT, isUncertain: false }]);
  return segments.filter((words) => words.length > 0);
}

/** Fits the margin, which perspective may slant, as the line that the most `lines` start on. */
function measureIndents(lines: TextLine[], starts: number[], glyphHeight: number): number[] {
  const candidates = listSteps(0, 0.08, 0.004).map((slope) => {
    const offsets = lines.map((line, index) => (starts[index] ?? 0) - slope * line.centerY);
    const margin = Math.min(...offsets);
    return offsets.map((offset) => (offset - margin) / glyphHeight);
  });
  return findMaxBy(candidates, (indents) => indents.filter((indent) => indent < 0.25).length) ?? [];
}

function isNoise(segments: ScannedWord[][]): boolean {
  return segments
    .flat()
    .every(
      ({ text, isUncertain }) =>
        !/\p{L}{3}/u.test(text) && (isUncertain || !/[\p{L}\p{N}]/u.test(text)),
    );
}

/** Reads every line of the page in reading order. */
export async function readPage(context: ReadingContext): Promise<ScannedLine[]> {
  const { glyphHeight } = context.page;
  const isRightToLeft = context.language === 'ar';
  const scannedLines: ScannedLine[] = [];
  let segmentCount = 0;
  for (const region of splitIntoRegions(context.page, glyphHeight, isRightToLeft)) {
    const lines: (TextLine & { words: ScannedWord[][] })[] = [];
    for (const line of findTextLines(region, glyphHeight, isRightToLeft)) {
      segmentCount += line.segments.length;
      if (segmentCount > MAX_SEGMENT_COUNT) break;
      const words = await readLine(context, line);
      if (words.flat().length > 1 || words[0]?.[0]?.text === EMPTY_BRACKETS_TEXT || !isNoise(words))
        lines.push({ ...line, words });
    }
    const bounds = getBoundingBox(lines);
    const starts = lines.map((line) => (isRightToLeft ? -line.right : line.left));
    const indents = measureIndents(lines, starts, glyphHeight);
    lines.forEach((line, index) =>
      scannedLines.push({
        segments: line.words,
        indent: indents[index] ?? 0,
        remainingWidth:
          (isRightToLeft ? line.left - bounds.left : bounds.right - line.right) / glyphHeight,
        distanceAbove: (line.centerY - (lines[index - 1]?.centerY ?? -Infinity)) / glyphHeight,
      }),
    );
  }
  return scannedLines;
}
