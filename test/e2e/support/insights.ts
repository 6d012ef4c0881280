import { expect, type Browser, type Page } from '@playwright/test';
import type { Driver, DriverUser } from '../../../dev/driver/driver';
import { SAMPLE_QUESTIONS } from '../../../dev/driver/sampleQuestions';
import { publishClassQuiz } from './classroom';
import type { School } from './school';

/** Responses to `publishTopicQuiz`, by their score. The wrong ones are about madd first. */
export const RESPONSES_BY_SCORE = {
  25: ['true', 'false', 'false', 'false'],
  75: ['true', 'true', 'true', 'false'],
  100: ['true', 'true', 'true', 'true'],
};

/** Two questions on iqlab, then two on madd. Every key is true. */
export function publishTopicQuiz(driver: Driver, school: School, title: string) {
  const questions = (['iqlab', 'iqlab', 'madd', 'madd'] as const).map((topicId) => ({
    ...SAMPLE_QUESTIONS.truefalse,
    topicId,
  }));
  return publishClassQuiz(driver, school, { title, questions });
}

export async function addStudent(driver: Driver, school: School, name: string) {
  const student = await driver.createUser(name);
  await driver.call(student, 'joinClass', { code: school.joinCode });
  return student;
}

export function closeQuiz(driver: Driver, school: School, quizId: string) {
  return driver.call(school.teacher, 'updateQuiz', { action: 'close', quizId });
}

interface GradedWork {
  quizId: string;
  student: DriverUser;
  score: keyof typeof RESPONSES_BY_SCORE;
  attempt?: number;
}

export async function submitAndRelease(
  driver: Driver,
  school: School,
  { quizId, student, score, attempt = 1 }: GradedWork,
) {
  await driver.submitQuiz(student, quizId, RESPONSES_BY_SCORE[score]);
  const grades = [{ userId: student.id, attempt }];
  await driver.call(school.teacher, 'gradeSubmissions', { quizId, grades, release: true });
}

/** On the quiz "Week 1", Yusra Karim scores 75 and her classmate Bilal scores 25. */
export async function gradeFirstQuiz(driver: Driver, school: School) {
  const classmate = await addStudent(driver, school, 'Bilal');
  const quizId = await publishTopicQuiz(driver, school, 'Week 1');
  await submitAndRelease(driver, school, { quizId, student: school.student, score: 75 });
  await submitAndRelease(driver, school, { quizId, student: classmate, score: 25 });
  return { quizId, classmate };
}

export function getStudentGridRow(page: Page, name: string) {
  return page.getByRole('button', { name: `${name}: ` });
}

export function getClassGridRow(page: Page) {
  return page.getByRole('group', { name: 'Class: ' });
}

/** Replaces the print dialog, which Playwright cannot operate. Call it before the app loads. */
export async function capturePrinting(page: Page) {
  const printedDocuments: string[] = [];
  await page.exposeFunction('recordPrintedHtml', (html: string) => printedDocuments.push(html));
  await page.addInitScript(() => {
    window.print = () => window.top.recordPrintedHtml(window.frameElement.srcdoc);
  });
  return async function waitForPrintedHtml() {
    await expect.poll(() => printedDocuments.length).toBe(1);
    return printedDocuments[0];
  };
}

export async function countPdfPages(browser: Browser, html: string, format: 'A4' | 'Letter') {
  const page = await browser.newPage();
  await page.setContent(html);
  const pdf = await page.pdf({ format });
  await page.close();
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}
