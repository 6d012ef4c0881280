import type { Page } from '@playwright/test';
import { SAMPLE_QUESTIONS } from '../../dev/driver/sampleQuestions';
import {
  chooseOption,
  getButton,
  getHeading,
  getRow,
  getVisibleText,
  publishClassQuiz,
  QUIZ_TITLE,
} from './support/classroom';
import { expect, test } from './support/fixtures';

const { mcq, truefalse } = SAMPLE_QUESTIONS;

/** Rendering `text` throws `message` for as long as sessionStorage holds the fault. */
async function injectRenderFault(page: Page, text: string, message = 'Injected fault') {
  await page.evaluate((fault) => sessionStorage.setItem('fault', JSON.stringify(fault)), {
    text,
    message,
  });
}

test.beforeEach(async ({ page }) => {
  // The app tests each string that it renders against a pattern, to choose its font.
  await page.addInitScript(() => {
    const testPattern = RegExp.prototype.test;
    Object.assign(RegExp.prototype, {
      test(input) {
        const fault = JSON.parse(sessionStorage.getItem('fault') ?? 'null');
        if (fault && input === fault.text) throw new TypeError(fault.message);
        return testPattern.call(this, input);
      },
    });
  });
});

test('answers are intact after a crash in the player', async ({ device, page, driver, school }) => {
  await publishClassQuiz(driver, school, { questions: [mcq, truefalse] });
  await device.signIn(school.student);
  await getRow(page, QUIZ_TITLE).click();
  await chooseOption(page, 'Ikhfa');
  await injectRenderFault(page, 'Question 2 of 2');
  await getButton(page, 'Next').click();
  await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();
  await page.evaluate(() => sessionStorage.removeItem('fault'));

  await getButton(page, 'Try again').click();

  await expect(page.getByRole('radio', { name: 'Ikhfa' })).toBeChecked();
});

test('a screen that crashes at the launch URL offers a way to Home', async ({
  device,
  page,
  driver,
  school,
}) => {
  const quizId = await publishClassQuiz(driver, school);
  await device.signIn(school.student);
  await injectRenderFault(page, mcq.prompt);
  await page.goto(`/quizzes/${quizId}`);
  await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();

  await getButton(page, 'Go back').click();

  await expect(getHeading(page, school.student.name)).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('a crash outside the navigator recovers at the home screen', async ({ device, page }) => {
  await page.goto('/about');
  await getHeading(page, 'About').waitFor();
  await injectRenderFault(page, 'You’re offline. Your work is kept on this device.');
  await device.goOffline();
  await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();
  await device.goOnline();

  await getButton(page, 'Try again').click();

  await expect(getButton(page, 'Sign up')).toBeVisible();
});

test('a crash report holds no personal data', async ({ device, page, driver, school }) => {
  const { id, name, email } = school.student;
  const quizId = await publishClassQuiz(driver, school);
  const personalValues = [id, name, email, quizId, 'Ikhfa'];
  await device.signIn(school.student);
  await injectRenderFault(page, mcq.prompt, `Cannot read ${personalValues.join(' ')}`);
  const responsePromise = page.waitForResponse('**/reportCrash');

  await getRow(page, QUIZ_TITLE).click();

  const response = await responsePromise;
  const request = response.request();
  expect(response.status()).toBe(200);
  expect(request.postDataJSON().data).toEqual({
    message: 'TypeError Cannot read <redacted>',
    stack: expect.stringMatching(/^at .+:\d+:\d+\)$/m),
    screen: 'ClassQuiz',
    appVersion: expect.stringMatching(/^\d+\.\d+\.\d+$/),
    platform: 'web',
  });
  const requestText = request.postData() + JSON.stringify(await request.allHeaders());
  for (const value of [...personalValues, 'Bearer']) expect(requestText).not.toContain(value);
});
