import { SAMPLE_QUESTIONS } from '../../dev/driver/sampleQuestions';
import { DAY_MS, MINUTE_MS } from '../../domain/api/time';
import {
  chooseOption,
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
import { recordResponses } from './support/recordResponses';

test('a student never sees a draft', async ({ device, page, driver, school }) => {
  const draft = { title: QUIZ_TITLE, questions: [SAMPLE_QUESTIONS.mcq] };
  const quizId = await driver.createDraft(school.teacher, school.classId, draft);
  await device.signIn(school.student);

  await openClass(page, school.className);
  await expect(getVisibleText(page, 'No quizzes yet')).toBeVisible();

  await page.goto(`/quizzes/${quizId}`);
  await expect(getVisibleText(page, 'This quiz is gone')).toBeVisible();
});

test('no response to a student contains a key before the grade is released', async ({
  device,
  page,
  driver,
  school,
}) => {
  const solution = { answerKeys: ['secret-key'], explanation: 'secret-explanation' };
  const questions = [{ ...SAMPLE_QUESTIONS.short, ...solution }];
  const quizId = await publishClassQuiz(driver, school, { questions });
  const getResponseText = await recordResponses(page);
  await device.signIn(school.student);
  await getRow(page, QUIZ_TITLE).click();
  await submitAnswers(page);
  await expect.poll(() => getResponseText().includes('"previousAttemptIds"')).toBe(true);

  expect(getResponseText().includes(SAMPLE_QUESTIONS.short.prompt)).toBe(true);
  expect(getResponseText().match(/secret-(key|explanation)/g)).toBeNull();

  await releaseGrade(driver, school, quizId);
  await expect.poll(() => getResponseText().includes('secret-key')).toBe(true);
});

test('an open result changes from Received to the grade and the comment', async ({
  device,
  page,
  driver,
  school,
}) => {
  const quizId = await publishClassQuiz(driver, school);
  await driver.submitQuiz(school.student, quizId, ['Izhar']);
  await device.signIn(school.student);
  await page.goto(`/quizzes/${quizId}`);
  await expect(getHeading(page, 'Received')).toBeVisible();

  await releaseGrade(driver, school, quizId, 'Listen for the ghunnah.');

  await expect(getVisibleText(page, '0 of 1 correct')).toBeVisible();
  await expect(getVisibleText(page, 'Correct answer: Ikhfa')).toBeVisible();
  await expect(getVisibleText(page, 'Listen for the ghunnah.')).toBeVisible();
});

test('a teacher who opens a quiz link is taken to Submissions', async ({
  device,
  page,
  driver,
  school,
}) => {
  const quizId = await publishClassQuiz(driver, school);
  await device.signIn(school.teacher);

  await page.goto(`/quizzes/${quizId}`);

  await expect(page).toHaveURL(`/quizzes/${quizId}/submissions`);
});

test('a quiz closes at its due time in the player and the list, with no refresh', async ({
  device,
  page,
  driver,
  school,
}) => {
  await publishClassQuiz(driver, school, { dueAt: Date.now() + 10 * MINUTE_MS });
  await page.clock.install();
  await device.signIn(school.student);
  await openClass(page, school.className);
  await getRow(page, QUIZ_TITLE).click();
  await chooseOption(page, 'Ikhfa');

  await page.clock.fastForward(11 * MINUTE_MS);

  await expect(getVisibleText(page, 'This quiz can’t be handed in any more')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(getRow(page, QUIZ_TITLE)).toContainText('Closed');
});

test('a retry granted on a closed quiz opens a blank attempt', async ({
  device,
  page,
  driver,
  school,
}) => {
  const { teacher, student } = school;
  const quizId = await publishClassQuiz(driver, school);
  await device.signIn(student);
  await getRow(page, QUIZ_TITLE).click();
  await chooseOption(page, 'Izhar');
  await submitAnswers(page);
  await expect(getHeading(page, 'Received')).toBeVisible();
  await driver.call(teacher, 'updateQuiz', { action: 'close', quizId });

  await driver.call(teacher, 'grantRetry', {
    quizId,
    userId: student.id,
    dueAt: Date.now() + DAY_MS,
  });
  await getButton(page, 'Try again').click();

  await expect(page.getByRole('radio', { name: 'Izhar' })).not.toBeChecked();
  await chooseOption(page, 'Ikhfa');
  await submitAnswers(page);
  await expect
    .poll(() => readSubmission(driver, quizId, student.id))
    .toMatchObject({ attempt: 2, answers: [{ response: 'Ikhfa' }] });
});
