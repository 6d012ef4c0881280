import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/api/time';
import {
  chooseOption,
  confirmDialog,
  getButton,
  getHeading,
  getRow,
  getVisibleText,
  publishClassQuiz,
  QUIZ_TITLE,
  readSubmission,
  releaseGrade,
  submitAnswers,
} from './support/classroom';
import { expect, test } from './support/fixtures';
import { addStudent, readQuiz } from './support/grading';

/** 18:00 in London on the day before summer time next ends, on the last Sunday of October. */
function getEveOfClockChange() {
  const year = new Date(Date.now() + 90 * DAY_MS).getUTCFullYear();
  const lastSunday = 31 - new Date(Date.UTC(year, 9, 31)).getUTCDay();
  return Date.UTC(year, 9, lastSunday - 1, 17);
}

test('term: case E, moving the due date by a week keeps its local time across a clock change', async ({
  device,
  page,
  driver,
  school,
}) => {
  const dueAt = getEveOfClockChange();
  const quizId = await publishClassQuiz(driver, school, { dueAt });
  await device.signIn(school.teacher);
  await page.goto(`/quizzes/${quizId}/submissions`);

  await getButton(page, 'Move due date').click();
  await getButton(page, 'A week later').click();
  await confirmDialog(page, 'Save due date');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getVisibleText(page, /^Due Sat.* 18:00$/)).toBeVisible();
  expect((await readQuiz(driver, quizId))?.dueAt?.toMillis()).toBe(dueAt + 169 * HOUR_MS);
});

test('a past due date is refused beside its field', async ({ device, page, driver, school }) => {
  const quizId = await publishClassQuiz(driver, school);
  await device.signIn(school.teacher);
  await page.goto(`/quizzes/${quizId}/submissions`);

  await getButton(page, 'Set due date').click();
  await page.getByLabel('Due date and time').fill('2020-01-01T09:00');
  await confirmDialog(page, 'Save due date');

  await expect(page.getByRole('alert')).toHaveText('The due date has passed. Choose a later one.');
});

test('term: reopening a closed quiz warns that keys are out, and admits new work', async ({
  device,
  page,
  driver,
  school,
}) => {
  const bilal = await addStudent(driver, school, 'Bilal Hassan');
  const quizId = await publishClassQuiz(driver, school);
  await driver.submitQuiz(school.student, quizId, ['Ikhfa']);
  await releaseGrade(driver, school, quizId);
  await device.signIn(school.teacher);
  await page.goto(`/quizzes/${quizId}/submissions`);
  await getButton(page, 'Close early').click();
  await confirmDialog(page, 'Close quiz');

  await getButton(page, 'Reopen').click();
  await expect(getVisibleText(page, 'Some students already have the answers')).toBeVisible();
  await confirmDialog(page, 'Reopen quiz');
  await expect(page.getByRole('dialog')).toBeHidden();
  await driver.submitQuiz(bilal, quizId, ['Ikhfa']);

  await expect(getRow(page, 'Bilal Hassan Pending')).toBeVisible();
});

test('Submissions shows the quiz as closed at its due time', async ({
  device,
  page,
  driver,
  school,
}) => {
  const quizId = await publishClassQuiz(driver, school, { dueAt: Date.now() + 10 * MINUTE_MS });
  await page.clock.install();
  await device.signIn(school.teacher);
  await page.goto(`/quizzes/${quizId}/submissions`);
  await getButton(page, 'Close early').waitFor();

  await page.clock.fastForward(11 * MINUTE_MS);

  await expect(getButton(page, 'Reopen')).toBeVisible();
});

test('term: Remind notifies only those who have not handed in', async ({
  device,
  page,
  driver,
  school,
}) => {
  const bilal = await addStudent(driver, school, 'Bilal Hassan');
  const quizId = await publishClassQuiz(driver, school);
  await driver.submitQuiz(school.student, quizId, ['Ikhfa']);
  await device.signIn(school.teacher);
  await page.goto(`/quizzes/${quizId}/submissions`);
  await expect(getHeading(page, 'Not handed in (1)')).toBeVisible();

  await getButton(page, 'Remind').click();

  await expect(getVisibleText(page, 'You can send one reminder a day.')).toBeVisible();
  const reminders = await driver.db.notifications
    .where('targetId', '==', quizId)
    .where('kind', '==', 'quiz_reminder')
    .get();
  expect(reminders.docs.map((reminder) => reminder.get('userId'))).toEqual([bilal.id]);
});

test('a student who opens the Submissions link is refused', async ({
  device,
  page,
  driver,
  school,
}) => {
  const quizId = await publishClassQuiz(driver, school);
  await device.signIn(school.student);

  await page.goto(`/quizzes/${quizId}/submissions`);

  await expect(getVisibleText(page, 'Only a teacher of this class can do this.')).toBeVisible();
});

test('term: a student who missed a closed quiz can take it once given more time', async ({
  device,
  page,
  driver,
  openDevice,
  school,
}) => {
  const quizId = await publishClassQuiz(driver, school);
  await driver.call(school.teacher, 'updateQuiz', { action: 'close', quizId });
  const studentDevice = await openDevice();
  await Promise.all([device.signIn(school.teacher), studentDevice.signIn(school.student)]);
  await page.goto(`/quizzes/${quizId}/submissions`);

  await getRow(page, 'More time').click();
  await confirmDialog(page, 'Give more time');
  await getRow(studentDevice.page, QUIZ_TITLE).click();
  await chooseOption(studentDevice.page, 'Ikhfa');
  await submitAnswers(studentDevice.page);

  await expect
    .poll(() => readSubmission(driver, quizId, school.student.id))
    .toMatchObject({ attempt: 1, arrivedLate: false, held: null });
});
