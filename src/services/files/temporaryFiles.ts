import { File, Paths } from 'expo-file-system';
import { logError } from '../errors';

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
