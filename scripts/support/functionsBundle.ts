import { build, context, type BuildOptions } from 'esbuild';
import functionsPackage from '../../functions/package.json';
import { ROOT_DIRECTORY } from './paths';

const ENTRIES = {
  production: { entryPoints: ['functions/src/index.ts'], outfile: 'functions/lib/index.js' },
  dev: { entryPoints: ['dev/functions/index.ts'], outfile: 'dev/functions/lib/index.js' },
};

export type FunctionsEntry = keyof typeof ENTRIES;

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
  };
}

/** Returns the paths of the bundled source files, relative to the repository's root. */
export async function buildFunctions(entry: FunctionsEntry): Promise<string[]> {
  const { metafile } = await build({ ...getBuildOptions(entry), metafile: true });
  return Object.keys(metafile.inputs);
}

/** Resolves after the first build. The emulator reloads the bundle after each later one. */
export async function watchDevFunctions(): Promise<void> {
  const buildContext = await context(getBuildOptions('dev'));
  await buildContext.rebuild();
  await buildContext.watch();
}
