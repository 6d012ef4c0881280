import {
  expect,
  getTextbox,
  readClassQuizzes,
  readQuestions,
  startQuestion,
  test,
} from './support/authoring';
import { getButton, getRow, getVisibleText } from './support/classroom';

test('an edit made as the connection drops is saved after a restart', async ({
  device,
  driver,
  openDraft,
  page,
  school,
}) => {
  const quizId = await openDraft('edit');
  await startQuestion(page, 'Short answer', 'Name the rule.');
  await getTextbox(page, 'Correct answer').fill('Iqlab');

  await device.stallNetwork();
  await getButton(page, 'Save question').click();
  await getTextbox(page, 'Title').fill('Typed offline');
  await device.goOffline();
  await expect(getVisibleText(page, 'Kept on this device for now')).toBeVisible();
  await device.restartApp();
  await device.goOnline();

  await expect
    .poll(() => readClassQuizzes(driver, school.classId))
    .toMatchObject([{ title: 'Typed offline' }]);
  expect(await readQuestions(driver, quizId)).toMatchObject([{ prompt: 'Name the rule.' }]);
});

test('an open editor is restored after a restart', async ({ device, openDraft, page }) => {
  const quizId = await openDraft('edit');
  await startQuestion(page, 'Multiple choice', 'Which letter cau');

  await device.restartApp(`/quizzes/${quizId}/edit`);

  await expect(getTextbox(page, 'Question')).toHaveValue('Which letter cau');
});

test('double taps create one draft and one question', async ({ device, driver, page, school }) => {
  // Both clicks are dispatched in one task, so the second reaches the button before it disappears.
  const doubleTap = (name) =>
    getButton(page, name).evaluate((button) => {
      button.click();
      button.click();
    });
  await device.signIn(school.teacher);
  await page.goto(`/classes/${school.classId}`);

  await doubleTap('New quiz');
  await startQuestion(page, 'Short answer', 'Name the rule.');
  await getTextbox(page, 'Correct answer').fill('Iqlab');
  await doubleTap('Save question');
  await expect(getRow(page, 'Edit question 1')).toBeVisible();
  await expect(getVisibleText(page, 'All changes saved')).toBeVisible();

  const quizzes = await readClassQuizzes(driver, school.classId);
  expect(quizzes).toHaveLength(1);
  expect(await readQuestions(driver, quizzes[0].id)).toHaveLength(1);
});

test('an empty draft leaves nothing in the class', async ({ device, driver, page, school }) => {
  await device.signIn(school.teacher);
  await page.goto(`/classes/${school.classId}`);
  await getButton(page, 'New quiz').click();
  await expect(getVisibleText(page, 'Saves as you work')).toBeVisible();
  expect(await readClassQuizzes(driver, school.classId)).toEqual([]);

  await getTextbox(page, 'Title').fill('W');
  await getTextbox(page, 'Title').clear();
  await expect(getVisibleText(page, 'All changes saved')).toBeVisible();
  await getButton(page, 'Go back').click();

  await expect.poll(() => readClassQuizzes(driver, school.classId)).toEqual([]);
});
