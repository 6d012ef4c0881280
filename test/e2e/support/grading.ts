import type { Page } from '@playwright/test';
import type { Driver } from '../../../dev/driver/driver';
import { getButton } from './classroom';
import type { School } from './school';

export async function addStudent(driver: Driver, school: School, name: string) {
  const student = await driver.createUser(name);
  await driver.call(student, 'joinClass', { code: school.joinCode });
  return student;
}

/** `subject` is a group's answer, or `question N` when grading by student. */
export function getMarkButton(page: Page, subject: string, mark: 'Correct' | 'Incorrect') {
  return page
    .getByRole('radiogroup', { name: `Mark for ${subject}`, exact: true })
    .getByRole('radio', { name: mark, exact: true });
}

export async function writeComment(page: Page, comment: string) {
  await getButton(page, 'Write a comment').click();
  await page.getByRole('textbox', { name: 'Comment' }).fill(comment);
  await getButton(page, 'Done').click();
}

export async function readQuiz(driver: Driver, quizId: string) {
  return (await driver.db.quizzes.doc(quizId).get()).data();
}

export async function readUnreleasedMarks(driver: Driver, quizId: string, userId: string) {
  return (await driver.db.getMarksRef(quizId, userId).get()).data()?.marks;
}
