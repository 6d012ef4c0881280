import { SAMPLE_QUESTIONS } from '../../dev/driver/sampleQuestions';
import {
  confirmDialog,
  getButton,
  getHeading,
  getRow,
  getVisibleText,
  publishClassQuiz,
  readSubmission,
} from './support/classroom';
import { expect, test } from './support/fixtures';
import { addStudent, getMarkButton, readQuiz, readUnreleasedMarks } from './support/grading';

const SHORT_ANSWER_QUIZ = { questions: [SAMPLE_QUESTIONS.short] };

test('term: marks made online and offline survive a restart', async ({
  device,
  page,
  driver,
  school,
}) => {
  const bilal = await addStudent(driver, school, 'Bilal Hassan');
  const quizId = await publishClassQuiz(driver, school, SHORT_ANSWER_QUIZ);
  await driver.submitQuiz(school.student, quizId, ['It becomes a meem']);
  await driver.submitQuiz(bilal, quizId, ['Ikhfa']);
  await device.signIn(school.teacher);
  await page.goto(`/quizzes/${quizId}/grading`);
  await getMarkButton(page, 'It becomes a meem', 'Correct').click();
  await expect(getVisibleText(page, 'Marks saved')).toBeVisible();
  await device.goOffline();
  await getMarkButton(page, 'Ikhfa', 'Incorrect').click();
  await expect(getVisibleText(page, 'Your marks are kept on this device')).toBeVisible();

  await device.restartApp(`/quizzes/${quizId}/grading`);
  await device.goOnline();

  await getButton(page, 'Back to marking').click();
  await expect(getMarkButton(page, 'It becomes a meem', 'Correct')).toBeChecked();
  await expect(getMarkButton(page, 'Ikhfa', 'Incorrect')).toBeChecked();
  await expect.poll(() => readUnreleasedMarks(driver, quizId, bilal.id)).toEqual({ q1: false });
});

test('term: a refused save of marks is shown, and Retry sends it', async ({
  device,
  page,
  driver,
  school,
}) => {
  const quizId = await publishClassQuiz(driver, school, SHORT_ANSWER_QUIZ);
  await driver.submitQuiz(school.student, quizId, ['Iqlab']);
  const { teacher, classId } = school;
  await device.signIn(teacher);
  await page.goto(`/quizzes/${quizId}/grading`);
  await getMarkButton(page, 'Iqlab', 'Correct').waitFor();
  await device.goOffline();
  await getMarkButton(page, 'Iqlab', 'Correct').click();
  await driver.call(teacher, 'updateClass', { classId, archived: true });
  await device.goOnline();
  await expect(getVisibleText(page, 'only on this device. This class is archived')).toBeVisible();

  await driver.call(teacher, 'updateClass', { classId, archived: false });
  await getButton(page, 'Retry').click();

  await expect(getVisibleText(page, 'Marks saved')).toBeVisible();
  expect(await readUnreleasedMarks(driver, quizId, school.student.id)).toEqual({ q1: true });
});

test('term: Release all leaves out held and unmarked work, and says so', async ({
  device,
  page,
  driver,
  school,
}) => {
  const heldStudent = await addStudent(driver, school, 'Bilal Hassan');
  const unmarkedStudent = await addStudent(driver, school, 'Hamza Tariq');
  const quizId = await publishClassQuiz(driver, school, SHORT_ANSWER_QUIZ);
  await driver.submitQuiz(school.student, quizId, ['Iqlab']);
  await driver.submitQuiz(unmarkedStudent, quizId, ['Ikhfa']);
  await driver.call(school.teacher, 'updateQuiz', { action: 'close', quizId });
  await driver.submitQuiz(heldStudent, quizId, ['Iqlab']);
  await device.signIn(school.teacher);
  await page.goto(`/quizzes/${quizId}/grading`);
  await getMarkButton(page, 'Iqlab', 'Correct').click();
  await getButton(page, 'Review grades').click();

  await getButton(page, 'Release all').click();
  await confirmDialog(page, 'Release now');

  await expect(getVisibleText(page, '1 grade released.')).toBeVisible();
  await expect(
    getVisibleText(page, 'Left out of Release all: 1 held · 1 not fully marked'),
  ).toBeVisible();
  const submissions = await Promise.all(
    [school.student, heldStudent, unmarkedStudent].map(({ id }) =>
      readSubmission(driver, quizId, id),
    ),
  );
  expect(submissions.map((submission) => submission?.score)).toEqual([100, null, null]);
});

for (const [choice, expectedState] of [
  ['Close and release', 'closed'],
  ['Release and stay open', 'published'],
]) {
  test(`term: ${choice} releases the grade and leaves the quiz ${expectedState}`, async ({
    device,
    page,
    driver,
    school,
  }) => {
    await addStudent(driver, school, 'Bilal Hassan');
    const quizId = await publishClassQuiz(driver, school);
    await driver.submitQuiz(school.student, quizId, ['Ikhfa']);
    await device.signIn(school.teacher);
    await page.goto(`/quizzes/${quizId}/grading`);

    await getButton(page, 'Release all').click();
    await expect(getHeading(page, '1 student can still hand in')).toBeVisible();
    await confirmDialog(page, choice);

    await expect(getVisibleText(page, '1 grade released.')).toBeVisible();
    expect(await readQuiz(driver, quizId)).toMatchObject({ state: expectedState });
  });
}

test('Back from a student opened in Review grades returns to the review', async ({
  device,
  page,
  driver,
  school,
}) => {
  const quizId = await publishClassQuiz(driver, school);
  await driver.submitQuiz(school.student, quizId, ['Ikhfa']);
  await device.signIn(school.teacher);
  await page.goto(`/quizzes/${quizId}/grading`);
  await getRow(page, school.student.name).click();
  await expect(getButton(page, 'Release grade')).toBeVisible();

  await getButton(page, 'Go back').click();

  await expect(getButton(page, 'Release all')).toBeVisible();
});
