import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { measureInitialScripts } from './initialScripts';

const SCRIPT = 'console.log(1);';

function measurePage(html) {
  return measureInitialScripts(async (urlPath) => Buffer.from(urlPath === '/' ? html : SCRIPT));
}

test('the gzipped sizes of all scripts are summed', async () => {
  const html = '<script src="/a.js" defer></script><script defer src="/b.js"></script>';
  expect(await measurePage(html)).toBe(2 * gzipSync(SCRIPT).length);
});

test('a nomodule script is not counted', async () => {
  const html = '<script src="/a.js"></script><script src="/b.js" noModule></script>';
  expect(await measurePage(html)).toBe(gzipSync(SCRIPT).length);
});

test('a page without scripts is rejected', async () => {
  await expect(measurePage('<p></p>')).rejects.toThrow('no script');
});
