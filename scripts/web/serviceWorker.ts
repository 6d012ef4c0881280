import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { generateSW } from 'workbox-build';
import { ScriptError } from '../support/lifecycle';

export const SERVICE_WORKER_FILE_NAME = 'serviceWorker.js';
export const INDEX_FILE_NAME = 'index.html';

const MAX_PRECACHED_FILE_BYTES = 10 * 1024 * 1024;
const HASHED_FILE_PATTERN = /^(_expo|assets)\//;
/** Firebase Hosting serves its own pages, such as the password reset, under `/__/`. */
const NON_ROUTE_PATH_PATTERN = /^\/(__|\.well-known|_expo|assets)\//;

function calculateIntegrity(filePath: string): string {
  return `sha256-${createHash('sha256').update(readFileSync(filePath)).digest('base64')}`;
}

/** Writes a service worker that precaches every file of the export in `outputDirectory`. */
export async function generateServiceWorker(outputDirectory: string): Promise<void> {
  // Installation fails if the host serves another release's page, whose chunks are not precached.
  const integrity = calculateIntegrity(path.join(outputDirectory, INDEX_FILE_NAME));
  const { warnings } = await generateSW({
    swDest: path.join(outputDirectory, SERVICE_WORKER_FILE_NAME),
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    // This also replaces the default, which would skip the fonts under assets/node_modules.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    dontCacheBustURLsMatching: HASHED_FILE_PATTERN,
    manifestTransforms: [
      (entries) => ({
        manifest: entries.map((entry) =>
          entry.url === INDEX_FILE_NAME ? { ...entry, integrity } : entry,
        ),
      }),
    ],
    navigateFallback: INDEX_FILE_NAME,
    navigateFallbackDenylist: [NON_ROUTE_PATH_PATTERN],
    // A new release waits until every window of the app is closed, so a running page keeps its own
    // chunks and never reloads.
    skipWaiting: false,
    // On the first visit, the open page can then load its remaining chunks offline.
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) {
    throw new ScriptError(`Workbox did not precache every file:\n${warnings.join('\n')}`);
  }
}
