import { BUNDLED_CONTENT_REVISION } from '../../content/publishedTopics';
import { TOPIC_DOCUMENT_VERSION } from '../../content/schemas';
import { getTopic } from '../../content/topics';
import { publishChangedTopics } from '../../scripts/topics/publishChangedTopics';
import { expect, test } from './support/fixtures';
import { getCard, submitPracticeQuiz } from './support/practice';

// Every device on the emulator receives the correction, so no other test may use this topic.
const CORRECTED_TOPIC = {
  ...getTopic('sifat'),
  schemaVersion: TOPIC_DOCUMENT_VERSION,
  ruleTextEn: 'The corrected explanation.',
  questions: [
    {
      id: 'sifat-01',
      topicId: 'sifat',
      difficulty: 'easy',
      type: 'truefalse',
      isTrue: false,
      prompt: { en: 'The corrected question.', ar: 'السؤال المصحح.' },
      explanation: { en: 'The corrected reason.', ar: 'التعليل المصحح.' },
    },
  ],
};

test.afterEach(({ driver }) => driver.db.firestore.doc('topics/sifat').delete());

test('a published correction reaches the lesson and the quiz, and stays offline', async ({
  device,
  page,
  driver,
}) => {
  await publishChangedTopics(driver.db.firestore, [CORRECTED_TOPIC], BUNDLED_CONTENT_REVISION);
  await page.goto('/topics');
  await getCard(page, 'Sifat').click();
  await expect(page.getByText('The corrected explanation.')).toBeVisible();

  await device.goOffline();
  await device.restartApp('/topics/sifat');
  await page.getByRole('button', { name: 'Quiz me' }).click();

  await expect(page.getByRole('heading', { name: 'The corrected question.' })).toBeVisible();
  await page.getByRole('radio', { name: 'False' }).click();
  await submitPracticeQuiz(page);
  await expect(page.getByText('1 of 1 correct')).toBeVisible();
});
