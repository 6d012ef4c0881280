import type { Page } from '@playwright/test';
import { SAMPLE_QUESTIONS } from '../../dev/driver/sampleQuestions';
import { getButton, getHeading, getRow, publishClassQuiz, QUIZ_TITLE } from './support/classroom';
import { expect, test } from './support/fixtures';

const { mcq, truefalse } = SAMPLE_QUESTIONS;

/** The text of each element that 15 presses of Tab focus. */
async function listTabStops(page: Page) {
  const texts: unknown[] = [];
  while (texts.length < 15) {
    await page.keyboard.press('Tab');
    texts.push(await page.evaluate(() => document.activeElement?.textContent));
  }
  return texts;
}

test('going back keeps the scroll position', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');
  await getButton(page, 'About').click();

  await getButton(page, 'Go back').click();

  await expect(getButton(page, 'About')).toBeInViewport();
  await expect(getButton(page, 'العربية')).not.toBeInViewport();
});

test("the browser's Back and Forward follow the stack", async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await page.waitForURL('**/sign-in');

  await page.goBack();
  await expect(getButton(page, 'Try a sample quiz')).toBeVisible();
  await page.goForward();

  await expect(getButton(page, 'Forgot password?')).toBeVisible();
});

test('accessibility: Tab skips a covered screen', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Forgot password?').waitFor();

  const tabStops = await listTabStops(page);

  expect(tabStops).toContain('Forgot password?');
  expect(tabStops).not.toContain('Try a sample quiz');
});

test("accessibility: Tab skips the next question's options", async ({
  device,
  page,
  driver,
  school,
}) => {
  await publishClassQuiz(driver, school, { questions: [mcq, truefalse] });
  await device.signIn(school.student);
  await getRow(page, QUIZ_TITLE).click();
  await page.getByText(truefalse.prompt).waitFor({ state: 'attached' });

  const tabStops = await listTabStops(page);

  expect(tabStops).toContain('Next');
  expect(tabStops).not.toContain('True');
});

test("accessibility: a lesson's sections are headings under its title", async ({ page }) => {
  await page.goto('/topics/iqlab');
  await getHeading(page, 'A common mistake').waitFor();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(['Iqlab']);
  await expect(page.getByRole('heading', { level: 2 })).toHaveCount(3);
});

test('a button dims while it is pressed', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Sign in').hover();

  await page.mouse.down();

  await expect(getButton(page, 'Sign in')).toHaveCSS('opacity', '0.72');
});
