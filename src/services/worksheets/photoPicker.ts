import {
  CameraType,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { AppError } from '../errors';
import type { LocalImage } from '../images/imageResizer';
import type { PhotoSource } from './scanFlow';

export async function requestCameraPermission(): Promise<boolean> {
  return (await requestCameraPermissionsAsync()).granted;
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
