import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { resolveFromRoot } from '../support/paths';
import { runProcessQuietly, type ProcessOptions } from '../support/processes';
import { addCompileHints } from './compileHints';
import { addInstallationTags } from './indexHtml';
import { copyLatinFonts } from './latinFonts';
import { ICON_DIRECTORY_NAME, MANIFEST_FILE_NAME, WEB_MANIFEST } from './manifest';
import { generateServiceWorker, INDEX_FILE_NAME } from './serviceWorker';
import { splitEntryScript } from './splitEntryScript';

/** Adds the manifest, its icons and the service worker to the Expo export in `outputDirectory`. */
export async function makeExportInstallable(outputDirectory: string): Promise<void> {
  const indexPath = path.join(outputDirectory, INDEX_FILE_NAME);
  writeFileSync(indexPath, addInstallationTags(readFileSync(indexPath, 'utf8')));
  writeFileSync(path.join(outputDirectory, MANIFEST_FILE_NAME), JSON.stringify(WEB_MANIFEST));
  cpSync(resolveFromRoot('src/assets/web'), path.join(outputDirectory, ICON_DIRECTORY_NAME), {
    recursive: true,
  });
  addCompileHints(outputDirectory);
  copyLatinFonts(outputDirectory);
  // Last, because the service worker holds a hash of every other file.
  await generateServiceWorker(outputDirectory);
}

/** Exports the Expo project in `options.cwd` as an installable web app. */
export async function exportWebApp(
  outputDirectory: string,
  options: Pick<ProcessOptions, 'cwd' | 'env'> = {},
): Promise<void> {
  await runProcessQuietly(
    ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory],
    options,
  );
  splitEntryScript(outputDirectory);
  await makeExportInstallable(outputDirectory);
}
