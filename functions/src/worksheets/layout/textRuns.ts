import {
  chainBoxes,
  createNeighborSearch,
  getBoundingBox,
  getCenterY,
  getHeight,
  getHorizontalGap,
  getVerticalGap,
  getWidth,
  type Box,
} from '../image/box';
import { getArea, type Component, type TextMetrics } from '../image/components';
import { findMaxBy } from '../../core/arrays';

/** Adjacent words of one line, with their dots and diacritics. */
export interface TextRun extends Box {
  components: Component[];
}

export interface PageElements {
  runs: TextRun[];
  /** Solid or dotted horizontal lines. */
  rules: Box[];
}

// Lengths are in glyph heights.
const MIN_RULE_WIDTH = 1.7;
/** The dots of Arabic letters never line up for this long. */
const MIN_UNMISTAKABLE_RULE_WIDTH = 6;
const MAX_LETTER_HEIGHT = 3.2;
const MAX_LETTER_WIDTH = 12;
const MAX_MARK_DISTANCE = 0.8;
export const MAX_WORD_GAP = 1.1;

export function createRun(components: Component[]): TextRun {
  return { ...getBoundingBox(components), components };
}

function getDistance(first: Box, second: Box): number {
  return Math.max(0, getHorizontalGap(first, second)) + Math.max(0, getVerticalGap(first, second));
}

/** A dot, a dash or a line, which may slope slightly. */
function isStroke(component: Component, glyphHeight: number): boolean {
  const width = getWidth(component);
  const isThin = getArea(component) / width < 0.3 * glyphHeight;
  return isThin && getHeight(component) < Math.max(0.33 * glyphHeight, 0.06 * width);
}

/** A letter, or a group of joined letters. Some Arabic letters, such as ب, are low but wide. */
function isLetter(component: Component, { glyphHeight, inkLevel }: TextMetrics): boolean {
  const [width, height] = [getWidth(component) / glyphHeight, getHeight(component) / glyphHeight];
  if (height > MAX_LETTER_HEIGHT || width > MAX_LETTER_WIDTH) return false;
  const isDark = component.peakInk > 0.55 * inkLevel;
  return isDark && (height >= 0.5 || width >= 0.8) && !isStroke(component, glyphHeight);
}

function chainStrokes(strokes: Component[], glyphHeight: number, minWidth: number): TextRun[] {
  return chainBoxes(
    strokes,
    0.6 * glyphHeight,
    (previous, next) => getVerticalGap(previous, next) < 1,
  )
    .map(createRun)
    .filter((rule) => getWidth(rule) > minWidth * glyphHeight);
}

function findRules(components: Component[], { glyphHeight, inkLevel }: TextMetrics): TextRun[] {
  const strokes = components.filter((component) => isStroke(component, glyphHeight));
  const glyphs = components.filter(
    (component) =>
      component.peakInk > 0.55 * inkLevel && getHeight(component) < MAX_LETTER_HEIGHT * glyphHeight,
  );
  const findNearbyGlyphs = createNeighborSearch(glyphs, 0.5 * glyphHeight);
  const isNearGlyph = (stroke: Component): boolean =>
    findNearbyGlyphs(stroke).some(
      (glyph) =>
        glyph !== stroke &&
        getHorizontalGap(glyph, stroke) < 0 &&
        getVerticalGap(glyph, stroke) < 0.5 * glyphHeight,
    );
  const longRules = chainStrokes(strokes, glyphHeight, MIN_UNMISTAKABLE_RULE_WIDTH);
  // The first or last dot of a long rule may belong to a colon or a letter.
  const innerStrokes = new Set(longRules.flatMap((rule) => rule.components.slice(1, -1)));
  const ruleStrokes = strokes.filter(
    (stroke) => innerStrokes.has(stroke) || getWidth(stroke) > glyphHeight || !isNearGlyph(stroke),
  );
  return chainStrokes(ruleStrokes, glyphHeight, MIN_RULE_WIDTH);
}

/** Sorts the components of a deskewed page into text and rules, and discards frames and noise. */
export function findPageElements(
  components: Component[],
  faintComponents: Component[],
  metrics: TextMetrics,
): PageElements {
  const { glyphHeight, inkLevel } = metrics;
  const letters = components.filter((component) => isLetter(component, metrics));
  const faintStrokes = faintComponents.filter(
    (component) => getWidth(component) > glyphHeight && isStroke(component, glyphHeight),
  );
  const rules = findRules([...components, ...faintStrokes], metrics);
  const chains = chainBoxes(
    letters,
    MAX_WORD_GAP * glyphHeight,
    (previous, next) =>
      Math.abs(getCenterY(previous) - getCenterY(next)) < 0.8 * glyphHeight &&
      getVerticalGap(previous, next) < -0.25 * glyphHeight,
  );

  const chainByLetter = new Map(chains.flatMap((chain) => chain.map((item) => [item, chain])));
  const findNearbyLetters = createNeighborSearch(letters, MAX_MARK_DISTANCE * glyphHeight);
  const findNearbyRules = createNeighborSearch(rules, glyphHeight);
  const isInRule = (mark: Component): boolean =>
    findNearbyRules(mark).some(
      (rule) =>
        getHorizontalGap(rule, mark) < 0 && rule.top <= mark.top && mark.bottom <= rule.bottom,
    );
  for (const mark of components) {
    const isMark =
      mark.peakInk > 0.36 * inkLevel &&
      Math.max(getHeight(mark), getWidth(mark)) < MIN_RULE_WIDTH * glyphHeight;
    if (!isMark || chainByLetter.has(mark) || isInRule(mark)) continue;
    const letter = findMaxBy(findNearbyLetters(mark), (candidate) => -getDistance(candidate, mark));
    if (letter && getDistance(letter, mark) < MAX_MARK_DISTANCE * glyphHeight) {
      chainByLetter.get(letter)?.push(mark);
    }
  }
  return { runs: chains.map(createRun), rules };
}
