import {
  chainBoxes,
  getBoundingBox,
  getCenterY,
  getHeight,
  getHorizontalGap,
  getVerticalGap,
  getWidth,
  type Box,
} from '../image/box';
import { getArea, type Component, type TextMetrics } from '../image/components';
import { findMaxBy, sumBy } from '../statistics';

/** Adjacent words of one line, with their dots and diacritics. */
export interface TextRun extends Box {
  components: Component[];
}

export interface PageElements {
  runs: TextRun[];
  /** Solid or dotted horizontal lines, other than underlines. */
  rules: Box[];
}

export function createRun(components: Component[]): TextRun {
  return { ...getBoundingBox(components), components };
}

function getDistance(first: Box, second: Box): number {
  return Math.max(0, getHorizontalGap(first, second)) + Math.max(0, getVerticalGap(first, second));
}

function isHorizontalStroke(component: Component, glyphHeight: number): boolean {
  const width = getWidth(component);
  const isThin = getArea(component) / width < 0.3 * glyphHeight;
  return isThin && getHeight(component) < 0.3 * glyphHeight + 0.03 * width;
}

/** Chains strokes and dots into rules. A stroke above or below other ink is part of the text. */
function findRules(strokes: Component[], glyphs: Component[], glyphHeight: number): TextRun[] {
  const freeStrokes = strokes.filter((stroke) => {
    const coveredWidth = sumBy(glyphs, (glyph) =>
      glyph !== stroke && getVerticalGap(glyph, stroke) < 0.5 * glyphHeight
        ? Math.max(0, -getHorizontalGap(glyph, stroke))
        : 0,
    );
    return coveredWidth < 0.4 * getWidth(stroke);
  });
  return chainBoxes(
    freeStrokes,
    (previous, next) =>
      getHorizontalGap(previous, next) < 0.6 * glyphHeight && getVerticalGap(previous, next) < 1,
  )
    .map(createRun)
    .filter((rule) => getWidth(rule) > 1.7 * glyphHeight);
}

/** Sorts the components of a deskewed page into text and rules, and discards frames and noise. */
export function findPageElements(components: Component[], metrics: TextMetrics): PageElements {
  const { glyphHeight, inkLevel } = metrics;
  const strokes = components.filter((component) => isHorizontalStroke(component, glyphHeight));
  const glyphs = components.filter(
    (component) =>
      component.peakInk > 0.55 * inkLevel &&
      getHeight(component) < 3.2 * glyphHeight &&
      getWidth(component) < 12 * glyphHeight,
  );
  const letters = glyphs.filter(
    (glyph) => getHeight(glyph) >= 0.5 * glyphHeight && !isHorizontalStroke(glyph, glyphHeight),
  );
  const rules = findRules(strokes, glyphs, glyphHeight);
  const chains = chainBoxes(
    letters,
    (previous, next) =>
      getHorizontalGap(previous, next) < 1.1 * glyphHeight &&
      Math.abs(getCenterY(previous) - getCenterY(next)) < 0.8 * glyphHeight &&
      getVerticalGap(previous, next) < -0.25 * glyphHeight,
  );

  const chainByLetter = new Map(chains.flatMap((chain) => chain.map((item) => [item, chain])));
  const ruleComponents = new Set(rules.flatMap((rule) => rule.components));
  for (const mark of components) {
    const isMark = getHeight(mark) < 1.5 * glyphHeight && getWidth(mark) < 1.7 * glyphHeight;
    if (!isMark || chainByLetter.has(mark) || ruleComponents.has(mark)) continue;
    const letter = findMaxBy(letters, (candidate) => -getDistance(candidate, mark));
    if (letter && getDistance(letter, mark) < 0.8 * glyphHeight) {
      chainByLetter.get(letter)?.push(mark);
    }
  }
  return { runs: chains.map(createRun), rules };
}
