import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { build, context, type BuildOptions, type BuildResult } from 'esbuild';
import functionsPackage from '../../functions/package.json';
import { ROOT_DIRECTORY } from './paths';

const ENTRIES = {
  production: { entryPoints: ['functions/src/index.ts'], outfile: 'functions/lib/index.js' },
  dev: { entryPoints: ['dev/functions/index.ts'], outfile: 'dev/functions/lib/index.js' },
};

export type FunctionsEntry = keyof typeof ENTRIES;

/**
 * esbuild's own writer deletes the bundle when a rebuild fails. This one keeps the last good bundle
 * and skips an identical one, because each write restarts the emulator's running functions.
 */
function writeChangedFiles({ outputFiles = [] }: BuildResult): void {
  for (const { path, contents } of outputFiles) {
    if (existsSync(path) && readFileSync(path).equals(contents)) continue;
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, contents);
  }
}

function getBuildOptions(entry: FunctionsEntry): BuildOptions {
  return {
    ...ENTRIES[entry],
    absWorkingDir: ROOT_DIRECTORY,
    bundle: true,
    platform: 'node',
    target: 'node20',
    charset: 'utf8',
    // Cloud Functions installs these from functions/package.json; all else is bundled.
    external: Object.keys(functionsPackage.dependencies),
    write: false,
    plugins: [{ name: 'write-changed-files', setup: ({ onEnd }) => onEnd(writeChangedFiles) }],
  };
}

/** Returns the paths of the bundled source files, relative to the repository's root. */
export async function buildFunctions(entry: FunctionsEntry): Promise<string[]> {
  const { metafile } = await build({ ...getBuildOptions(entry), metafile: true });
  return Object.keys(metafile.inputs);
}

export async function watchDevFunctions(): Promise<void> {
  const buildContext = await context(getBuildOptions('dev'));
  await buildContext.watch();
}
