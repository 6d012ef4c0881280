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
import { getButton, getRow, getVisibleText } from './support/classroom';

const { mcq, truefalse, short } = SAMPLE_QUESTIONS;

test('a teacher writes and publishes a quiz with three types and an ayah', async ({
  device,
  driver,
  page,
  school,
}) => {
  await device.signIn(school.teacher);
  await page.goto(`/classes/${school.classId}`);
  await getButton(page, 'New quiz').click();
  await getTextbox(page, 'Title').pressSequentially('Week 1');
  await getRow(page, 'Topic:').click();
  await page.getByRole('radio', { name: /^Noon sakinah/ }).click();

  await startQuestion(page, 'Multiple choice', 'Which rule is highlighted?');
  await getButton(page, 'Quote an ayah').click();
  await getTextbox(page, 'Ayah').fill('113:2');
  await page.getByRole('checkbox').nth(1).click();
  await page.getByRole('checkbox').nth(0).click();
  await expect(getVisibleText(page, 'Ikhfa haqiqi')).toBeVisible();
  await getButton(page, 'Use this ayah').click();
  await fillOptions(page, ['Izhar', 'Ikhfa', 'None of the above']);
  await page.getByRole('radio', { name: 'Option 2 is correct' }).click();
  await getButton(page, 'Save question').click();

  await startQuestion(page, 'True or false', truefalse.prompt);
  await page.getByRole('radio', { name: 'True', exact: true }).click();
  await getButton(page, 'Save question').click();

  await startQuestion(page, 'Short answer', short.prompt);
  await getTextbox(page, 'Correct answer').fill('Iqlab');
  await getButton(page, 'Accept another answer').click();
  await getTextbox(page, 'Accepted answer 2').fill('قلب');
  await getButton(page, 'Save question').click();
  await publishDraft(page);

  const quizzes = await readClassQuizzes(driver, school.classId);
  expect(quizzes).toMatchObject([
    { title: 'Week 1', topicId: 'noon', state: 'published', questionCount: 3 },
  ]);
  expect(await readQuestions(driver, quizzes[0].id)).toMatchObject([
    {
      options: ['Izhar', 'Ikhfa', 'None of the above'],
      answerKeys: ['Ikhfa'],
      ayah: { ref: '113:2', words: [0, 1] },
    },
    { type: 'truefalse', answerKeys: ['true'] },
    { type: 'short', answerKeys: ['Iqlab', 'قلب'] },
  ]);
});

test('a due time set in Karachi is stored in UTC and shown in each local time', async ({
  driver,
  openDevice,
  school,
}) => {
  const quizId = await driver.createDraft(school.teacher, school.classId, { questions: [mcq] });
  async function openBuilder(timeZone) {
    const device = await openDevice({ timeZone });
    await device.signIn(school.teacher);
    await device.page.goto(`/quizzes/${quizId}/edit`);
    return device.page;
  }
  const [karachiPage, londonPage] = await Promise.all(
    ['Asia/Karachi', 'Europe/London'].map(openBuilder),
  );

  await getButton(karachiPage, 'Add a due date').click();
  await getTextbox(karachiPage, 'Due date').fill('2027-01-16T20:00');
  await expect(getTextbox(londonPage, 'Due date')).toHaveValue('2027-01-16T15:00');
  await getTextbox(londonPage, 'Title').fill('Saved again');
  await expect(getTextbox(karachiPage, 'Title')).toHaveValue('Saved again');

  await expect(getTextbox(karachiPage, 'Due date')).toHaveValue('2027-01-16T20:00');
  const [quiz] = await readClassQuizzes(driver, school.classId);
  expect(quiz.dueAt.toDate().toISOString()).toBe('2027-01-16T15:00:00.000Z');
});

test('invalid settings are explained inline and disable Publish', async ({ openDraft, page }) => {
  await openDraft('edit', { questions: [mcq] });

  await getButton(page, 'Add a due date').click();
  await getTextbox(page, 'Due date').fill('2020-01-01T09:00');
  await expect(page.getByRole('alert')).toHaveText('The due date has passed. Choose a later one.');
  await expect(getButton(page, 'Publish')).toBeDisabled();

  await getButton(page, 'Remove due date').click();
  await getTextbox(page, 'Title').fill('a'.repeat(121));
  await expect(page.getByRole('alert')).toHaveText('Use at most 120 characters.');
  await expect(getButton(page, 'Publish')).toBeDisabled();
});

test('an invalid question is explained inline and keeps its text', async ({ openDraft, page }) => {
  const longPrompt = 'word '.repeat(201);
  await openDraft('edit');
  await startQuestion(page, 'Multiple choice', longPrompt);
  await fillOptions(page, ['Izhar', 'Ikhfa']);

  await getButton(page, 'Save question').click();

  await expect(getVisibleText(page, 'Set the correct answer.')).toBeVisible();
  await expect(getVisibleText(page, 'Use at most 1000 characters.')).toBeVisible();
  await expect(getTextbox(page, 'Question')).toHaveValue(longPrompt);
});

test('moving, deleting and undoing change the saved list', async ({ driver, openDraft, page }) => {
  const approvedImport = { ...short, source: 'import', reviewState: 'approved' };
  const quizId = await openDraft('edit', { questions: [mcq, approvedImport, truefalse] });
  const readTypes = async () => (await readQuestions(driver, quizId)).map(({ type }) => type);

  await getButton(page, 'Move question 2 up').click();
  await getButton(page, 'More for question 1').click();
  await getButton(page, 'Delete question').click();
  await expect.poll(readTypes).toEqual(['mcq', 'truefalse']);

  await getButton(page, 'Undo').click();
  await expect.poll(readTypes).toEqual(['short', 'mcq', 'truefalse']);
});

test('a deleted draft is removed from its class', async ({ driver, openDraft, page, school }) => {
  await openDraft('edit', { questions: [mcq] });

  await getButton(page, 'Delete draft').click();
  await getButton(page, 'Delete').click();

  await page.waitForURL(/\/classes\//);
  expect(await readClassQuizzes(driver, school.classId)).toEqual([]);
});
