import { expect, test } from 'vitest';

import { buildReviewSections, findNextPending } from './reviewSections';

function createQuestions(reviewStates) {
  return reviewStates.map((reviewState, index) => ({ id: `q${index}`, reviewState }));
}

test.each([
  [undefined, 'q0'],
  ['q1', 'q2'],
  ['q3', 'q0'],
])('the next pending question after %s is %s', (previousId, expectedId) => {
  const questions = createQuestions(['pending', 'approved', 'pending', 'rejected']);
  expect(findNextPending(questions, previousId).id).toBe(expectedId);
});

test('the expanded question has its own section, and the others hold at most ten', () => {
  const sections = buildReviewSections(createQuestions(Array(15).fill('pending')), 'q2');
  expect(sections.map(({ questions }) => questions.length)).toEqual([2, 1, 7, 5]);
});

test('expanding the next question leaves later sections unchanged', () => {
  const questions = createQuestions(Array(15).fill('pending'));
  expect(buildReviewSections(questions, 'q3').at(-1)).toEqual(
    buildReviewSections(questions, 'q2').at(-1),
  );
});
