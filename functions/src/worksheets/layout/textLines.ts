import {
  getBoundingBox,
  getCenterY,
  getHorizontalGap,
  getVerticalGap,
  getWidth,
  splitAtGaps,
  type Box,
} from '../image/box';
import { getArea } from '../image/components';
import { findMaxBy, getQuantile } from '../../core/arrays';
import { createRun, MAX_WORD_GAP, type PageElements, type TextRun } from './textRuns';

export interface TextLine extends Box {
  centerY: number;
  /** The parts between wide gaps, in reading order. A blank is a segment with no components. */
  segments: TextRun[];
}

interface Row {
  centerY: number;
  runs: TextRun[];
}

function groupIntoRows(runs: TextRun[], glyphHeight: number): Row[] {
  const rows: Row[] = [];
  for (const run of [...runs].sort((a, b) => getWidth(b) - getWidth(a))) {
    const centerY = getQuantile(run.components, 0.5, getCenterY, getArea);
    const row = findMaxBy(rows, (candidate) => -Math.abs(candidate.centerY - centerY));
    // Large diacritics form runs of their own, above or below the words that they belong to.
    const isDiacritic =
      getWidth(run) < 2.5 * glyphHeight &&
      row?.runs.some((other) => getHorizontalGap(other, run) < 0);
    const maxDistance = (isDiacritic ? 1.4 : 0.8) * glyphHeight;
    if (row && Math.abs(row.centerY - centerY) < maxDistance) row.runs.push(run);
    else rows.push({ centerY, runs: [run] });
  }
  return rows.sort((a, b) => a.centerY - b.centerY);
}

/** A rule on the row's baseline with no text above it, which would make it an underline. */
function isBlankInRow(rule: Box, row: Row, glyphHeight: number): boolean {
  const baselineY = row.centerY + 0.3 * glyphHeight;
  return (
    Math.abs(getCenterY(rule) - baselineY) < 0.7 * glyphHeight &&
    row.runs.every((run) => getHorizontalGap(run, rule) > -glyphHeight)
  );
}

/** Whether a line starts with a sliver of the paper's edge: thin, or with no text above or below it. */
function startsWithEdgeFragment(
  [first, second]: TextRun[],
  runs: TextRun[],
  glyphHeight: number,
): boolean {
  if (!first || !second || getHorizontalGap(first, second) < 2.5 * glyphHeight) return false;
  if (getWidth(first) < 0.6 * glyphHeight) return getWidth(second) > 0.6 * glyphHeight;
  const isIsolated = runs.every(
    (run) => getVerticalGap(run, first) < 0 || getHorizontalGap(run, first) > glyphHeight,
  );
  return isIsolated && getWidth(first) < 1.5 * glyphHeight;
}

/** Returns the lines of one region from top to bottom. */
export function findTextLines(
  { runs, rules }: PageElements,
  glyphHeight: number,
  isRightToLeft: boolean,
): TextLine[] {
  return groupIntoRows(runs, glyphHeight).map((row) => {
    const components = row.runs.flatMap((run) => run.components);
    const segments = [
      ...splitAtGaps(components, MAX_WORD_GAP * glyphHeight).map(createRun),
      ...rules
        .filter((rule) => isBlankInRow(rule, row, glyphHeight))
        .map((rule) => ({ ...rule, components: [] })),
    ].sort((a, b) => (isRightToLeft ? b.right - a.right : a.left - b.left));
    if (startsWithEdgeFragment(segments, runs, glyphHeight)) segments.shift();
    return { ...getBoundingBox(segments), centerY: row.centerY, segments };
  });
}
