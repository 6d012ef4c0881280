import { findMaxBy, getQuantile, listSteps, sumBy } from '../../core/arrays';
import { getArea, type Component } from './components';
import { createImage, scaleImage, type GrayImage } from './grayImage';

/** Relative to the image's center. */
interface Point {
  x: number;
  y: number;
}

interface Skew {
  /** The direction of the text line through the image's center, in radians. */
  angle: number;
  /** The relative change in line spacing per pixel along a line, caused by perspective. */
  convergence: number;
}

const DEGREE = Math.PI / 180;
const SAMPLE_POINT_COUNT = 8000;
const PROFILE_BIN_SIZE = 2;
const PROFILE_BIN_COUNT = 2048;
const PROFILE_LAG = 4;
const SAMPLE_LETTER_COUNT = 300;
const TARGET_GLYPH_HEIGHT = 30;
const MAX_SCALE = 2;
const MAX_OUTPUT_PIXEL_COUNT = 9_000_000;

function toPoint(pixelIndex: number, { width, height }: GrayImage): Point {
  return { x: (pixelIndex % width) - width / 2, y: Math.floor(pixelIndex / width) - height / 2 };
}

function samplePoints(letters: Component[], image: GrayImage): Point[] {
  const stride = Math.ceil(sumBy(letters, getArea) / SAMPLE_POINT_COUNT);
  const points: Point[] = [];
  let pixelCount = 0;
  for (const letter of letters) {
    for (const pixelIndex of letter.pixelIndexes) {
      if (pixelCount++ % stride === 0) points.push(toPoint(pixelIndex, image));
    }
  }
  return points;
}

function removeSkew(points: Point[], { angle, convergence }: Skew): Point[] {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return points.map((point) => {
    const x = point.x * cos + point.y * sin;
    return { x, y: (point.y * cos - point.x * sin) / (1 + convergence * x) };
  });
}

/** The row profile changes most abruptly when `skew` aligns the text lines with the rows. */
function scoreSkew(points: Point[], { angle, convergence }: Skew): number {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const profile = new Float32Array(PROFILE_BIN_COUNT);
  // `removeSkew` is inlined because this loop runs millions of times a page.
  for (const { x, y } of points) {
    const rowY = (y * cos - x * sin) / (1 + convergence * (x * cos + y * sin));
    const position = rowY / PROFILE_BIN_SIZE + PROFILE_BIN_COUNT / 2;
    const bin = Math.floor(position);
    profile[bin] = (profile[bin] ?? 0) + bin + 1 - position;
    profile[bin + 1] = (profile[bin + 1] ?? 0) + position - bin;
  }
  let score = 0;
  for (let bin = PROFILE_LAG; bin < PROFILE_BIN_COUNT; bin++) {
    const difference = (profile[bin] ?? 0) - (profile[bin - PROFILE_LAG] ?? 0);
    score += difference * difference;
  }
  return score;
}

function estimateSkew(points: Point[]): Skew {
  const searches = [
    { angleRadius: 90, angleStep: 1, convergenceRadius: 0, convergenceStep: 1 },
    { angleRadius: 4, angleStep: 0.4, convergenceRadius: 1.6e-4, convergenceStep: 2e-5 },
    { angleRadius: 0.6, angleStep: 0.1, convergenceRadius: 2e-5, convergenceStep: 5e-6 },
  ];
  let best: Skew = { angle: 0, convergence: 0 };
  for (const { angleRadius, angleStep, convergenceRadius, convergenceStep } of searches) {
    const convergences = listSteps(best.convergence, convergenceRadius, convergenceStep);
    const candidates = listSteps(best.angle, angleRadius * DEGREE, angleStep * DEGREE).flatMap(
      (angle) => convergences.map((convergence) => ({ angle, convergence })),
    );
    best = findMaxBy(candidates, (skew) => scoreSkew(points, skew)) ?? best;
  }
  return best;
}

function sampleBilinear({ pixels, width, height }: GrayImage, x: number, y: number): number {
  if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) return 0;
  const fractionX = x - Math.floor(x);
  const fractionY = y - Math.floor(y);
  const index = Math.floor(y) * width + Math.floor(x);
  const upper = (pixels[index] ?? 0) * (1 - fractionX) + (pixels[index + 1] ?? 0) * fractionX;
  const lower =
    (pixels[index + width] ?? 0) * (1 - fractionX) + (pixels[index + width + 1] ?? 0) * fractionX;
  return upper * (1 - fractionY) + lower * fractionY;
}

function getRange(values: number[], padding: number): { start: number; length: number } {
  const start = Math.min(...values) - padding;
  return { start, length: Math.max(...values) + padding - start };
}

function estimateGlyphHeight(letters: Component[], ink: GrayImage, skew: Skew): number {
  const stride = Math.ceil(letters.length / SAMPLE_LETTER_COUNT);
  const heights = letters
    .filter((_, index) => index % stride === 0)
    .map((letter) => Array.from(letter.pixelIndexes, (index) => toPoint(index, ink)))
    .map((points) => removeSkew(points, skew).map(({ y }) => y))
    .map((rows) => getRange(rows, 0.5).length);
  return getQuantile(heights, 0.75, (height) => height);
}

/**
 * Crops `ink` to `letters`, makes its lines horizontal and scales its text to a standard size.
 * The result may be upside down.
 */
export async function deskewInk(ink: GrayImage, letters: Component[]): Promise<GrayImage> {
  const points = samplePoints(letters, ink);
  const skew = estimateSkew(points);
  const glyphHeight = estimateGlyphHeight(letters, ink, skew);

  const deskewedPoints = removeSkew(points, skew);
  // The horizontal padding keeps a blank that extends past the last letter of the longest line.
  const rangeX = getRange(
    deskewedPoints.map(({ x }) => x),
    5 * glyphHeight,
  );
  const rangeY = getRange(
    deskewedPoints.map(({ y }) => y),
    2 * glyphHeight,
  );
  const scale = Math.min(
    MAX_SCALE,
    TARGET_GLYPH_HEIGHT / glyphHeight,
    Math.sqrt(MAX_OUTPUT_PIXEL_COUNT / (rangeX.length * rangeY.length)),
  );
  const source = await scaleImage(ink, scale);
  const output = createImage(Math.ceil(rangeX.length * scale), Math.ceil(rangeY.length * scale));
  const [cos, sin] = [Math.cos(skew.angle), Math.sin(skew.angle)];
  for (let row = 0; row < output.height; row++) {
    for (let column = 0; column < output.width; column++) {
      const x = rangeX.start * scale + column;
      const y = (rangeY.start * scale + row) * (1 + (skew.convergence * x) / scale);
      const sourceX = x * cos - y * sin + source.width / 2;
      const sourceY = x * sin + y * cos + source.height / 2;
      output.pixels[row * output.width + column] = sampleBilinear(source, sourceX, sourceY);
    }
  }
  return output;
}
