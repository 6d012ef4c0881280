import {
  CameraType,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { AppError } from '../errors';
import { removeTemporaryFile } from '../files/temporaryFiles';
import type { LocalImage } from '../images/imageResizer';
import type { PhotoSource } from './scanFlow';

export async function requestCameraPermission(): Promise<boolean> {
  return (await requestCameraPermissionsAsync()).granted;
}

/** Removes the photo of a scan that was lost when Android stopped the app behind the camera. */
export async function removeAbandonedPhoto(): Promise<void> {
  const result = await getPendingResultAsync();
  if (result && 'assets' in result) result.assets?.forEach(({ uri }) => removeTemporaryFile(uri));
}

function rejectInvalidImage(cause: unknown): never {
  throw new AppError('image_invalid', cause);
}

/** The system's photo picker needs no permission, and rejects a file that is not an image. */
export async function pickPhoto(source: PhotoSource): Promise<LocalImage | null> {
  const { assets } =
    source === 'camera'
      ? await launchCameraAsync({ cameraType: CameraType.back })
      : await launchImageLibraryAsync().catch(rejectInvalidImage);
  return assets?.[0] ?? null;
}
