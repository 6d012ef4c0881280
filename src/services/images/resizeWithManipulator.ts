import type { LocalImage, ResizeOptions } from './imageResizer';

export async function resizeWithManipulator(
  image: LocalImage,
  { maxDimension, quality }: ResizeOptions,
): Promise<LocalImage> {
  // The entry point imports this file, and the library must stay out of the first chunk.
  const { ImageManipulator, SaveFormat } = await import('expo-image-manipulator');
  const context = ImageManipulator.manipulate(image.uri);
  if (Math.max(image.width, image.height) > maxDimension) {
    context.resize(
      image.width >= image.height ? { width: maxDimension } : { height: maxDimension },
    );
  }
  try {
    const rendered = await context.renderAsync();
    return await rendered
      .saveAsync({ format: SaveFormat.JPEG, compress: quality })
      .finally(() => rendered.release());
  } finally {
    context.release();
  }
}
