import { SAMPLE_QUESTIONS } from '../../dev/driver/sampleQuestions';
import { AI_LIMITS } from '../../domain/classroom/limits';
import {
  expect,
  getTextbox,
  publishDraft,
  readClassQuizzes,
  readQuestions,
  test,
} from './support/authoring';
import { getButton, getRow, getVisibleText } from './support/classroom';

test('acceptance 5: five drafted questions are pending, and Publish waits for each decision', async ({
  driver,
  openDraft,
  page,
  school,
}) => {
  await openDraft('edit', { title: '', topicId: null });
  await getRow(page, 'AI Draft').click();
  await getRow(page, 'Topic:').click();
  await page.getByRole('radio', { name: /^Madd.*All of these/ }).click();
  await page.getByRole('radio', { name: 'Medium' }).click();
  await getButton(page, 'Draft questions').click();

  await expect(getVisibleText(page, /^Pending$/)).toHaveCount(5);
  await expect(getVisibleText(page, /built-in rule finder/)).toBeVisible();
  for (const [index, decision] of [
    'Approve',
    'Reject',
    'Approve',
    'Approve',
    'Approve',
  ].entries()) {
    await expect(getVisibleText(page, `${5 - index} left to review`)).toBeVisible();
    await expect(getButton(page, 'Publish')).toBeDisabled();
    await getButton(page, decision).click();
  }
  await publishDraft(page);

  expect(await readClassQuizzes(driver, school.classId)).toMatchObject([
    { state: 'published', topicId: 'madd', questionCount: 4 },
  ]);
});

test('drafting fails at its timeout, and Retry adds to the written questions', async ({
  driver,
  openDraft,
  page,
}) => {
  await page.clock.install();
  const quizId = await openDraft('draft', { questions: [SAMPLE_QUESTIONS.short] });
  await page.route('**/draftQuiz', () => {}, { times: 1 });
  const unansweredRequest = page.waitForRequest('**/draftQuiz');
  await getButton(page, 'Draft questions').click();
  await unansweredRequest;

  await page.clock.fastForward(AI_LIMITS.draftTimeoutMs);
  await expect(page.getByRole('alert')).toHaveText('Drafting failed');
  await getButton(page, 'Retry').click();

  await expect
    .poll(async () => (await readQuestions(driver, quizId)).map(({ source }) => source))
    .toEqual(['manual', ...Array(5).fill('ai_topic')]);
});

test('a question with no key can be approved only after one is tapped', async ({
  driver,
  openDraft,
  page,
}) => {
  const quizId = await openDraft('review', {
    questions: [{ ...SAMPLE_QUESTIONS.mcq, source: 'ai_scan', answerKeys: [] }],
  });
  await expect(getButton(page, 'Approve')).toBeDisabled();

  await page.getByRole('radio', { name: 'Ikhfa' }).click();
  await getButton(page, 'Approve').click();

  await expect
    .poll(() => readQuestions(driver, quizId))
    .toMatchObject([{ answerKeys: ['Ikhfa'], reviewState: 'approved' }]);
});

test('a rejected question can be restored, edited and approved', async ({
  driver,
  openDraft,
  page,
}) => {
  const quizId = await openDraft('review', {
    questions: [{ ...SAMPLE_QUESTIONS.mcq, source: 'ai_topic' }],
  });
  await getButton(page, 'Reject').click();
  await expect(getVisibleText(page, 'Approve or add at least one question.')).toBeVisible();

  await getButton(page, 'Undo').click();
  await getButton(page, 'Edit').click();
  await getTextbox(page, 'Option 4').fill('Ikhfa haqiqi');
  await getButton(page, 'Save question').click();
  await getButton(page, 'Approve').click();

  await expect
    .poll(() => readQuestions(driver, quizId))
    .toMatchObject([{ answerKeys: ['Ikhfa haqiqi'], reviewState: 'approved' }]);
});

test('a question has the same number in Draft Review and the Quiz Builder', async ({
  openDraft,
  page,
}) => {
  const { mcq, short, truefalse, multi } = SAMPLE_QUESTIONS;
  await openDraft('edit', {
    questions: [
      short,
      truefalse,
      { ...multi, source: 'import', reviewState: 'rejected' },
      { ...mcq, source: 'import' },
    ],
  });
  await expect(getButton(page, `Edit question 3: ${mcq.prompt}`)).toBeVisible();

  await getButton(page, 'Review').click();

  await expect(getVisibleText(page, /^Question 3 · /)).toBeVisible();
});
