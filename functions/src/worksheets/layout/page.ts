import {
  findComponents,
  measureText,
  selectLetterComponents,
  type TextMetrics,
} from '../image/components';
import { deskewInk } from '../image/deskew';
import { extractInk } from '../image/extractInk';
import { rotateHalfTurn, type GrayImage } from '../image/grayImage';
import { findPageElements, type PageElements } from './textRuns';

export interface Page extends PageElements, TextMetrics {
  ink: GrayImage;
}

const INITIAL_INK_THRESHOLD = 55;
const RELATIVE_INK_THRESHOLD = 0.3;
const MIN_LETTER_COUNT = 10;
/** A full page of small print has about 5,000. The limit bounds the cost of a photo of texture. */
const MAX_COMPONENT_COUNT = 8000;

function analyzeInk(ink: GrayImage, inkLevel: number): Page {
  const components = findComponents(ink, RELATIVE_INK_THRESHOLD * inkLevel)
    .sort((a, b) => b.peakInk - a.peakInk)
    .slice(0, MAX_COMPONENT_COUNT);
  const metrics = measureText(selectLetterComponents(components));
  return { ink, ...metrics, ...findPageElements(components, metrics) };
}

/** Locates the text in `photo`. The page may be upside down. `null` if there is no text. */
export async function findPage(photo: GrayImage): Promise<Page | null> {
  const ink = await extractInk(photo);
  const letters = selectLetterComponents(findComponents(ink, INITIAL_INK_THRESHOLD));
  if (letters.length < MIN_LETTER_COUNT || letters.length > MAX_COMPONENT_COUNT) return null;
  return analyzeInk(await deskewInk(ink, letters), measureText(letters).inkLevel);
}

export function rotatePage(page: Page): Page {
  return analyzeInk(rotateHalfTurn(page.ink), page.inkLevel);
}
