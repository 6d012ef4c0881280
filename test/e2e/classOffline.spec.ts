import type { Page } from '@playwright/test';
import type { Driver } from '../../dev/driver/driver';
import { SAMPLE_QUESTIONS } from '../../dev/driver/sampleQuestions';
import { HOUR_MS, MINUTE_MS } from '../../domain/api/time';
import {
  chooseOption,
  confirmDialog,
  getButton,
  getHeading,
  getRow,
  getVisibleText,
  openClass,
  publishClassQuiz,
  QUIZ_TITLE,
  readSubmission,
  submitAnswers,
} from './support/classroom';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import type { School } from './support/school';

function waitForStoredText(page: Page, text: string) {
  return page.waitForFunction(
    (expected) => Object.values(localStorage).some((row) => row.includes(expected)),
    text,
  );
}

async function signOut(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getRow(page, 'Sign out').click();
  await confirmDialog(page, 'Sign out');
  await getButton(page, 'Sign in').waitFor();
}

/** Queues the response Ikhfa offline, and reconnects after the student's removal. */
async function submitAsRemovedStudent(device: Device, driver: Driver, school: School) {
  const { teacher, student, classId } = school;
  await device.signIn(student);
  await getRow(device.page, QUIZ_TITLE).click();
  await chooseOption(device.page, 'Ikhfa');
  await device.goOffline();
  await submitAnswers(device.page);
  await driver.call(teacher, 'setMember', { classId, userId: student.id, status: 'removed' });
  await device.goOnline();
}

test('offline: a quiz seen on Home can be taken from a cold start', async ({
  device,
  page,
  driver,
  school,
}) => {
  // This ayah is outside the core text, so it needs the full text's chunk.
  const ayah = { ref: '22:61', words: [0] };
  const quizId = await publishClassQuiz(driver, school, { questions: [SAMPLE_QUESTIONS.mcq] });
  // Set after publishing, because Playwright cannot run the handler's dynamic import of the text.
  const paperRef = driver.db.getPaperRef(quizId);
  const [question] = (await paperRef.get()).get('questions');
  await paperRef.update({ questions: [{ ...question, ayah }] });
  await device.signIn(school.student);
  await waitForStoredText(page, SAMPLE_QUESTIONS.mcq.prompt);
  await device.goOffline();
  await device.restartApp();

  await getRow(page, QUIZ_TITLE).click();
  await expect(page.getByRole('img', { name: 'Highlighted' })).toBeVisible();
  await chooseOption(page, 'Ikhfa');
  await submitAnswers(page);

  await expect(getHeading(page, 'Waiting to send')).toBeVisible();
});

test('offline: work stamped before the due time is accepted once when it arrives after it', async ({
  device,
  page,
  driver,
  school,
}) => {
  const dueAt = Date.now() - 90 * MINUTE_MS;
  const submittedAt = dueAt - 2 * MINUTE_MS;
  driver.setNow(dueAt - HOUR_MS);
  const quizId = await publishClassQuiz(driver, school, { dueAt });
  await page.clock.setFixedTime(submittedAt);
  await device.signIn(school.student);
  await getRow(page, QUIZ_TITLE).click();
  await chooseOption(page, 'Ikhfa');
  await device.goOffline();
  await submitAnswers(page);
  await expect(getHeading(page, 'Waiting to send')).toBeVisible();

  await page.clock.setSystemTime(Date.now());
  await device.restartApp();
  await getRow(page, QUIZ_TITLE).click();
  await getButton(page, 'Retry').dblclick();
  await expect(getHeading(page, 'Waiting to send')).toBeVisible();
  await device.goOnline();

  await expect(getHeading(page, 'Received')).toBeVisible();
  const submission = await readSubmission(driver, quizId, school.student.id);
  expect(submission).toMatchObject({ attempt: 1, held: null, answers: [{ response: 'Ikhfa' }] });
  expect(submission?.submittedAt.toMillis()).toBe(submittedAt);
});

test('offline: work queued on a shared phone belongs only to the account that made it', async ({
  device,
  page,
  driver,
  school,
}) => {
  const sibling = await driver.createUser('Bilal Karim');
  await driver.call(sibling, 'joinClass', { code: school.joinCode });
  const quizId = await publishClassQuiz(driver, school);
  async function readStreak(userId: string) {
    return (await driver.db.users.doc(userId).get()).data()?.streakDays;
  }
  await device.signIn(school.student);
  await getRow(page, QUIZ_TITLE).click();
  await chooseOption(page, 'Ikhfa');
  await device.goOffline();
  await submitAnswers(page);
  await getButton(page, 'Done').click();
  await signOut(page);
  await device.goOnline();

  await device.signIn(sibling);
  await getRow(page, QUIZ_TITLE).click();
  await expect(page.getByRole('radio', { name: 'Ikhfa' })).not.toBeChecked();
  await getButton(page, 'Close').click();
  await signOut(page);
  await device.signIn(school.student);

  await expect
    .poll(() => readSubmission(driver, quizId, school.student.id))
    .toMatchObject({ answers: [{ response: 'Ikhfa' }] });
  await expect.poll(() => readStreak(school.student.id)).toBe(1);
  expect(await readSubmission(driver, quizId, sibling.id)).toBeUndefined();
  expect(await readStreak(sibling.id)).toBe(0);
});

test('offline: a stalled network shows the cached class list as read-only', async ({
  device,
  page,
  driver,
  school,
}) => {
  await publishClassQuiz(driver, school);
  await device.signIn(school.teacher);
  await openClass(page, school.className);
  for (const text of [QUIZ_TITLE, school.student.name, school.joinCode]) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }

  await device.stallNetwork();
  await device.restartApp(`/classes/${school.classId}`);

  await expect(getVisibleText(page, 'Read-only while you’re offline')).toBeVisible();
  await expect(getRow(page, QUIZ_TITLE)).toBeVisible();
  await expect(getRow(page, school.student.name)).toBeVisible();
  await expect(getButton(page, 'Regenerate')).toBeDisabled();
});

test('offline: a refused submission keeps its answers and succeeds on Retry', async ({
  device,
  page,
  driver,
  school,
}) => {
  const member = { classId: school.classId, userId: school.student.id };
  await publishClassQuiz(driver, school);
  await submitAsRemovedStudent(device, driver, school);
  await expect(page.getByRole('alert')).toContainText('Only a student of this class');

  await driver.call(school.teacher, 'setMember', { ...member, status: 'active' });
  await getButton(page, 'Retry').click();

  await expect(getHeading(page, 'Received')).toBeVisible();
  await expect(getVisibleText(page, /^Ikhfa$/)).toBeVisible();
});

test('offline: a refused submission offers Delete after its answers', async ({
  device,
  page,
  driver,
  school,
}) => {
  await publishClassQuiz(driver, school);

  await submitAsRemovedStudent(device, driver, school);

  await expect(getVisibleText(page, /^(Ikhfa|Delete these answers)$/)).toHaveText([
    'Ikhfa',
    'Delete these answers',
  ]);
});
