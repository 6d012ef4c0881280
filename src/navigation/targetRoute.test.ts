import { expect, test } from 'vitest';

import { getTargetRoute } from './targetRoute';

test.each([
  ['quiz', 'quiz1', { name: 'ClassQuiz', params: { quizId: 'quiz1' } }],
  ['submission', 'quiz1_child-1', { name: 'ClassQuizResult', params: { quizId: 'quiz1' } }],
  ['class', 'class1', { name: 'ClassDetail', params: { classId: 'class1' } }],
  ['classes', 'class1', { name: 'Tabs', params: { screen: 'Classes' } }],
] as const)('the %s target %s maps to its route', (targetType, targetId, expected) => {
  expect(getTargetRoute({ targetType, targetId }, true)).toEqual(expected);
});

test('the practice target maps to the Practice tab for an account', () => {
  expect(getTargetRoute({ targetType: 'practice' }, true)).toEqual({
    name: 'Tabs',
    params: { screen: 'Practice' },
  });
});

test('the practice target maps to a public route for a guest', () => {
  expect(getTargetRoute({ targetType: 'practice' }, false)).toEqual({ name: 'Syllabus' });
});
