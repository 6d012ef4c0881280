import { expect, test } from 'vitest';

import { buildMembership, buildPublishedQuiz } from '../../test/support/classroomDocuments';
import { buildAssignment, isHandedIn, listClosingTimes, selectDueAssignments } from './assignments';

const quiz = buildPublishedQuiz('madd', 100);
const membership = buildMembership();
const retryMembership = buildMembership({
  workStatuses: { madd: 'graded' },
  scores: { madd: 40 },
  retryDeadlines: { madd: 300 },
});

test.each([
  ['waiting', 'waiting'],
  ['refused', 'refused'],
  ['received', 'submitted'],
] as const)('a %s submission has status %s after the quiz closes', (deliveryStatus, expected) => {
  expect(buildAssignment(quiz, membership, deliveryStatus, 200).status).toBe(expected);
});

test('a closed quiz with no submission is not handed in', () => {
  expect(isHandedIn(buildAssignment(quiz, membership, undefined, 200))).toBe(false);
});

test('a retry has its own deadline and keeps the released score', () => {
  const assignment = buildAssignment(quiz, retryMembership, undefined, 200);
  expect(assignment).toMatchObject({ status: 'retry', dueAt: 300, score: 40 });
});

test('a retry that waits in the outbox is no longer due', () => {
  expect(selectDueAssignments([buildAssignment(quiz, retryMembership, 'waiting', 200)])).toEqual(
    [],
  );
});

test('due assignments are ordered by deadline, with undated ones last', () => {
  const assignments = [null, 300, 50, 200].map((dueAt) =>
    buildAssignment(buildPublishedQuiz('madd', dueAt), membership, undefined, 100),
  );
  expect(selectDueAssignments(assignments).map(({ dueAt }) => dueAt)).toEqual([200, 300, null]);
});

test('closing times include the retry deadline', () => {
  expect(listClosingTimes(quiz, retryMembership)).toEqual([100, 300]);
});
