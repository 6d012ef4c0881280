import { gzipSync } from 'node:zlib';

/** Browsers that support modules do not download a `nomodule` script. */
const SCRIPT_TAG_PATTERN = /<script(?![^>]*\bnomodule)[^>]*\bsrc="([^"]+)"/gi;

/** The gzipped size, in bytes, of the scripts that the page at `/` names. */
export async function measureInitialScripts(
  readFile: (urlPath: string) => Promise<Buffer>,
): Promise<number> {
  const html = String(await readFile('/'));
  const urlPaths = [...html.matchAll(SCRIPT_TAG_PATTERN)].flatMap((match) => match[1] ?? []);
  if (urlPaths.length === 0) throw new Error('The page at / has no script tag with a src.');
  const scripts = await Promise.all(urlPaths.map((urlPath) => readFile(urlPath)));
  return scripts.reduce((byteCount, script) => byteCount + gzipSync(script).length, 0);
}
