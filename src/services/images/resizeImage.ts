import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import type { LocalImage, ResizeOptions } from './imageResizer';

export async function resizeImage(
  image: LocalImage,
  { maxDimension, quality }: ResizeOptions,
): Promise<LocalImage> {
  const boxSize = Math.min(maxDimension, Math.max(image.width, image.height));
  const { uri, width, height } = await NativeImageResizer.createResizedImage(
    image.uri,
    boxSize,
    boxSize,
    'JPEG',
    Math.round(quality * 100),
  );
  return { uri, width, height };
}
