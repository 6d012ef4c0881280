import { getDocumentAsync } from 'expo-document-picker';
import { readText, removeTemporaryFile } from './temporaryFiles';

type PickedTextFile =
  | { status: 'cancelled' }
  | { status: 'too_large' }
  | { status: 'read'; name: string; text: string };

/** A file over `maxBytes` is not read. */
export async function pickTextFile(maxBytes: number): Promise<PickedTextFile> {
  // Every type is offered, because GIFT files have no registered MIME type.
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };
  try {
    if ((asset.size ?? 0) > maxBytes) return { status: 'too_large' };
    return { status: 'read', name: asset.name, text: await readText(asset.uri) };
  } finally {
    removeTemporaryFile(asset.uri);
  }
}
