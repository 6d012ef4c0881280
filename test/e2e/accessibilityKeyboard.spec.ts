import type { Locator, Page } from '@playwright/test';
import { SAMPLE_QUESTIONS } from '../../dev/driver/sampleQuestions';
import {
  getButton,
  getHeading,
  getRow,
  publishClassQuiz,
  QUIZ_TITLE,
  readSubmission,
} from './support/classroom';
import { expect, test } from './support/fixtures';
import { getMarkButton } from './support/grading';

const { mcq, short, multi } = SAMPLE_QUESTIONS;
const MAX_TAB_COUNT = 40;

function hasFocus(control: Locator): Promise<boolean> {
  return control.evaluate((element) => element === document.activeElement);
}

async function tabToControl(control: Locator): Promise<void> {
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT && !(await hasFocus(control)); tabCount += 1) {
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

/** Tabs to `control`, checks that it shows a focus ring, and presses `key`. */
async function activateControl(control: Locator, key: 'Enter' | 'Space' = 'Enter'): Promise<void> {
  await expect(control).toBeEnabled();
  await tabToControl(control);
  await expect(control).toHaveCSS('outline-style', 'auto');
  await control.page().keyboard.press(key);
}

async function startSampleQuiz(page: Page): Promise<void> {
  await page.goto('/');
  await activateControl(getButton(page, 'Try a sample quiz'));
  await getButton(page, 'Next').waitFor();
}

async function openSurahSheet(page: Page): Promise<Locator> {
  await page.goto('/passages');
  const opener = page.getByRole('button', { name: /^Choose a surah:/ });
  await activateControl(opener);
  await page.getByRole('dialog').waitFor();
  return opener;
}

test('accessibility: a class quiz can be taken by keyboard alone', async ({
  device,
  page,
  driver,
  school,
}) => {
  const quizId = await publishClassQuiz(driver, school, { questions: [mcq, short, multi] });
  await device.signIn(school.student);

  await activateControl(getRow(page, QUIZ_TITLE));
  await expect(getHeading(page, mcq.prompt)).toBeFocused();
  await activateControl(page.getByRole('radio', { name: 'Ikhfa' }), 'Space');
  await activateControl(getButton(page, 'Next'));
  await expect(getHeading(page, short.prompt)).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.type('Iqlab\n');
  await expect(getHeading(page, multi.prompt)).toBeFocused();
  await activateControl(page.getByRole('checkbox', { name: 'ق' }), 'Space');
  await activateControl(getButton(page, 'Submit'));
  await activateControl(getButton(page, 'Submit answers'));

  await expect(getHeading(page, 'Received')).toBeVisible();
  await expect(page.getByRole('heading').first()).toBeFocused();
  const submission = await readSubmission(driver, quizId, school.student.id);
  expect(submission?.answers.map(({ response }) => response)).toEqual(['Ikhfa', 'Iqlab', ['ق']]);
});

test('accessibility: a quiz can be graded by keyboard alone', async ({
  device,
  page,
  driver,
  school,
}) => {
  const quizId = await publishClassQuiz(driver, school, { questions: [short] });
  await driver.submitQuiz(school.student, quizId, ['It becomes a meem']);
  await device.signIn(school.teacher);
  await page.goto(`/quizzes/${quizId}/submissions`);

  await activateControl(getButton(page, 'Grade 1 submission'));
  await expect(page.getByRole('heading').first()).toBeFocused();
  await activateControl(getMarkButton(page, 'It becomes a meem', 'Correct'), 'Space');
  await expect(getMarkButton(page, 'It becomes a meem', 'Correct')).toBeFocused();
  await activateControl(getButton(page, 'Review grades'));
  await expect(page.getByRole('heading').first()).toBeFocused();
  await activateControl(getButton(page, 'Release all'));
  await activateControl(getButton(page, 'Release now'));

  await expect
    .poll(async () => (await readSubmission(driver, quizId, school.student.id))?.score)
    .toBe(100);
  await expect(page.getByRole('heading').first()).toBeFocused();
});

test('accessibility: a sheet traps focus in both directions', async ({ page }) => {
  await startSampleQuiz(page);
  while (await getButton(page, 'Next').isVisible()) await activateControl(getButton(page, 'Next'));
  await activateControl(getButton(page, 'Submit'));

  for (const key of ['Tab', 'Shift+Tab']) {
    for (let pressCount = 0; pressCount < 8; pressCount += 1) {
      await page.keyboard.press(key);
      await expect(page.locator('[role=dialog]:focus-within')).toHaveCount(1);
    }
  }
});

test('accessibility: Escape closes a sheet and returns focus to its opener', async ({ page }) => {
  const opener = await openSurahSheet(page);
  await expect(opener).not.toBeFocused();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(opener).toBeFocused();
});
