import { expect, test } from 'vitest';

import { findNextStudentToGrade } from './roster';

function findNextIndex(statuses, currentIndex) {
  const members = statuses.map((status, index) => ({
    userId: String(index),
    role: 'student',
    status: 'active',
    workStatuses: status ? { quiz: status } : {},
  }));
  return members.indexOf(findNextStudentToGrade('quiz', members, String(currentIndex)));
}

test('the next student skips graded, held and missing work', () => {
  expect(findNextIndex(['submitted', 'submitted', 'graded', 'held', null, 'submitted'], 1)).toBe(5);
});

test('the next student after the last is the first', () => {
  expect(findNextIndex(['submitted', 'submitted'], 1)).toBe(0);
});

test('the current student is never the next one', () => {
  expect(findNextIndex(['graded', 'submitted'], 1)).toBe(-1);
});
