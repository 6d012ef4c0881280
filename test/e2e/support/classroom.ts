import type { Page } from '@playwright/test';
import type { DraftOptions, Driver } from '../../../dev/driver/driver';
import { SAMPLE_QUESTIONS } from '../../../dev/driver/sampleQuestions';
import type { School } from './school';

export const QUIZ_TITLE = 'Week 4 homework';

/** Publishes one multiple-choice question whose key is Ikhfa, unless `options` says otherwise. */
export function publishClassQuiz(
  driver: Driver,
  school: School,
  options: Partial<DraftOptions> = {},
) {
  return driver.publishQuiz(school.teacher, school.classId, {
    title: QUIZ_TITLE,
    questions: [SAMPLE_QUESTIONS.mcq],
    ...options,
  });
}

export function releaseGrade(driver: Driver, school: School, quizId: string, comment?: string) {
  return driver.call(school.teacher, 'gradeSubmissions', {
    quizId,
    grades: [{ userId: school.student.id, attempt: 1, comment }],
    release: true,
  });
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

/** The pressable row or card whose name contains `text`. */
export function getRow(page: Page, text: string) {
  return page.getByRole('button', { name: text });
}

/** Screens lower in the stack stay in the DOM, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function confirmDialog(page: Page, buttonName: string) {
  return page.getByRole('dialog').getByRole('button', { name: buttonName, exact: true }).click();
}

export function openClassesTab(page: Page) {
  return page.getByRole('tab', { name: 'Classes' }).click();
}

export async function openClass(page: Page, className: string) {
  await openClassesTab(page);
  await getHeading(page, 'Classes').waitFor();
  await getRow(page, className).click();
}

export function chooseOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export async function submitAnswers(page: Page) {
  await getButton(page, 'Submit').click();
  await confirmDialog(page, 'Submit answers');
}

export async function readSubmission(driver: Driver, quizId: string, userId: string) {
  return (await driver.db.getSubmissionRef(quizId, userId).get()).data();
}
