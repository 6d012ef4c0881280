import {
  getBoundingBox,
  getCenterY,
  getHorizontalGap,
  getWidth,
  splitAtGaps,
  type Box,
} from '../image/box';
import { getArea } from '../image/components';
import { findMaxBy, getQuantile } from '../statistics';
import { createRun, type PageElements, type TextRun } from './textRuns';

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

/** Returns the lines of one region from top to bottom. */
export function findTextLines(
  { runs, rules }: PageElements,
  glyphHeight: number,
  isRightToLeft: boolean,
): TextLine[] {
  return groupIntoRows(runs, glyphHeight).map(({ centerY, runs: rowRuns }) => {
    const components = rowRuns.flatMap((run) => run.components);
    const blanks = rules
      .filter(
        (rule) => Math.abs(getCenterY(rule) - centerY - 0.3 * glyphHeight) < 0.7 * glyphHeight,
      )
      .map((rule) => ({ ...rule, components: [] }));
    const segments = [...splitAtGaps(components, 1.1 * glyphHeight).map(createRun), ...blanks].sort(
      (a, b) => (isRightToLeft ? b.right - a.right : a.left - b.left),
    );
    return { ...getBoundingBox(segments), centerY, segments };
  });
}
