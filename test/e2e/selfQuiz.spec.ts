import { DAY_MS } from '../../domain/api/time';
import { expect, test } from './support/fixtures';
import {
  answerCorrectly,
  getCard,
  getQuestionHeading,
  openSelfQuizSetup,
  startSelfQuiz,
  studyThreeFlashcards,
  submitPracticeQuiz,
} from './support/practice';

test('acceptance 2: a self-quiz on two topics shows a count out of 5 and saves an attempt', async ({
  device,
  page,
  driver,
}) => {
  const learner = await driver.createUser('Yusra');
  await device.signIn(learner);
  await openSelfQuizSetup(page);
  await startSelfQuiz(page, ['Qalqalah', 'Iqlab'], 5);

  await answerCorrectly(page);
  await submitPracticeQuiz(page);

  await expect(page.getByText('5 of 5 correct', { exact: true })).toBeVisible();
  const attempts = driver.db.selfAttempts.where('userId', '==', learner.id);
  await expect
    .poll(async () => (await attempts.get()).docs.map((snapshot) => snapshot.data()))
    .toMatchObject([{ topicIds: ['qalqalah', 'iqlab'], correct: 5, total: 5 }]);
});

test('a second device shows the same mastery and opens the past attempt', async ({
  device,
  page,
  driver,
  openDevice,
}) => {
  const learner = await driver.createUser('Yusra');
  await device.signIn(learner);
  await getCard(page, 'Continue practice').click();
  await expect(getQuestionHeading(page, 1, 10)).toBeVisible();
  await answerCorrectly(page);
  await submitPracticeQuiz(page);
  const attempts = driver.db.selfAttempts.where('userId', '==', learner.id);
  await expect.poll(async () => (await attempts.get()).size).toBe(1);

  const tablet = await openDevice();
  await tablet.signIn(learner);
  await tablet.page.getByRole('tab', { name: 'Practice' }).click();

  await expect(tablet.page.getByRole('button', { name: /Makharij.*Mastered/ })).toBeVisible();
  await tablet.page.getByRole('button', { name: /10 of 10 correct/ }).click();
  await expect(tablet.page.getByText('10 of 10 correct', { exact: true })).toBeVisible();
});

test('review: a miss returns on a later day, on a second device too, until it is answered', async ({
  device,
  page,
  driver,
  openDevice,
}) => {
  const laterTime = Date.now() + 2 * DAY_MS;
  const learner = await driver.createUser('Yusra');
  await device.signIn(learner);
  await openSelfQuizSetup(page);
  await startSelfQuiz(page, ['Iqlab'], 5);
  await submitPracticeQuiz(page);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('Nothing to review today')).toBeVisible();
  const reviews = driver.db.users.doc(learner.id).collection('reviews');
  await expect.poll(async () => (await reviews.get()).size).toBe(1);

  await page.clock.setSystemTime(laterTime);
  await device.restartApp();
  await expect(getCard(page, 'Continue practice')).toContainText('1 rule to review');

  const tablet = await openDevice();
  await tablet.page.clock.setSystemTime(laterTime);
  await tablet.signIn(learner);
  await tablet.page.getByRole('button', { name: '1 rule to review' }).click();
  await expect(getQuestionHeading(tablet.page, 1, 2)).toBeVisible();
  await answerCorrectly(tablet.page);
  await submitPracticeQuiz(tablet.page);
  await tablet.page.getByRole('button', { name: 'Done' }).click();
  await expect(getCard(tablet.page, 'Continue practice')).toContainText('Next topic');
});

test.describe('review: with a missed rule and flashcards due', () => {
  const REVIEW_TITLE = 'Today’s review';

  test.beforeEach(async ({ device, page, driver }) => {
    await device.signIn(await driver.createUser('Yusra'));
    await openSelfQuizSetup(page);
    await startSelfQuiz(page, ['Iqlab'], 5);
    await submitPracticeQuiz(page);
    await page.getByRole('button', { name: 'Done' }).click();
    await getCard(page, 'Flashcards').click();
    await studyThreeFlashcards(page);
    await page.clock.setSystemTime(Date.now() + 30 * DAY_MS);
    await device.restartApp();
    await page.getByRole('tab', { name: 'Practice' }).click();
  });

  test('one card lists both', async ({ page }) => {
    await expect(page.getByRole('button', { name: REVIEW_TITLE })).toHaveText([
      /1 rule to review\s3 flashcards to review/,
    ]);
  });

  test('one card resumes the unfinished review', async ({ page }) => {
    await getCard(page, REVIEW_TITLE).click();
    await getQuestionHeading(page, 1, 2).waitFor();
    await answerCorrectly(page);

    await page.getByRole('button', { name: 'Close' }).click();

    await expect(page.getByRole('button', { name: REVIEW_TITLE })).toHaveText([/Question 2 of 2/]);
  });

  test('the card opens the flashcards once the rule is reviewed', async ({ page }) => {
    await getCard(page, REVIEW_TITLE).click();
    await getQuestionHeading(page, 1, 2).waitFor();
    await submitPracticeQuiz(page);
    await page.getByRole('button', { name: 'Done' }).click();

    await getCard(page, REVIEW_TITLE).click();

    await expect(page.getByRole('heading', { name: 'Card 1 of 3' })).toBeVisible();
  });
});

test('Practise my mistakes asks one question for each mistake', async ({ page }) => {
  await page.goto('/practice/setup');
  await startSelfQuiz(page, ['Qalqalah'], 5);
  await submitPracticeQuiz(page);

  await page.getByRole('button', { name: 'Practise my mistakes' }).click();

  await expect(getQuestionHeading(page, 1, 5)).toBeVisible();
  await expect(page.getByText('My mistakes', { exact: true })).toBeVisible();
});

test('starting another quiz offers to finish the unfinished one', async ({ page }) => {
  await page.goto('/practice/setup');
  await startSelfQuiz(page, ['Qalqalah'], 5);
  await answerCorrectly(page);
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Try a sample quiz' }).click();
  await page.getByRole('button', { name: 'Finish that quiz' }).click();

  await expect(getQuestionHeading(page, 5, 5)).toBeVisible();
});
