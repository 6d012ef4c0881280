import { readdirSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export function resolveFromRoot(...segments: string[]): string {
  return path.join(ROOT_DIRECTORY, ...segments);
}

/** Returns the path of every file under `directory`, at any depth. */
export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}
