import { SAMPLE_QUESTIONS } from '../../dev/driver/sampleQuestions';
import {
  expect,
  fillOptions,
  getTextbox,
  publishDraft,
  readClassQuizzes,
  readQuestions,
  startQuestion,
  test,
} from './support/authoring';
import { getButton, getVisibleText } from './support/classroom';

const { mcq, short, multi } = SAMPLE_QUESTIONS;

test('term: a quiz is copied to two other classes as drafts', async ({
  driver,
  openDraft,
  page,
  school,
}) => {
  const classNames = ['Year 4', 'Year 5'];
  const classes = await Promise.all(
    classNames.map((name) => driver.createClass(school.teacher, name)),
  );
  await openDraft('edit', { title: 'Week 1', questions: [mcq, short] });

  await getButton(page, 'Copy to classes').click();
  for (const name of classNames) await page.getByRole('checkbox', { name }).click();
  await getButton(page, 'Copy').click();
  await expect(getVisibleText(page, /^Copied to/)).toHaveCount(2);

  for (const { classId } of classes) {
    const quizzes = await readClassQuizzes(driver, classId);
    expect(quizzes).toMatchObject([{ title: 'Week 1', state: 'draft' }]);
    expect(await readQuestions(driver, quizzes[0].id)).toMatchObject([mcq, short]);
  }
});

test('term: bank questions are added approved, in the chosen language', async ({
  driver,
  openDraft,
  page,
}) => {
  const quizId = await openDraft('bank', { topicId: 'qalqalah' });

  await page.getByRole('radio', { name: 'العربية' }).click();
  await page.getByRole('checkbox', { name: /Key: / }).nth(0).click();
  await page.getByRole('checkbox', { name: /Key: / }).nth(1).click();
  await getButton(page, 'Add to quiz').click();

  const expected = {
    source: 'bank',
    reviewState: 'approved',
    prompt: expect.not.stringMatching(/[a-z]/),
  };
  await expect.poll(() => readQuestions(driver, quizId)).toMatchObject([expected, expected]);
});

test('term: a preview is scored and creates no submission', async ({
  driver,
  openDraft,
  page,
  school,
}) => {
  await openDraft('edit', { questions: [mcq, short] });

  await getButton(page, 'Preview as a student').click();
  await page.getByRole('radio', { name: 'Ikhfa' }).click();
  await getButton(page, 'Next').click();
  await getTextbox(page, 'Your answer').fill('Izhar');
  await getButton(page, 'Submit').click();
  await getButton(page, 'Submit answers').click();

  await expect(getVisibleText(page, '1 of 2 correct')).toBeVisible();
  for (const collectionName of ['submissions', 'selfAttempts']) {
    const { size } = await driver.db.firestore
      .collection(collectionName)
      .where('userId', '==', school.teacher.id)
      .get();
    expect(size).toBe(0);
  }
});

test('term: a choose-all-that-apply question is published with every key', async ({
  driver,
  openDraft,
  page,
}) => {
  const quizId = await openDraft('edit');

  await startQuestion(page, 'Choose all that apply', multi.prompt);
  await fillOptions(page, multi.options);
  await page.getByRole('checkbox', { name: 'Option 1 is correct' }).click();
  await page.getByRole('checkbox', { name: 'Option 3 is correct' }).click();
  await getButton(page, 'Save question').click();
  await publishDraft(page);

  const { keys } = (await driver.db.getKeyRef(quizId).get()).data();
  expect(Object.values(keys)).toMatchObject([{ answerKeys: multi.answerKeys }]);
});

test('term: a co-teacher sees a draft read-only and is told why', async ({
  device,
  driver,
  page,
  school,
}) => {
  const { teacher, student: coTeacher, classId } = school;
  await driver.call(teacher, 'setMember', { classId, userId: coTeacher.id, role: 'teacher' });
  const quizId = await driver.createDraft(teacher, classId, { questions: [mcq] });

  await device.signIn(coTeacher);
  await page.goto(`/quizzes/${quizId}/edit`);

  await expect(getVisibleText(page, /^Another teacher is writing this draft/)).toBeVisible();
  await expect(getVisibleText(page, mcq.prompt)).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Edit question|Write a question|Publish/ }),
  ).toHaveCount(0);
});
