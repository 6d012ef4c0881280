import type { DraftQuestion } from '../../../domain/classroom/documents';
import { AppError } from '../errors';
import type { ImageResizer, LocalImage, ResizeOptions } from '../images/imageResizer';

export type PhotoSource = 'camera' | 'library';

export type ScanStage = 'resizing' | 'extracting';

export type ScanResult =
  | { status: 'denied' }
  | { status: 'cancelled' }
  | { status: 'extracted'; questions: DraftQuestion[] };

export interface ScanEnvironment {
  requestCameraPermission: () => Promise<boolean>;
  /** Resolves to a temporary copy of the photo, or `null` if the user cancels. */
  pickPhoto: (source: PhotoSource) => Promise<LocalImage | null>;
  resizeImage: ImageResizer;
  readBase64: (uri: string) => Promise<string>;
  removeTemporaryFile: (uri: string) => void;
  extractQuestions: (base64Image: string) => Promise<DraftQuestion[]>;
}

export interface ScanOptions {
  source: PhotoSource;
  signal: AbortSignal;
  onStage: (stage: ScanStage) => void;
}

/** The server runs OCR at 2,000 pixels, so a larger upload adds no detail. */
const RESIZE_OPTIONS: ResizeOptions = { maxDimension: 2000, quality: 0.85 };

/** Removes `photo` and its resized copy before it settles, so no file outlives the encoding. */
async function encodePhoto(environment: ScanEnvironment, photo: LocalImage): Promise<string> {
  let resized: LocalImage | undefined;
  try {
    resized = await environment.resizeImage(photo, RESIZE_OPTIONS);
    return await environment.readBase64(resized.uri);
  } catch (error) {
    throw new AppError('image_invalid', error);
  } finally {
    environment.removeTemporaryFile(photo.uri);
    if (resized) environment.removeTemporaryFile(resized.uri);
  }
}

export async function runScanFlow(
  environment: ScanEnvironment,
  { source, signal, onStage }: ScanOptions,
): Promise<ScanResult> {
  if (source === 'camera' && !(await environment.requestCameraPermission())) {
    return { status: 'denied' };
  }
  const photo = await environment.pickPhoto(source);
  if (!photo) return { status: 'cancelled' };

  onStage('resizing');
  const base64Image = await encodePhoto(environment, photo);
  if (signal.aborted) return { status: 'cancelled' };

  onStage('extracting');
  const questions = await environment.extractQuestions(base64Image);
  return signal.aborted ? { status: 'cancelled' } : { status: 'extracted', questions };
}
