import { expect, test } from 'vitest';

import { SAMPLE_QUESTIONS } from '../../dev/driver/sampleQuestions';
import { buildDraftQuestion, buildDraftQuiz } from './draft';
import { applyDraftChanges } from './draftChanges';
import {
  buildMoveChanges,
  buildSaveChanges,
  getRemainingCapacity,
  isDraftEmpty,
} from './draftEdits';

const QUIZ = {
  ...buildDraftQuiz({ classId: 'class', authorId: 'teacher', createdAt: 1 }),
  id: 'quiz',
};

function createQuestions(orders, fields = {}) {
  const question = buildDraftQuestion(SAMPLE_QUESTIONS.mcq, 'ai_scan');
  return orders.map((order, index) => ({ ...question, ...fields, id: 'abcd'[index], order }));
}

function getIdsAfter(questions, changes) {
  return applyDraftChanges({ quiz: QUIZ, questions }, changes)
    .questions.map(({ id }) => id)
    .join('');
}

test.each([
  { orders: [0, 1, 2, 3], movedId: 'c', targetId: 'b', expected: 'acbd' },
  { orders: [0, 1, 2, 3], movedId: 'a', targetId: 'd', expected: 'bcda' },
  { orders: [2, 5, 6, 9], movedId: 'd', targetId: 'a', expected: 'dabc' },
  { orders: [1, 1, 1, 1], movedId: 'b', targetId: 'c', expected: 'acbd' },
])(
  'moving $movedId to $targetId with orders $orders gives $expected',
  ({ orders, movedId, targetId, expected }) => {
    const questions = createQuestions(orders);
    expect(getIdsAfter(questions, buildMoveChanges(questions, movedId, targetId))).toBe(expected);
  },
);

test('swapping adjacent questions writes only their orders', () => {
  const changes = buildMoveChanges(createQuestions([0, 1, 2, 3]), 'c', 'b');
  expect(changes).toEqual({ orders: { c_order: 1, b_order: 2 } });
});

test('a new question is appended after the highest order', () => {
  const questions = createQuestions([4, 9]);
  expect(getIdsAfter(questions, buildSaveChanges(questions, '0', SAMPLE_QUESTIONS.short))).toBe(
    'ab0',
  );
});

test('editing a pending question does not approve it', () => {
  const changes = buildSaveChanges(createQuestions([0]), 'a', SAMPLE_QUESTIONS.short);
  expect(changes.questions.a).toMatchObject({
    type: 'short',
    source: 'ai_scan',
    reviewState: 'pending',
  });
});

test('rejected questions use no capacity', () => {
  const questions = [
    ...createQuestions([0]),
    ...createQuestions([1, 2], { reviewState: 'rejected' }),
  ];
  expect(getRemainingCapacity(questions)).toBe(99);
});

test.each([
  [{ title: ' ' }, true],
  [{ title: 'Madd' }, false],
  [{ topicId: 'madd' }, false],
  [{ dueAt: 5 }, false],
])('isDraftEmpty with no questions and settings %o is %s', (settings, expected) => {
  expect(isDraftEmpty({ quiz: { ...QUIZ, ...settings }, questions: [] })).toBe(expected);
});

test('a draft with only a question is not empty', () => {
  expect(isDraftEmpty({ quiz: QUIZ, questions: createQuestions([0]) })).toBe(false);
});
