import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_ID } from '../support/environment';
import { buildFunctions } from '../support/functionsBundle';
import { ScriptError } from '../support/lifecycle';
import { listFiles, resolveFromRoot, ROOT_DIRECTORY } from '../support/paths';
import { runProcessQuietly } from '../support/processes';
import { measureInitialScripts } from '../web/initialScripts';

const MAX_INITIAL_SCRIPT_BYTES = 400_000;
const PLATFORMS = ['web', 'android', 'ios'];
const DEV_SOURCE_PATTERN = /^\/?(dev|test|bench|scripts)\//;
const DEV_STRINGS = [PROJECT_ID, '@shaddah.test'];

export async function verifyAppExports(): Promise<void> {
  const outputDirectory = resolveFromRoot('.cache/production');
  // The Hermes compiler has no build for Linux on Arm.
  const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';
  const exportArgs = ['--source-maps', ...(canCompileBytecode ? [] : ['--no-bytecode'])];
  await runProcessQuietly(['expo', 'export', '--output-dir', outputDirectory, ...exportArgs]);

  for (const platform of PLATFORMS) {
    const filePaths = listFiles(path.join(outputDirectory, '_expo/static/js', platform));
    const sourceMapPaths = filePaths.filter((filePath) => filePath.endsWith('.map'));
    assertNoDevSources(platform, sourceMapPaths.flatMap(readSourcePaths));
    filePaths.filter((filePath) => !filePath.endsWith('.map')).forEach(assertNoDevStrings);
  }
  await assertInitialScriptSize(outputDirectory);
}

async function assertInitialScriptSize(outputDirectory: string): Promise<void> {
  const byteCount = await measureInitialScripts((urlPath) =>
    readFile(path.join(outputDirectory, urlPath === '/' ? 'index.html' : urlPath)),
  );
  if (byteCount > MAX_INITIAL_SCRIPT_BYTES) {
    throw new ScriptError(
      `The web build loads ${byteCount} bytes of gzipped JavaScript up front. The limit is ${MAX_INITIAL_SCRIPT_BYTES}.`,
    );
  }
}

export async function verifyFunctionsBundle(): Promise<void> {
  assertNoDevSources('functions', await buildFunctions('production'));
  assertNoDevStrings(resolveFromRoot('functions/lib/index.js'));
}

export function assertNoDevSources(bundleName: string, sourcePaths: readonly string[]): void {
  // Without this, a change in the format of the paths would make the next check pass vacuously.
  if (!sourcePaths.some((sourcePath) => /^\/?domain\//.test(sourcePath))) {
    throw new ScriptError(`The ${bundleName} bundle lists no source file under domain/.`);
  }
  const devPaths = sourcePaths.filter((sourcePath) => DEV_SOURCE_PATTERN.test(sourcePath));
  if (devPaths.length > 0) {
    throw new ScriptError(`The ${bundleName} bundle includes ${devPaths.join(', ')}.`);
  }
}

function readSourcePaths(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources.map((source) => source.replace(ROOT_DIRECTORY, ''));
}

function assertNoDevStrings(bundlePath: string): void {
  const bundle = readFileSync(bundlePath);
  const devString = DEV_STRINGS.find((candidate) => bundle.includes(candidate));
  if (devString) throw new ScriptError(`${bundlePath} contains "${devString}".`);
}
