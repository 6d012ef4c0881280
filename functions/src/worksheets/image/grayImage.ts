import sharp, { type Sharp } from 'sharp';

/** One byte a pixel, in row-major order. */
export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export function createImage(width: number, height: number): GrayImage {
  return { pixels: new Uint8Array(width * height), width, height };
}

export function toSharp({ pixels, width, height }: GrayImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

export async function toGrayImage(pipeline: Sharp): Promise<GrayImage> {
  const { data, info } = await pipeline.grayscale().raw().toBuffer({ resolveWithObject: true });
  return {
    pixels: new Uint8Array(data.buffer, data.byteOffset, data.length),
    width: info.width,
    height: info.height,
  };
}

export async function scaleImage(
  image: GrayImage,
  scaleX: number,
  scaleY: number = scaleX,
): Promise<GrayImage> {
  if (scaleX === 1 && scaleY === 1) return image;
  const [width, height] = [Math.ceil(image.width * scaleX), Math.ceil(image.height * scaleY)];
  return toGrayImage(toSharp(image).resize(width, height, { fit: 'fill' }));
}

export function rotateHalfTurn(image: GrayImage): GrayImage {
  return { ...image, pixels: new Uint8Array(image.pixels).reverse() };
}
