import { randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { MediaStore } from '../../functions/src/core/mediaStore';

/** Keeps each item as a file in `directory` that only the current user can read. */
export function createLocalMediaStore(directory: string = tmpdir()): MediaStore {
  function getFilePath(id: string): string {
    return path.join(directory, `shaddah-media-${id}`);
  }

  return {
    async put(bytes): Promise<string> {
      const id = randomUUID();
      await writeFile(getFilePath(id), bytes, { mode: 0o600 });
      return id;
    },
    get: (id) => readFile(getFilePath(id)),
    remove: (id) => rm(getFilePath(id), { force: true }),
  };
}
