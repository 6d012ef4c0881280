import type { Page } from '@playwright/test';
import { SAMPLE_QUESTIONS } from '../../dev/driver/sampleQuestions';
import {
  chooseOption,
  confirmDialog,
  getButton,
  getVisibleText,
  publishClassQuiz,
  readSubmission,
  releaseGrade,
} from './support/classroom';
import { expect, test } from './support/fixtures';
import { addStudent, readUnreleasedMarks } from './support/grading';

function getQuestionCard(page: Page, number: number) {
  return page.getByRole('group', { name: `Question ${number}`, exact: true });
}

test('term: question analysis shows the share right and the commonest wrong answer', async ({
  device,
  page,
  driver,
  school,
}) => {
  const quizId = await publishClassQuiz(driver, school);
  await Promise.all(
    ['Ikhfa', 'Idgham', 'Izhar', 'Izhar'].map(async (response, index) =>
      driver.submitQuiz(await addStudent(driver, school, `Student ${index}`), quizId, [response]),
    ),
  );
  await device.signIn(school.teacher);
  await page.goto(`/quizzes/${quizId}/submissions`);

  await getButton(page, 'Question analysis').click();

  await expect(getQuestionCard(page, 1)).toContainText('25%');
  await expect(getQuestionCard(page, 1)).toContainText(/Commonest wrong answer \(2\)\s*Izhar/);
});

test('term: correcting a key rescores released work', async ({ device, page, driver, school }) => {
  const questions = [{ ...SAMPLE_QUESTIONS.mcq, answerKeys: ['Izhar'] }];
  const quizId = await publishClassQuiz(driver, school, { questions });
  await driver.submitQuiz(school.student, quizId, ['Ikhfa']);
  await releaseGrade(driver, school, quizId);
  await device.signIn(school.teacher);
  await page.goto(`/quizzes/${quizId}/analysis`);

  await getButton(page, 'Correct the key').click();
  await chooseOption(page, 'Ikhfa');
  await confirmDialog(page, 'Save and rescore');

  await expect(getVisibleText(page, '1 released grade was rescored.')).toBeVisible();
  await expect(getQuestionCard(page, 1)).toContainText('100%');
  expect(await readSubmission(driver, quizId, school.student.id)).toMatchObject({ score: 100 });
});

test('term: correcting a short answer’s key changes unreleased marks too', async ({
  device,
  page,
  driver,
  school,
}) => {
  const questions = [{ ...SAMPLE_QUESTIONS.short, answerKeys: ['Ikhfa'] }];
  const quizId = await publishClassQuiz(driver, school, { questions });
  await driver.submitQuiz(school.student, quizId, ['iqlaab']);
  const grades = [{ userId: school.student.id, attempt: 1, marks: { q1: false } }];
  await driver.call(school.teacher, 'gradeSubmissions', { quizId, grades });
  await device.signIn(school.teacher);
  await page.goto(`/quizzes/${quizId}/analysis`);

  await getButton(page, 'Correct the key').click();
  await page.getByRole('textbox', { name: 'Accepted answers' }).fill('Iqlab');
  await confirmDialog(page, 'Save and rescore');

  await expect(getQuestionCard(page, 1)).toContainText('100%');
  expect(await readUnreleasedMarks(driver, quizId, school.student.id)).toEqual({ q1: true });
});

test('term: voiding a question rescores released work, and restoring it undoes that', async ({
  device,
  page,
  driver,
  school,
}) => {
  const questions = [SAMPLE_QUESTIONS.mcq, SAMPLE_QUESTIONS.truefalse];
  const quizId = await publishClassQuiz(driver, school, { questions });
  await driver.submitQuiz(school.student, quizId, ['Izhar', 'true']);
  await releaseGrade(driver, school, quizId);
  await device.signIn(school.teacher);
  await page.goto(`/quizzes/${quizId}/analysis`);

  await getQuestionCard(page, 1).getByRole('button', { name: 'Void' }).click();
  await confirmDialog(page, 'Void and rescore');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await readSubmission(driver, quizId, school.student.id)).toMatchObject({ score: 100 });

  await getButton(page, 'Restore').click();
  await confirmDialog(page, 'Restore and rescore');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await readSubmission(driver, quizId, school.student.id)).toMatchObject({ score: 50 });
});

test('term: Retry finishes an interrupted rescoring', async ({ device, page, driver, school }) => {
  const questions = [{ ...SAMPLE_QUESTIONS.mcq, answerKeys: ['Izhar'] }];
  const quizId = await publishClassQuiz(driver, school, { questions });
  await driver.submitQuiz(school.student, quizId, ['Ikhfa']);
  await releaseGrade(driver, school, quizId);
  await driver.db.getKeyRef(quizId).update({ 'keys.q1.answerKeys': ['Ikhfa'], regrading: true });
  await device.signIn(school.teacher);
  await page.goto(`/quizzes/${quizId}/analysis`);

  await getButton(page, 'Retry').click();

  await expect(getVisibleText(page, 'Rescoring hasn’t finished')).toBeHidden();
  expect(await readSubmission(driver, quizId, school.student.id)).toMatchObject({ score: 100 });
});
