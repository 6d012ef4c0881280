import { expect, test } from './support/fixtures';
import { answerCorrectly, getQuestionHeading, submitPracticeQuiz } from './support/practice';

test('offline: after one visit, the web app opens with no network and runs the sample quiz', async ({
  openDevice,
}) => {
  const device = await openDevice({ serviceWorkers: 'allow' });
  const { page } = device;
  await page.goto('/');
  await page.evaluate(() => navigator.serviceWorker.ready);

  await device.disconnectNetwork();
  await device.restartApp('/welcome');
  await page.getByRole('button', { name: 'Try a sample quiz' }).click();
  await expect(getQuestionHeading(page, 1, 5)).toBeVisible();
  await answerCorrectly(page);
  await submitPracticeQuiz(page);

  await expect(page.getByText('5 of 5 correct')).toBeVisible();
  const fontStatuses = await page.evaluate(async () => {
    const results = await Promise.allSettled([...document.fonts].map((font) => font.load()));
    return [...new Set(results.map(({ status }) => status))];
  });
  expect(fontStatuses).toEqual(['fulfilled']);
});

test('the web manifest is valid and each of its icons is served', async ({ page }) => {
  await page.goto('/');
  const session = await page.context().newCDPSession(page);

  const { errors, data } = await session.send('Page.getAppManifest');

  const { icons } = JSON.parse(data);
  const iconTypes = await page.evaluate(
    (urls) => Promise.all(urls.map(async (url) => (await fetch(url)).headers.get('content-type'))),
    icons.map(({ src }) => src),
  );
  expect(errors).toEqual([]);
  expect(iconTypes).toEqual(['image/png', 'image/png', 'image/png']);
});
