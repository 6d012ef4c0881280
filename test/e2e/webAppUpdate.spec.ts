import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import sirv from 'sirv';
import { makeExportInstallable } from '../../scripts/web/exportWebApp';

/** Builds a minimal export whose title and only chunk hold `version`, and returns its handler. */
async function buildRelease(version) {
  const directory = test.info().outputPath(version);
  mkdirSync(path.join(directory, '_expo'), { recursive: true });
  writeFileSync(
    path.join(directory, 'index.html'),
    `<meta name="viewport"><title>${version}</title>`,
  );
  writeFileSync(path.join(directory, `_expo/${version}.js`), version);
  await makeExportInstallable(directory);
  return sirv(directory, { maxAge: 0 });
}

test('a new web release takes over only after the open app is closed', async ({ page }) => {
  let serveRelease = await buildRelease('v1');
  const server = createServer((request, response) => serveRelease(request, response)).unref();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const appUrl = `http://127.0.0.1:${server.address().port}/`;
  await page.goto(appUrl);
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  serveRelease = await buildRelease('v2');
  const registration = await page.evaluateHandle(() => navigator.serviceWorker.ready);
  await registration.evaluate((current) => current.update());
  await page.waitForFunction((current) => current.waiting, registration);

  const chunkText = await page.evaluate(async () => (await fetch('/_expo/v1.js')).text());
  // The export puts a compile hint before a chunk's own text.
  expect(chunkText.split('\n').at(-1)).toBe('v1');
  await expect(page).toHaveTitle('v1');
  await expect(async () => {
    await page.goto('about:blank');
    await page.goto(appUrl);
    expect(await page.title()).toBe('v2');
  }).toPass();
  server.close();
});
