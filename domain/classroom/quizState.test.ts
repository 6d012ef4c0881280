import { describe, expect, it } from 'vitest';

import {
  countPersonalDeadlines,
  getEffectiveQuizState,
  getStudentDeadline,
  getStudentQuizStatus,
  shouldConfirmRelease,
} from './quizState';

const QUIZ = { id: 'quiz', state: 'published', dueAt: 500, closesAt: 500, firstReleasedAt: null };
const MEMBERSHIP = { workStatuses: {}, retryDeadlines: {}, classArchived: false };
const RETRY = { ...MEMBERSHIP, workStatuses: { quiz: 'graded' }, retryDeadlines: { quiz: 700 } };

it('closes a quiz just after its due time', () => {
  expect([500, 501].map((now) => getEffectiveQuizState(QUIZ, now))).toEqual([
    'published',
    'closed',
  ]);
});

it.each([
  ['open', {}, 400],
  ['missed', {}, 600],
  ['missed', { classArchived: true }, 400],
  ['submitted', { workStatuses: { quiz: 'held' } }, 600],
  ['retry', RETRY, 600],
  ['graded', RETRY, 701],
  ['open', { retryDeadlines: { quiz: 700 } }, 600],
  ['missed', { retryDeadlines: { quiz: 700 } }, 701],
])('gives a student the status %s for %j at %i', (expected, membership, now) => {
  expect(getStudentQuizStatus(QUIZ, { ...MEMBERSHIP, ...membership }, now)).toBe(expected);
});

it("uses a retry's deadline until it expires", () => {
  expect([600, 701].map((now) => getStudentDeadline(QUIZ, RETRY, now))).toEqual([700, 500]);
});

it('ignores an extension that ends before the quiz closes', () => {
  expect(getStudentDeadline(QUIZ, { ...MEMBERSHIP, retryDeadlines: { quiz: 450 } }, 400)).toBe(500);
});

describe('shouldConfirmRelease', () => {
  it.each([
    ['others can still submit', true, QUIZ, 1, 400],
    ['everyone has handed in', false, QUIZ, 0, 400],
    ['the quiz is closed', false, QUIZ, 1, 600],
    ['keys are already out', false, { ...QUIZ, firstReleasedAt: 300 }, 1, 400],
  ])('when %s is %s', (_, expected, quiz, missingCount, now) => {
    expect(shouldConfirmRelease(quiz, missingCount, now)).toBe(expected);
  });
});

it('counts only the unexpired personal deadlines of a closed quiz', () => {
  const students = [{}, { quiz: 550 }, { quiz: 700 }].map((retryDeadlines) => ({
    ...MEMBERSHIP,
    retryDeadlines,
  }));
  expect(countPersonalDeadlines(QUIZ, students, 600)).toBe(1);
});
