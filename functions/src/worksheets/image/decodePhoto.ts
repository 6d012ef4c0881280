import sharp from 'sharp';
import { ApiError } from '../../../../domain/api/apiErrors';
import { AI_LIMITS } from '../../../../domain/classroom/limits';
import { toGrayImage, type GrayImage } from './grayImage';

const MAX_PIXEL_COUNT = 40_000_000;
const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];
/** The length of the longer side that the later stages assume. */
const WORKING_SIZE = 2000;

// The libvips operation cache would retain decoded photos after the request.
sharp.cache(false);

function rejectInvalidImage(): never {
  throw new ApiError('image_invalid', 'image is not a valid JPEG, PNG or WebP file.');
}

/** Reads only the header of `photo`. Throws an `ApiError` if its size or format is not allowed. */
export async function validatePhoto(photo: Uint8Array): Promise<void> {
  if (photo.length > AI_LIMITS.imageBytes) {
    throw new ApiError('image_too_large', `image exceeds ${AI_LIMITS.imageBytes} bytes.`);
  }
  if (photo.length === 0) rejectInvalidImage();
  const { format, width, height } = await sharp(photo, { limitInputPixels: false })
    .metadata()
    .catch(rejectInvalidImage);
  if (!PHOTO_FORMATS.includes(format)) rejectInvalidImage();
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError('image_too_large', `image exceeds ${MAX_PIXEL_COUNT} pixels.`);
  }
}

export async function decodePhoto(photo: Uint8Array): Promise<GrayImage> {
  await validatePhoto(photo);
  const pipeline = sharp(photo, { failOn: 'error' })
    .autoOrient()
    .flatten({ background: 'white' })
    .resize(WORKING_SIZE, WORKING_SIZE, { fit: 'inside' });
  return toGrayImage(pipeline).catch(rejectInvalidImage);
}
