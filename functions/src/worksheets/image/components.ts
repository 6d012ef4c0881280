import { getQuantile } from '../../core/arrays';
import { getHeight, getWidth, type Box } from './box';
import type { GrayImage } from './grayImage';

/** An 8-connected region of ink. */
export interface Component extends Box {
  /** Indexes into the pixels of the ink image. */
  pixelIndexes: Int32Array;
  peakInk: number;
}

export interface TextMetrics {
  /** About the height of a capital letter or an alif, in pixels. The unit of all layout limits. */
  glyphHeight: number;
  /** The typical `peakInk` of a letter. */
  inkLevel: number;
}

const MIN_COMPONENT_AREA = 4;

export function getArea(component: Component): number {
  return component.pixelIndexes.length;
}

export function findComponents(
  { pixels, width, height }: GrayImage,
  threshold: number,
): Component[] {
  const unvisited = new Uint8Array(pixels);
  const queue = new Int32Array(pixels.length);
  const components: Component[] = [];
  for (let seed = 0; seed < pixels.length; seed++) {
    if ((unvisited[seed] ?? 0) <= threshold) continue;
    const bounds = { left: width, top: Math.floor(seed / width), right: 0, bottom: 0, peakInk: 0 };
    let queueLength = 0;
    queue[queueLength++] = seed;
    unvisited[seed] = 0;
    for (let queueIndex = 0; queueIndex < queueLength; queueIndex++) {
      const index = queue[queueIndex] ?? 0;
      const x = index % width;
      const y = (index - x) / width;
      bounds.left = Math.min(bounds.left, x);
      bounds.right = Math.max(bounds.right, x + 1);
      bounds.bottom = Math.max(bounds.bottom, y + 1);
      bounds.peakInk = Math.max(bounds.peakInk, pixels[index] ?? 0);
      for (let nextY = Math.max(0, y - 1); nextY <= Math.min(height - 1, y + 1); nextY++) {
        for (let nextX = Math.max(0, x - 1); nextX <= Math.min(width - 1, x + 1); nextX++) {
          const nextIndex = nextY * width + nextX;
          if ((unvisited[nextIndex] ?? 0) <= threshold) continue;
          unvisited[nextIndex] = 0;
          queue[queueLength++] = nextIndex;
        }
      }
    }
    if (queueLength >= MIN_COMPONENT_AREA) {
      components.push({ ...bounds, pixelIndexes: queue.slice(0, queueLength) });
    }
  }
  return components;
}

/** Selects the components that have the size and contrast of letters, unlike wood grain or edges. */
export function selectLetterComponents(components: Component[]): Component[] {
  const candidates = components.filter((component) => {
    const sides = [getWidth(component), getHeight(component)];
    return Math.min(...sides) >= 5 && Math.max(...sides) <= Math.min(160, 5 * Math.min(...sides));
  });
  const strongInk = getQuantile(candidates, 0.9, (component) => component.peakInk, getArea);
  return candidates.filter((component) => component.peakInk >= 0.7 * strongInk);
}

/** `letters` must come from an image whose lines are horizontal. */
export function measureText(letters: Component[]): TextMetrics {
  return {
    glyphHeight: getQuantile(letters, 0.75, getHeight, getWidth),
    inkLevel: getQuantile(letters, 0.5, (letter) => letter.peakInk),
  };
}
