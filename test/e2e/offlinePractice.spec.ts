import type { Page } from '@playwright/test';
import { WRITTEN_QUESTIONS } from '../../content/questions';
import { expect, test } from './support/fixtures';
import {
  answerCorrectly,
  getCard,
  getCorrectOption,
  getQuestionHeading,
  goToNextQuestion,
  openSelfQuizSetup,
  readQuizQuestions,
  startSelfQuiz,
  studyThreeFlashcards,
  submitPracticeQuiz,
} from './support/practice';

function writeQuizRow(page: Page, ownerId: string, text: string) {
  const key = `shaddah/durable/${ownerId}/practice/currentQuiz`;
  return page.evaluate((row) => localStorage.setItem(row.key, row.text), { key, text });
}

/** A stored quiz of ten unanswered questions, of which only the eighth is typed. */
function buildQuizRow() {
  const questions = WRITTEN_QUESTIONS.filter(({ topicId }) => topicId.startsWith('madd-'));
  const questionIds = questions
    .filter(({ type }) => type === 'mcq')
    .slice(0, 10)
    .map(({ id }) => id);
  questionIds[7] = questions.find(({ type }) => type === 'short')!.id;
  const data = {
    id: crypto.randomUUID(),
    request: { kind: 'self', topicIds: ['madd'], count: 10 },
    language: 'en',
    questionIds,
    questionIndex: 0,
    responses: {},
    submittedAt: null,
  };
  return JSON.stringify({ version: 1, data });
}

test('offline: a guest reads a lesson, takes its quiz and studies flashcards from a cold start', async ({
  device,
  page,
}) => {
  await device.goOffline();
  await page.goto('/');
  await getCard(page, 'Lessons and flashcards').click();

  await getCard(page, 'Flashcards').click();
  await studyThreeFlashcards(page);
  await page.getByRole('button', { name: 'Done' }).click();
  await getCard(page, 'Qalqalah').click();
  await page.getByRole('button', { name: 'Quiz me' }).click();
  await expect(getQuestionHeading(page, 1, 10)).toBeVisible();
  await answerCorrectly(page);
  await submitPracticeQuiz(page);

  await expect(page.getByText('10 of 10 correct')).toBeVisible();
});

test("offline: a learner's practice survives a restart and arrives once", async ({
  device,
  page,
  driver,
}) => {
  const learner = await driver.createUser('Yusra');
  await device.signIn(learner);
  await device.goOffline();
  await device.restartApp();
  await getCard(page, 'Flashcards').click();
  await studyThreeFlashcards(page);
  await page.getByRole('button', { name: 'Done' }).click();
  await openSelfQuizSetup(page);
  await startSelfQuiz(page, ['Iqlab'], 5);
  await submitPracticeQuiz(page);
  await device.restartApp();
  await expect(page.getByText('1-day streak')).toBeVisible();
  await expect(getCard(page, 'Flashcards')).toContainText('Last time: 2 of 3 without help');

  await device.goOnline();
  await page.waitForFunction(
    () => !Object.keys(localStorage).some((key) => key.includes('/outbox/')),
  );

  const { selfAttempts, flashcardSessions, users } = driver.db;
  expect((await selfAttempts.where('userId', '==', learner.id).get()).size).toBe(1);
  expect((await flashcardSessions.where('userId', '==', learner.id).get()).size).toBe(1);
  expect((await users.doc(learner.id).collection('reviews').get()).size).toBe(4);
  expect((await users.doc(learner.id).get()).data()).toMatchObject({
    streakDays: 1,
    topicResults: { iqlab: [{ correct: 0, total: 5 }] },
  });
});

test('offline: a quiz reopens at its half-typed eighth answer with the first seven kept', async ({
  device,
  page,
  driver,
}) => {
  const learner = await driver.createUser('Yusra');
  await device.signIn(learner);
  await writeQuizRow(page, learner.id, buildQuizRow());
  await page.goto('/practice/quiz');
  for (const question of (await readQuizQuestions(page)).slice(0, 7)) {
    await getCorrectOption(page, question).click();
    await goToNextQuestion(page);
  }
  await page.getByRole('textbox').pressSequentially('ikh');

  await device.goOffline();
  await device.restartApp();
  await getCard(page, 'Continue practice').click();

  await expect(getQuestionHeading(page, 8, 10)).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('ikh');
  await submitPracticeQuiz(page);
  await expect(page.getByText('7 of 10 correct')).toBeVisible();
});

test('an unreadable stored quiz does not stop a new one', async ({ device, page }) => {
  await page.goto('/');
  await writeQuizRow(page, 'guest', '{"version":1,"data":{"id"');
  await device.restartApp();

  await page.getByRole('button', { name: 'Try a sample quiz' }).click();

  await expect(getQuestionHeading(page, 1, 5)).toBeVisible();
});
