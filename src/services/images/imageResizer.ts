export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}

export interface ResizeOptions {
  /** Maximum length of the longer side, in pixels. Smaller images are not enlarged. */
  maxDimension: number;
  /** JPEG quality, from 0 to 1. */
  quality: number;
}

/** Writes a resized JPEG copy of `image` to temporary storage. The caller deletes both files. */
export type ImageResizer = (image: LocalImage, options: ResizeOptions) => Promise<LocalImage>;
