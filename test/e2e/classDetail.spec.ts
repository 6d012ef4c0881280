import type { Page } from '@playwright/test';
import { SAMPLE_QUESTIONS } from '../../dev/driver/sampleQuestions';
import { DAY_MS } from '../../domain/api/time';
import { waitForStoredText } from './support/account';
import { expect, getTextbox, publishDraft, test } from './support/authoring';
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
  releaseGrade,
  submitAnswers,
} from './support/classroom';
import type { Device } from './support/device';
import { addStudent } from './support/grading';

const DRAFT = { title: QUIZ_TITLE, questions: [SAMPLE_QUESTIONS.mcq] };

/** Offline, the refetch on focus cannot correct a stale row before the assertion reads it. */
async function goBackOffline(device: Device, buttonName = 'Go back') {
  await device.goOffline();
  await getButton(device.page, buttonName).click();
  await getHeading(device.page, 'Quizzes').waitFor();
}

function waitForDraftSave(page: Page) {
  return getVisibleText(page, 'All changes saved').waitFor();
}

test.describe('a teacher who returns to Class Detail', () => {
  test.beforeEach(({ device, school }) => device.signIn(school.teacher));

  test('sees a new draft', async ({ device, page, school }) => {
    await openClass(page, school.className);
    await getVisibleText(page, 'No quizzes yet').waitFor();
    await getButton(page, 'New quiz').click();
    await getTextbox(page, 'Title').fill('Week 5');
    await waitForDraftSave(page);

    await goBackOffline(device);

    await expect(getRow(page, 'Week 5')).toContainText('Draft');
  });

  test('sees a title that is still in the outbox', async ({ device, page, driver, school }) => {
    await driver.createDraft(school.teacher, school.classId, DRAFT);
    await openClass(page, school.className);
    await getRow(page, QUIZ_TITLE).click();
    await getTextbox(page, 'Title').waitFor();
    await device.goOffline();
    await getTextbox(page, 'Title').fill('Week 5');

    await getButton(page, 'Go back').click();

    await expect(getRow(page, 'Week 5')).toContainText('Draft');
  });

  test('sees how many questions are left to review', async ({ device, page, driver, school }) => {
    const question = { ...SAMPLE_QUESTIONS.mcq, source: 'ai_topic' as const };
    const draft = { ...DRAFT, questions: [question, question] };
    await driver.createDraft(school.teacher, school.classId, draft);
    await openClass(page, school.className);
    await getRow(page, '2 questions to review').click();
    await getButton(page, 'Review').click();
    await getButton(page, 'Approve').click();
    await getButton(page, 'Open Quiz Builder').click();
    await waitForDraftSave(page);

    await goBackOffline(device);

    await expect(getRow(page, QUIZ_TITLE)).toContainText('1 question to review');
  });

  test('sees a copy made in the same class', async ({ device, page, driver, school }) => {
    await driver.createDraft(school.teacher, school.classId, DRAFT);
    await openClass(page, school.className);
    await getRow(page, QUIZ_TITLE).click();
    await getButton(page, 'Copy to classes').click();
    await page.getByRole('checkbox', { name: school.className }).check();
    await getButton(page, 'Copy').click();
    await getVisibleText(page, /^Copied to/).waitFor();
    await confirmDialog(page, 'Close');

    await goBackOffline(device);

    await expect(getRow(page, QUIZ_TITLE)).toHaveCount(2);
  });

  test('does not see a deleted draft', async ({ page, driver, school }) => {
    await driver.createDraft(school.teacher, school.classId, DRAFT);
    await openClass(page, school.className);
    await getRow(page, QUIZ_TITLE).click();

    await getButton(page, 'Delete draft').click();
    await confirmDialog(page, 'Delete');

    await expect(getVisibleText(page, 'No quizzes yet')).toBeVisible();
  });

  test('sees a draft as published', async ({ page, driver, school }) => {
    await driver.createDraft(school.teacher, school.classId, DRAFT);
    await openClass(page, school.className);
    await getRow(page, QUIZ_TITLE).click();

    await publishDraft(page);

    await expect(getRow(page, QUIZ_TITLE)).toContainText('Published');
  });

  test('sees a quiz as closed and graded by a release', async ({
    device,
    page,
    driver,
    school,
  }) => {
    await addStudent(driver, school, 'Bilal Hassan');
    const quizId = await publishClassQuiz(driver, school);
    await driver.submitQuiz(school.student, quizId, ['Ikhfa']);
    await openClass(page, school.className);
    await getRow(page, QUIZ_TITLE).click();
    await getRow(page, `${school.student.name} Pending`).click();
    await getButton(page, 'Release grade').click();
    await confirmDialog(page, 'Close and release');
    await getButton(page, 'Reopen').waitFor();
    await getRow(page, `${school.student.name} Score 100%`).waitFor();

    await goBackOffline(device);

    await expect(getRow(page, QUIZ_TITLE)).toContainText(/1 graded.*Closed/);
  });
});

