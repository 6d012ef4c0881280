import { expect, test } from 'vitest';

import { listRecentActivity } from './memberActivity';

test('submissions, releases and joining are merged, newest first', () => {
  const submissions = [
    { quizId: 'b', quizTitle: 'Madd', submittedAt: 30, releasedAt: null },
    { quizId: 'a', quizTitle: 'Iqlab', submittedAt: 20, releasedAt: 40 },
  ];
  expect(listRecentActivity(10, submissions)).toEqual([
    { kind: 'graded', time: 40, quizTitle: 'Iqlab' },
    { kind: 'submitted', time: 30, quizTitle: 'Madd' },
    { kind: 'submitted', time: 20, quizTitle: 'Iqlab' },
    { kind: 'joined', time: 10 },
  ]);
});
