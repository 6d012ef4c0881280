import type { MediaStore } from '../core/mediaStore';

/** Keeps `photo` in `mediaStore`, if there is one, only until `processPhoto` settles. */
export async function withStoredPhoto<Result>(
  mediaStore: MediaStore | undefined,
  photo: Uint8Array,
  processPhoto: (photo: Uint8Array) => Promise<Result>,
): Promise<Result> {
  if (!mediaStore) return processPhoto(photo);
  const id = await mediaStore.put(photo);
  try {
    return await processPhoto(await mediaStore.get(id));
  } finally {
    await mediaStore.remove(id);
  }
}
