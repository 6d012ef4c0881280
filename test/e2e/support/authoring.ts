import type { Locator, Page } from '@playwright/test';
import type { DraftOptions, Driver } from '../../../dev/driver/driver';
import type { QuestionDocument } from '../../../domain/classroom/documents';
import { getButton } from './classroom';
import { test as baseTest, expect } from './fixtures';

type DraftPath = 'edit' | 'draft' | 'scan' | 'import' | 'bank' | 'review' | 'preview';

interface AuthoringFixtures {
  /** Creates a draft, opens one of its screens as the school's teacher, and returns its id. */
  openDraft: (path: DraftPath, options?: Partial<DraftOptions>) => Promise<string>;
}

export const test = baseTest.extend<AuthoringFixtures>({
  openDraft: ({ device, driver, school }, provide) =>
    provide(async (path, options) => {
      const [quizId] = await Promise.all([
        driver.createDraft(school.teacher, school.classId, { questions: [], ...options }),
        device.signIn(school.teacher),
      ]);
      await device.page.goto(`/quizzes/${quizId}/${path}`);
      return quizId;
    }),
});

export { expect };

export function getTextbox(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  file: { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(file);
}

export async function startQuestion(page: Page, typeName: string, prompt: string): Promise<void> {
  await getButton(page, 'Write a question').click();
  await page.getByRole('radio', { name: typeName }).click();
  await getTextbox(page, 'Question').fill(prompt);
}

export async function fillOptions(page: Page, options: readonly string[]): Promise<void> {
  for (const [index, option] of options.entries()) {
    await getTextbox(page, `Option ${index + 1}`).fill(option);
  }
}

export async function publishDraft(page: Page): Promise<void> {
  await getButton(page, 'Publish').click();
  await getButton(page, 'Publish now').click();
  await page.waitForURL(/\/classes\//);
}

export async function readQuestions(driver: Driver, quizId: string): Promise<QuestionDocument[]> {
  const { docs } = await driver.db.getQuestionsRef(quizId).orderBy('order').get();
  return docs.map((snapshot) => snapshot.data());
}

export async function readClassQuizzes(driver: Driver, classId: string) {
  const { docs } = await driver.db.quizzes.where('classId', '==', classId).get();
  return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
}
