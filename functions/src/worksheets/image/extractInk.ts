import { createImage, scaleImage, toGrayImage, toSharp, type GrayImage } from './grayImage';

const BACKGROUND_SCALE = 1 / 4;
/** In background pixels. It exceeds half the stroke width of a bold title. */
const CLOSING_RADIUS = 4;

/** Takes the maximum over a horizontal window and transposes, so two passes cover a square. */
function dilateAndTranspose({ pixels, width, height }: GrayImage): GrayImage {
  const output = createImage(height, width);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      let value = 0;
      const endX = Math.min(width - 1, x + CLOSING_RADIUS);
      for (let windowX = Math.max(0, x - CLOSING_RADIUS); windowX <= endX; windowX++) {
        value = Math.max(value, pixels[y * width + windowX] ?? 0);
      }
      output.pixels[x * height + y] = value;
    }
  }
  return output;
}

function dilateAndInvert(image: GrayImage): GrayImage {
  const dilated = dilateAndTranspose(dilateAndTranspose(image));
  return { ...dilated, pixels: dilated.pixels.map((value) => 255 - value) };
}

/** A morphological closing removes the text but keeps the edges of shadows and of the page. */
async function estimateBackground(photo: GrayImage): Promise<GrayImage> {
  const background = dilateAndInvert(dilateAndInvert(await scaleImage(photo, BACKGROUND_SCALE)));
  return toGrayImage(
    toSharp(background).resize(photo.width, photo.height, { fit: 'fill', kernel: 'linear' }),
  );
}

/** Each pixel's darkness relative to the paper around it: 0 is paper and 255 is black. */
export async function extractInk(photo: GrayImage): Promise<GrayImage> {
  const background = await estimateBackground(photo);
  const ink = createImage(photo.width, photo.height);
  for (let index = 0; index < ink.pixels.length; index++) {
    const paper = background.pixels[index] ?? 0;
    // The lower bound on the divisor keeps sensor noise in dark areas from becoming ink.
    const darkness = (paper - (photo.pixels[index] ?? 0)) / Math.max(paper, 64);
    ink.pixels[index] = Math.max(0, 255 * darkness);
  }
  return ink;
}
