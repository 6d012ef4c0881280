import { Directory, File, Paths } from 'expo-file-system';
import { logError } from '../errors';

export const EXPORT_DIRECTORY_NAME = 'exports';
/** The cache's subdirectories that exports, the pickers, the resizer and printing write to. */
const TEMPORARY_DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];
/** Android's resizer and iOS's picker can write a photo to the cache's root. */
const PHOTO_NAME_PATTERN = /^[\da-f-]{36}\.(jpe?g|png|heic|webp)$/i;

export function readBase64(uri: string): Promise<string> {
  return new File(uri).base64();
}

/** Invalid UTF-8 becomes U+FFFD, which the import reports, where `File.text` may throw. */
export async function readText(uri: string): Promise<string> {
  return new TextDecoder().decode(await new File(uri).bytes());
}

/** Ignores a `uri` outside the app's cache directory, so it cannot delete a user's original. */
export function removeTemporaryFile(uri: string): void {
  try {
    const file = new File(uri);
    if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
  } catch (error) {
    logError('Failed to remove a temporary file', error);
  }
}

/** Removes every export, photo and picked file, including those of an interrupted scan. */
export function clearTemporaryFiles(): void {
  try {
    for (const entry of Paths.cache.list()) {
      const isTemporary =
        entry instanceof Directory
          ? TEMPORARY_DIRECTORY_NAMES.includes(entry.name)
          : PHOTO_NAME_PATTERN.test(entry.name);
      if (isTemporary) entry.delete();
    }
  } catch (error) {
    logError('Failed to clear the temporary files', error);
  }
}
