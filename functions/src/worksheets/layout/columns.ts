import { getBoundingBox, getCenterX, getCenterY, getWidth, type Box } from '../image/box';
import { findMaxBy, listSteps, sumBy } from '../../core/arrays';
import type { PageElements } from './textRuns';

/** The line `x = offset + slope * y`. Perspective leaves it slanted after deskewing. */
interface Divider {
  offset: number;
  slope: number;
}

interface Gutter extends Divider {
  top: number;
  bottom: number;
  score: number;
}

const MIN_LONG_RUN_COUNT = 2;

function getDividerX({ offset, slope }: Divider, box: Box): number {
  return offset + slope * getCenterY(box);
}

function isLeftOf(divider: Divider, box: Box): boolean {
  return getCenterX(box) < getDividerX(divider, box);
}

/** Splits `sortedBoxes` at each box that crosses `divider` and at each tall empty space. */
function findUncrossedBands(sortedBoxes: Box[], divider: Divider, glyphHeight: number): Box[][] {
  const bands: Box[][] = [[]];
  let bottom = 0;
  for (const box of sortedBoxes) {
    const x = getDividerX(divider, box);
    const crossesDivider = box.left - glyphHeight / 2 < x && x < box.right + glyphHeight / 2;
    if (crossesDivider || box.top - bottom > 7 * glyphHeight) bands.push([]);
    if (!crossesDivider) bands.at(-1)?.push(box);
    bottom = Math.max(bottom, box.bottom);
  }
  return bands;
}

/** Both sides of a gutter hold sentences, unlike a grid of options or a column of answer boxes. */
function findGutter({ runs, rules }: PageElements, glyphHeight: number): Gutter | undefined {
  const textBounds = getBoundingBox(runs.filter((run) => getWidth(run) > 4 * glyphHeight));
  const textWidth = getWidth(textBounds);
  const longRuns = new Set<Box>(runs.filter((run) => getWidth(run) > 0.24 * textWidth));
  const sortedBoxes = [...runs, ...rules].sort((a, b) => a.top - b.top);

  const gutters: Gutter[] = [];
  for (const slope of listSteps(0, 0.1, 0.01)) {
    for (const x of listSteps(getCenterX(textBounds), 0.2 * textWidth, glyphHeight / 3)) {
      const divider = { slope, offset: x - slope * getCenterY(textBounds) };
      for (const band of findUncrossedBands(sortedBoxes, divider, glyphHeight)) {
        const sentences = band.filter((box) => longRuns.has(box));
        const leftCount = sentences.filter((box) => isLeftOf(divider, box)).length;
        if (Math.min(leftCount, sentences.length - leftCount) < MIN_LONG_RUN_COUNT) continue;
        const { top, bottom } = getBoundingBox(band);
        gutters.push({ ...divider, top, bottom, score: sumBy(band, getWidth) });
      }
    }
  }
  return findMaxBy(gutters, (gutter) => gutter.score);
}

/** Returns the whole page, or its header, two columns and footer, in reading order. */
export function splitIntoRegions(
  page: PageElements,
  glyphHeight: number,
  isRightToLeft: boolean,
): PageElements[] {
  const gutter = findGutter(page, glyphHeight);
  if (!gutter) return [page];
  const getRegionIndex = (box: Box): number => {
    if (getCenterY(box) < gutter.top) return 0;
    if (getCenterY(box) > gutter.bottom) return 3;
    return isLeftOf(gutter, box) === isRightToLeft ? 2 : 1;
  };
  return [0, 1, 2, 3].map((index) => ({
    runs: page.runs.filter((run) => getRegionIndex(run) === index),
    rules: page.rules.filter((rule) => getRegionIndex(rule) === index),
  }));
}
