import { SAMPLE_QUESTIONS } from '../../dev/driver/sampleQuestions';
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
  releaseGrade,
  submitAnswers,
} from './support/classroom';
import { expect, test } from './support/fixtures';
import { addStudent, getMarkButton, writeComment } from './support/grading';

test('acceptance 8: a marked and released short answer reaches the student with its comment', async ({
  device,
  page,
  openDevice,
  driver,
  school,
}) => {
  const questions = [SAMPLE_QUESTIONS.mcq, SAMPLE_QUESTIONS.short];
  await publishClassQuiz(driver, school, { questions });
  const studentDevice = await openDevice();
  const studentPage = studentDevice.page;
  await Promise.all([studentDevice.signIn(school.student), device.signIn(school.teacher)]);

  await getRow(studentPage, QUIZ_TITLE).click();
  await chooseOption(studentPage, 'Izhar');
  await getButton(studentPage, 'Next').click();
  await studentPage.getByRole('textbox', { name: 'Your answer' }).fill('iqlaab');
  await submitAnswers(studentPage);

  await openClass(page, school.className);
  await getRow(page, QUIZ_TITLE).click();
  await getRow(page, `${school.student.name} Pending`).click();
  await expect(getVisibleText(page, /^Answer\s*Izhar\s*Key\s*Ikhfa$/)).toBeVisible();
  await expect(getVisibleText(page, /^Answer\s*iqlaab\s*Key\s*Iqlab$/)).toBeVisible();
  await expect(getMarkButton(page, 'question 1', 'Incorrect')).toBeChecked();
  await expect(getButton(page, 'Release grade')).toBeDisabled();

  await getMarkButton(page, 'question 2', 'Correct').click();
  await writeComment(page, 'Revise the letters of ikhfa.');
  await getButton(page, 'Release grade').click();

  await expect(getRow(page, `${school.student.name} Score 50% Graded`)).toBeVisible();
  await expect(getVisibleText(studentPage, '50%')).toBeVisible();
  await expect(getVisibleText(studentPage, 'Revise the letters of ikhfa.')).toBeVisible();
});

test('term: a recent comment is reused for the next student in one tap', async ({
  device,
  page,
  driver,
  school,
}) => {
  const bilal = await addStudent(driver, school, 'Bilal Hassan');
  const quizId = await publishClassQuiz(driver, school);
  await driver.submitQuiz(bilal, quizId, ['Ikhfa']);
  await driver.submitQuiz(school.student, quizId, ['Ikhfa']);
  await device.signIn(school.teacher);
  await page.goto(`/quizzes/${quizId}/grading?userId=${bilal.id}`);
  await writeComment(page, 'Ma sha Allah, well done.');
  await getButton(page, 'Release grade').click();
  await expect(getHeading(page, school.student.name)).toBeVisible();

  await getButton(page, 'Ma sha Allah, well done.').click();
  await getButton(page, 'Release grade').click();

  await expect(getHeading(page, 'Graded (2)')).toBeVisible();
  expect(await readSubmission(driver, quizId, school.student.id)).toMatchObject({
    comment: 'Ma sha Allah, well done.',
  });
});

test('term: a released grade is changed and released again', async ({
  device,
  page,
  driver,
  school,
}) => {
  const quizId = await publishClassQuiz(driver, school);
  await driver.submitQuiz(school.student, quizId, ['Izhar']);
  await releaseGrade(driver, school, quizId);
  await device.signIn(school.teacher);
  await page.goto(`/quizzes/${quizId}/grading?userId=${school.student.id}`);
  await expect(getButton(page, 'Released')).toBeDisabled();

  await getMarkButton(page, 'question 1', 'Correct').click();
  await getButton(page, 'Release grade').click();

  await expect(getRow(page, 'Score 100%')).toBeVisible();
});

test('term: one student tries again, and the old score stands until it is graded', async ({
  device,
  page,
  driver,
  school,
}) => {
  const quizId = await publishClassQuiz(driver, school);
  await driver.submitQuiz(school.student, quizId, ['Izhar']);
  await releaseGrade(driver, school, quizId);
  await device.signIn(school.teacher);
  await page.goto(`/quizzes/${quizId}/grading?userId=${school.student.id}`);

  await getButton(page, 'Let them try again').click();
  await confirmDialog(page, 'Allow another try');
  await expect(getVisibleText(page, 'May try again until')).toBeVisible();
  await driver.submitQuiz(school.student, quizId, ['Ikhfa']);
  await expect(getVisibleText(page, 'Try 2')).toBeVisible();
  expect(await readSubmission(driver, quizId, school.student.id)).toMatchObject({ score: 0 });
  await getButton(page, 'Release grade').click();

  await expect(getRow(page, 'Score 100%')).toBeVisible();
});

test('term: held work shows its reason and is released once accepted', async ({
  device,
  page,
  driver,
  school,
}) => {
  const quizId = await publishClassQuiz(driver, school);
  await driver.call(school.teacher, 'updateQuiz', { action: 'close', quizId });
  await driver.submitQuiz(school.student, quizId, ['Ikhfa']);
  await device.signIn(school.teacher);
  await page.goto(`/quizzes/${quizId}/submissions`);

  await getRow(page, 'Finished after the quiz was closed early').click();
  await getButton(page, 'Accept work').click();
  await getButton(page, 'Release grade').click();

  await expect(getRow(page, 'Score 100% · Arrived late')).toBeVisible();
});

test('term: the release warns about a student with more time only until their deadline', async ({
  device,
  page,
  driver,
  school,
}) => {
  const bilal = await addStudent(driver, school, 'Bilal Hassan');
  const quizId = await publishClassQuiz(driver, school);
  await driver.submitQuiz(school.student, quizId, ['Ikhfa']);
  await driver.call(school.teacher, 'updateQuiz', { action: 'close', quizId });
  await page.clock.install();
  await device.signIn(school.teacher);
  // Less than the minute after which the screen reads the clock anyway.
  const extensionMs = 20_000;
  const dueAt = Date.now() + extensionMs;
  await driver.call(school.teacher, 'grantRetry', { quizId, userId: bilal.id, dueAt });
  await page.goto(`/quizzes/${quizId}/grading?userId=${school.student.id}`);
  const warning = getVisibleText(page, 'Students with more time who have not handed in: 1.');

  await getButton(page, 'Release grade').click();
  await expect(warning).toBeVisible();
  await page.clock.fastForward(extensionMs);

  await expect(warning).toBeHidden();
});
