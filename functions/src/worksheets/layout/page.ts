import {
  findComponents,
  measureText,
  selectLetterComponents,
  type TextMetrics,
} from '../image/components';
import { deskewInk } from '../image/deskew';
import { eraseTexture } from '../image/eraseTexture';
import { extractInk } from '../image/extractInk';
import { rotateHalfTurn, type GrayImage } from '../image/grayImage';
import { findPageElements, type PageElements } from './textRuns';

export interface Page extends PageElements, TextMetrics {
  ink: GrayImage;
  /** Counts down with each OCR job. Negative once the page has exceeded its limit. */
  remainingOcrJobCount: number;
}

const INITIAL_INK_THRESHOLD = 55;
// Relative to the ink of a letter. A blurred dotted line is much lighter than text.
const TEXT_INK_THRESHOLD = 0.3;
const FAINT_INK_THRESHOLD = 0.16;
const MIN_LETTER_COUNT = 10;
/** A full page of small print has about 5,000. The limit bounds the cost of a photo of texture. */
const MAX_COMPONENT_COUNT = 8000;

/** Several times the need of a dense mixed page. It bounds the OCR time of any photo. */
const MAX_OCR_JOB_COUNT = 1500;

function analyzeInk(ink: GrayImage, inkLevel: number): Page {
  const components = findComponents(ink, TEXT_INK_THRESHOLD * inkLevel)
    // The image has padding around the text, so what touches its border is the paper's edge.
    .filter(
      ({ left, top, right, bottom }) =>
        left > 0 && top > 0 && right < ink.width && bottom < ink.height,
    )
    .sort((a, b) => b.peakInk - a.peakInk)
    .slice(0, MAX_COMPONENT_COUNT);
  const metrics = measureText(selectLetterComponents(components));
  const faintComponents = findComponents(ink, FAINT_INK_THRESHOLD * inkLevel);
  return {
    ink,
    remainingOcrJobCount: MAX_OCR_JOB_COUNT,
    ...metrics,
    ...findPageElements(components, faintComponents, metrics),
  };
}

/** Locates the text in `photo`. The page may be upside down. `null` if there is no text. */
export async function findPage(photo: GrayImage): Promise<Page | null> {
  const ink = await extractInk(photo);
  await eraseTexture(ink);
  const letters = selectLetterComponents(findComponents(ink, INITIAL_INK_THRESHOLD));
  if (letters.length < MIN_LETTER_COUNT || letters.length > MAX_COMPONENT_COUNT) return null;
  return analyzeInk(await deskewInk(ink, letters), measureText(letters).inkLevel);
}

export function rotatePage(page: Page): Page {
  return analyzeInk(rotateHalfTurn(page.ink), page.inkLevel);
}
