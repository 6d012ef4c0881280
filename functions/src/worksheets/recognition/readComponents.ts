import type { Language } from '../../../../domain/language';
import { getBoundingBox, getHeight, getWidth } from '../image/box';
import type { Component } from '../image/components';
import { createImage, scaleImage, type GrayImage } from '../image/grayImage';
import type { Page } from '../layout/page';
import { sumBy } from '../../core/arrays';
import { removeArabicMarks } from '../../quran/plainSpelling';
import { recognizeWords, type OcrWord } from './ocrEngine';

/** One way to present text to OCR. Different renderings of the same text fail differently. */
export interface Rendering {
  horizontalScale: number;
  /** The relative ink that is drawn as white. A higher value thins the strokes. */
  whiteLevel: number;
  isRawLine: boolean;
}

export const DEFAULT_RENDERING: Rendering = {
  horizontalScale: 1,
  whiteLevel: 0.15,
  isRawLine: false,
};

export const ALTERNATIVE_RENDERINGS: Rendering[] = [
  { horizontalScale: 1.3, whiteLevel: 0.35, isRawLine: false },
  { horizontalScale: 1.2, whiteLevel: 0.25, isRawLine: true },
];

const PADDING = 8;

/** Draws only `components`, black on white, so that rules and adjacent lines do not reach OCR. */
function drawComponents(
  { ink, inkLevel }: Page,
  components: Component[],
  whiteLevel: number,
): GrayImage {
  const box = getBoundingBox(components);
  const image = createImage(getWidth(box) + 2 * PADDING, getHeight(box) + 2 * PADDING);
  image.pixels.fill(255);
  for (const { pixelIndexes } of components) {
    for (const index of pixelIndexes) {
      const x = (index % ink.width) - box.left + PADDING;
      const y = Math.floor(index / ink.width) - box.top + PADDING;
      // The neighbors of each pixel include the anti-aliased edge that the threshold excluded.
      for (let offsetY = -1; offsetY <= 1; offsetY++) {
        for (let offsetX = -1; offsetX <= 1; offsetX++) {
          const relativeInk = (ink.pixels[index + offsetY * ink.width + offsetX] ?? 0) / inkLevel;
          const darkness = Math.min(1, Math.max(0, (relativeInk - whiteLevel) / (1 - whiteLevel)));
          image.pixels[(y + offsetY) * image.width + x + offsetX] = 255 * (1 - darkness);
        }
      }
    }
  }
  return image;
}

/** Reads `components` as one line. The words are unvowelled and in page coordinates. */
export async function readComponents(
  page: Page,
  components: Component[],
  language: Language,
  { horizontalScale, whiteLevel, isRawLine }: Rendering = DEFAULT_RENDERING,
): Promise<OcrWord[]> {
  if (components.length === 0) return [];
  page.remainingOcrJobCount--;
  if (page.remainingOcrJobCount < 0) return [];
  const image = await scaleImage(drawComponents(page, components, whiteLevel), horizontalScale, 1);
  const offset = getBoundingBox(components).left - PADDING;
  const words = await recognizeWords(image, language, isRawLine);
  return words
    .map((word) => ({
      text: removeArabicMarks(word.text),
      confidence: word.confidence,
      left: offset + word.left / horizontalScale,
      right: offset + word.right / horizontalScale,
    }))
    .filter((word) => word.text !== '');
}

/** Weighted by word length. 0 for no words. */
export function getMeanConfidence(words: OcrWord[]): number {
  const length = sumBy(words, (word) => word.text.length);
  return length === 0 ? 0 : sumBy(words, (word) => word.confidence * word.text.length) / length;
}
