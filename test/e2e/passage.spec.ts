import { coreQuranText } from '../../domain/quran/quranText';
import { splitWords } from '../../domain/quran/words';
import { expect, test } from './support/fixtures';
import { getCard } from './support/practice';

test("the reader shows a word's rules when continuing and when stopping", async ({ page }) => {
  // Its tanween merges into the next word, and its ba echoes only at a stop.
  const word = splitWords(coreQuranText.getAyahText('111:1')!)[3];
  await page.goto('/passages/surah/111');
  await page.getByRole('button', { name: word, exact: true }).first().click();
  await expect(getCard(page, 'Idgham')).toBeVisible();
  await expect(getCard(page, 'Qalqalah')).toBeHidden();

  await page.getByRole('radio', { name: 'Stopping' }).click();

  await expect(getCard(page, 'Qalqalah')).toBeVisible();
  await expect(getCard(page, 'Idgham')).toBeHidden();
});

test('the reader renders only the visible part of the longest surah', async ({ page }) => {
  await page.goto('/passages/surah/2');

  await expect(page.getByText(/, ayah 2$/)).toBeVisible();
  expect(await page.getByText(/, ayah \d+$/).count()).toBeLessThan(30);
});

test('a passage with too few questions says so and offers what there is', async ({ page }) => {
  await page.goto('/passages');
  await page.getByRole('button', { name: 'Choose a surah' }).click();
  await page.getByRole('textbox').fill('108');
  await page.getByRole('button', { name: '108' }).click();
  await page.getByRole('radio', { name: '20' }).click();

  await page.getByRole('button', { name: 'Start quiz' }).click();

  await expect(page.getByText(/This choice has only \d+ questions/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Question 1 of' })).toBeVisible();
});

test('a link to a passage that does not exist says so', async ({ page }) => {
  await page.goto('/passages/surah/115');

  await expect(page.getByText('Page not found')).toBeVisible();
});