test.describe('a student who returns to Class Detail', () => {
  test.beforeEach(({ device, school }) => device.signIn(school.student));

  test('sees a quiz as handed in', async ({ device, page, driver, school }) => {
    await publishClassQuiz(driver, school);
    await page.goto(`/classes/${school.classId}`);
    await getRow(page, QUIZ_TITLE).click();
    await chooseOption(page, 'Ikhfa');
    await submitAnswers(page);
    await getHeading(page, 'Received').waitFor();

    await goBackOffline(device, 'Close');

    await expect(getRow(page, QUIZ_TITLE)).toContainText('Handed in');
  });

  test('sees the grade that the result showed', async ({ page, driver, school }) => {
    const quizId = await publishClassQuiz(driver, school);
    await driver.submitQuiz(school.student, quizId, ['Ikhfa']);
    await page.goto(`/classes/${school.classId}`);
    await getRow(page, 'Handed in').click();
    await getHeading(page, 'Received').waitFor();
    await releaseGrade(driver, school, quizId);
    await getVisibleText(page, '1 of 1 correct').waitFor();

    await getButton(page, 'Close').click();

    await expect(getRow(page, QUIZ_TITLE)).toContainText('100%');
  });

  test('sees work that returned to the teacher with no notification', async ({
    device,
    page,
    driver,
    school,
  }) => {
    const { teacher, student } = school;
    const questions = [SAMPLE_QUESTIONS.mcq, SAMPLE_QUESTIONS.short];
    const quizId = await publishClassQuiz(driver, school, { questions });
    await driver.submitQuiz(student, quizId, ['Ikhfa', 'Iqlab']);
    await driver.call(teacher, 'correctKey', { quizId, questionId: 'q2', voided: true });
    await releaseGrade(driver, school, quizId);
    await waitForStoredText(page, student, 'grade_released');
    await page.goto(`/classes/${school.classId}`);
    await getRow(page, '100%').click();
    await getVisibleText(page, '1 of 1 correct').waitFor();
    await driver.call(teacher, 'correctKey', { quizId, questionId: 'q2', voided: false });
    await waitForStoredText(page, student, `"${quizId}":"submitted"`);

    await goBackOffline(device, 'Close');

    await expect(getRow(page, QUIZ_TITLE)).toContainText('Handed in');
  });

  test('sees a quiz that closed in the player as closed', async ({
    device,
    page,
    driver,
    school,
  }) => {
    const quizId = await publishClassQuiz(driver, school);
    await page.goto(`/classes/${school.classId}`);
    await getRow(page, QUIZ_TITLE).click();
    await chooseOption(page, 'Ikhfa');
    await driver.call(school.teacher, 'updateQuiz', { action: 'close', quizId });
    await getVisibleText(page, 'This quiz can’t be handed in any more').waitFor();

    await goBackOffline(device, 'Close');

    await expect(getRow(page, QUIZ_TITLE)).toContainText('Closed');
  });

  test('sees a quiz that reopened on Home as open', async ({ device, page, driver, school }) => {
    const quizId = await publishClassQuiz(driver, school);
    await driver.call(school.teacher, 'updateQuiz', { action: 'close', quizId });
    await page.goto(`/classes/${school.classId}`);
    await getRow(page, 'Closed').waitFor();
    await getButton(page, 'Go back').click();
    const dueAt = Date.now() + DAY_MS;
    await driver.call(school.teacher, 'updateQuiz', { action: 'setDueAt', quizId, dueAt });
    await getRow(page, QUIZ_TITLE).waitFor();
    await device.goOffline();

    await openClass(page, school.className);

    await expect(getRow(page, QUIZ_TITLE)).toContainText('To do');
  });
});
