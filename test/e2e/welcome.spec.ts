import { randomUUID } from 'node:crypto';
import { getTopic } from '../../content/topics';
import { expect, test } from './support/fixtures';
import {
  answerCorrectly,
  getCard,
  getQuestionHeading,
  submitPracticeQuiz,
} from './support/practice';

test('acceptance 1: the sample quiz shows a score and leaves no record after signing up', async ({
  page,
  driver,
}) => {
  const email = `${randomUUID()}@shaddah.test`;
  await page.goto('/');
  await page.getByRole('button', { name: 'Try a sample quiz' }).click();
  await expect(getQuestionHeading(page, 1, 5)).toBeVisible();
  await answerCorrectly(page);
  await submitPracticeQuiz(page);
  await expect(page.getByText('5 of 5 correct')).toBeVisible();

  await getCard(page, 'Keep your progress').click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Yusra');
  await page.getByRole('textbox', { name: 'Email', exact: true }).fill(email);
  await page.getByRole('textbox', { name: 'Password', exact: true }).fill(randomUUID());
  await page.getByRole('button', { name: 'Sign up', exact: true }).click();
  await expect(page.getByText('Start a streak')).toBeVisible();
  await page.getByRole('tab', { name: 'Practice' }).click();

  await expect(page.getByText('No attempts yet')).toBeVisible();
  const { uid } = await driver.server.auth.getUserByEmail(email);
  expect((await driver.db.selfAttempts.where('userId', '==', uid).get()).size).toBe(0);
  const storageKeys = await page.evaluate(() => Object.keys(localStorage));
  expect(storageKeys.filter((key) => key.includes('/guest/'))).toEqual([]);
});

test("the rule of the day's toggle turns only that card to Arabic", async ({ page }) => {
  await page.clock.setFixedTime('2027-01-03T12:00Z');
  await page.goto('/');
  await expect(getCard(page, 'Qalqalah')).toBeVisible();

  await page.getByRole('radio', { name: 'AR' }).click();

  await expect(getCard(page, getTopic('qalqalah').nameAr)).toHaveCSS('direction', 'rtl');
  await expect(page.getByRole('button', { name: 'Try a sample quiz' })).toHaveCSS(
    'direction',
    'ltr',
  );
});

test("a guest's choice of language survives a restart", async ({ device, page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'العربية' }).click();

  await device.restartApp();

  await expect(page.getByRole('heading', { name: 'حكم اليوم' })).toBeVisible();
});
