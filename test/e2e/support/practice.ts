import { expect, type Locator, type Page } from '@playwright/test';
import { createQuestionBank, findQuestion } from '../../../domain/questions/bank';
import type { BankQuestion } from '../../../domain/questions/question';

const bank = createQuestionBank();

export function getCard(page: Page, title: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}

export function getQuestionHeading(page: Page, number: number, total: number): Locator {
  return page.getByRole('heading', { name: `Question ${number} of ${total}` });
}

/** Completes Self-Quiz Setup, which must be open. */
export async function startSelfQuiz(
  page: Page,
  topicNames: string[],
  count: number,
): Promise<void> {
  await page.getByRole('radio', { name: String(count), exact: true }).click();
  await page.getByRole('radio', { name: 'Single topics' }).click();
  for (const name of topicNames) await page.getByRole('checkbox', { name, exact: true }).click();
  await page.getByRole('button', { name: 'Start quiz' }).click();
  await expect(getQuestionHeading(page, 1, count)).toBeVisible();
}

export async function openSelfQuizSetup(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Practice' }).click();
  await getCard(page, 'Self-quiz').click();
}

/** The open quiz's questions with their keys. The app draws them at random. */
export async function readQuizQuestions(page: Page): Promise<BankQuestion[]> {
  const questionIds: string[] = await page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.endsWith('/practice/currentQuiz'));
    return JSON.parse(localStorage.getItem(key!)!).data.questionIds;
  });
  return questionIds.map((id) => findQuestion(bank, id, 'en')!);
}

export function getCorrectOption(page: Page, { type, options, answerKeys }: BankQuestion): Locator {
  const values = type === 'truefalse' ? ['true', 'false'] : options;
  return page.getByRole('radio').nth(values.indexOf(answerKeys[0]!));
}

/** Answers every question of the open quiz correctly, and stops on the last. */
export async function answerCorrectly(page: Page): Promise<void> {
  for (const [index, question] of (await readQuizQuestions(page)).entries()) {
    if (index > 0) await goToNextQuestion(page);
    if (question.type === 'short') await page.getByRole('textbox').fill(question.answerKeys[0]!);
    else await getCorrectOption(page, question).click();
  }
}

/** Uses the keyboard, because a click waits for the double-tap timeout. */
export async function goToNextQuestion(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Next', exact: true }).press('Enter');
}

/** Skips the remaining questions, submits, and waits for the result. */
export async function submitPracticeQuiz(page: Page): Promise<void> {
  const submitButton = page.getByRole('button', { name: 'Submit', exact: true });
  while (!(await submitButton.isVisible())) await goToNextQuestion(page);
  await submitButton.click();
  await page.getByRole('button', { name: 'Submit answers' }).click();
  await expect(page.getByRole('heading', { name: 'Your result' })).toBeVisible();
}

/** From the flashcard setup, studies the three cards of one family and needs help on the last. */
export async function studyThreeFlashcards(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: 'Other mergers' }).click();
  await page.getByRole('button', { name: 'Start flashcards' }).click();
  for (const mark of ['Knew it', 'Knew it', 'Needed help']) {
    await page.getByRole('button', { name: 'Reveal' }).click();
    await page.getByRole('button', { name: mark }).click();
  }
  await expect(page.getByText('2 of 3 without help', { exact: true })).toBeVisible();
}
