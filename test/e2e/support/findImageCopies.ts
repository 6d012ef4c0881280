import { readdirSync, readFileSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Driver } from '../../../dev/driver/driver';
import { COLLECTIONS } from '../../../domain/api/collections';
import { listFiles, resolveFromRoot, ROOT_DIRECTORY } from '../../../scripts/support/paths';

/** The name that scripts/support/emulators.ts gives the emulators' TMPDIR. */
const EMULATOR_DIRECTORY_PATTERN = /^shaddah-\w{6}$/;

/** Whether `text` contains the start of `image` in base64 or hex, or as a printed buffer. */
export function containsImage(text: string, image: Buffer): boolean {
  const prefix = image.subarray(0, 24);
  const compactText = text.replace(/\s/g, '');
  return [prefix.toString('base64'), prefix.toString('hex'), prefix.join()].some((encoding) =>
    compactText.includes(encoding),
  );
}

/** The files in the emulators' temporary directories that have the size of `image`. */
export function findImageFiles(image: Buffer): string[] {
  return readdirSync(tmpdir())
    .filter((name) => EMULATOR_DIRECTORY_PATTERN.test(name))
    .flatMap((name) => listFiles(path.join(tmpdir(), name)))
    .filter((filePath) => statSync(filePath, { throwIfNoEntry: false })?.size === image.length);
}

export async function findImageDocuments(driver: Driver, image: Buffer): Promise<string[]> {
  const { firestore } = driver.db;
  const rootCollectionIds = (await firestore.listCollections()).map(({ id }) => id);
  const collectionIds = [...new Set([...rootCollectionIds, ...Object.values(COLLECTIONS)])];
  const snapshots = await Promise.all(
    collectionIds.map((id) => firestore.collectionGroup(id).get()),
  );
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter((document) => containsImage(JSON.stringify(document.data()), image))
    .map(({ ref }) => ref.path);
}

export function readEmulatorLogs(): string {
  return readdirSync(ROOT_DIRECTORY)
    .filter((name) => name.endsWith('.log'))
    .map((name) => readFileSync(resolveFromRoot(name), 'utf8'))
    .join('\n');
}
