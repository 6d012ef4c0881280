import { expect, test } from 'vitest';

import { buildMembership } from '../../test/support/classroomDocuments';
import { buildLargeClass } from '../../test/support/largeClass';
import { buildGradebookRow } from './gradebook';
import { buildStudentReport } from './studentReport';

function listTitles({ entries }) {
  return entries.map(({ quiz }) => quiz.title);
}

test('a report lists the quizzes since joining, oldest first', () => {
  const { quizzes, now } = buildLargeClass(0, 3);
  const student = buildMembership({ joinedAt: quizzes[2].closesAt + 1 });

  const report = buildStudentReport(buildGradebookRow(student, quizzes, now));

  expect(listTitles(report)).toEqual(['Week 2 homework', 'Week 3 homework']);
});

test('a report of more than 40 quizzes omits the oldest', () => {
  const { students, quizzes, now } = buildLargeClass(1, 45);

  const report = buildStudentReport(buildGradebookRow(students[0], quizzes, now));

  expect(listTitles(report)[0]).toBe('Week 6 homework');
});

test('a report counts the graded quizzes that it does not list', () => {
  const { quizzes, now } = buildLargeClass(0, 40);
  const student = buildMembership({ joinedAt: 0, scores: { quiz0: 90, older1: 80, older2: 70 } });

  expect(buildStudentReport(buildGradebookRow(student, quizzes, now)).omittedQuizCount).toBe(2);
});

test('a report from the newest 40 quizzes equals the report from all of them', () => {
  const { students, quizzes, now } = buildLargeClass(1, 45);

  const report = buildStudentReport(buildGradebookRow(students[0], quizzes.slice(0, 40), now));

  expect(report).toEqual(buildStudentReport(buildGradebookRow(students[0], quizzes, now)));
});
