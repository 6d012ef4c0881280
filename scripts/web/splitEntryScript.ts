import { createHash } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ScriptError } from '../support/lifecycle';
import { INDEX_FILE_NAME } from './serviceWorker';

/** Characters. Smaller parts would compress worse. */
const MIN_PART_LENGTH = 250_000;
/** Metro starts a line with `__d(` to define a module, and with `__r(` to run one. */
const DEFINITION_START = '\n__d(function';
const STARTUP_START = '\n__r(';
const ENTRY_TAG_PATTERN = /<script src="([^"]*\/index-\w+\.js)" defer><\/script>/;

/** Splits `bundle` between its module definitions. The last part only starts the app. */
export function splitBundle(bundle: string, minPartLength: number): string[] {
  const startupIndex = bundle.indexOf(STARTUP_START, bundle.lastIndexOf(DEFINITION_START));
  if (startupIndex === -1) throw new ScriptError('The entry bundle has no __r() statement.');

  const parts: string[] = [];
  for (let startIndex = 0; startIndex < startupIndex;) {
    const definitionIndex = bundle.indexOf(DEFINITION_START, startIndex + minPartLength);
    const endIndex = definitionIndex === -1 ? startupIndex : definitionIndex;
    parts.push(bundle.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return [...parts, bundle.slice(startupIndex)];
}

/** A browser compiles one script on one thread, so it compiles several smaller scripts sooner. */
export function splitEntryScript(outputDirectory: string): void {
  const indexPath = path.join(outputDirectory, INDEX_FILE_NAME);
  const html = readFileSync(indexPath, 'utf8');
  const [entryTag, entryUrl] = html.match(ENTRY_TAG_PATTERN) ?? [];
  if (!entryTag || !entryUrl)
    throw new ScriptError('The exported index.html has no entry script tag.');

  const bundlePath = path.join(outputDirectory, entryUrl);
  const partTags = splitBundle(readFileSync(bundlePath, 'utf8'), MIN_PART_LENGTH).map((part) => {
    // The host caches a script for good, so its name must change with its content.
    const url = `${path.posix.dirname(entryUrl)}/entry-${createHash('md5').update(part).digest('hex')}.js`;
    writeFileSync(path.join(outputDirectory, url), part);
    return `<script src="${url}" defer></script>`;
  });
  rmSync(bundlePath);
  writeFileSync(indexPath, html.replace(entryTag, partTags.join('')));
}
