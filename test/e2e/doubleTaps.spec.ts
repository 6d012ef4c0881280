import { getButton } from './support/classroom';
import { expect, test } from './support/fixtures';
import { getQuestionHeading } from './support/practice';

test('a double tap on Next skips no question', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Try a sample quiz').click();

  await getButton(page, 'Next').dblclick();

  await expect(getQuestionHeading(page, 2, 5)).toBeVisible();
});

test('a double tap on Reveal does not mark the flashcard', async ({ page }) => {
  await page.goto('/topics/iqlab');
  await getButton(page, 'Flashcards').click();

  await getButton(page, 'Reveal').dblclick();

  await expect(getButton(page, 'Knew it')).toBeVisible();
});
