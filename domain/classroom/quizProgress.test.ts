import { expect, it } from 'vitest';

import { getQuizProgress } from './quizProgress';

const STUDENT = { role: 'student', status: 'active', workStatuses: {}, scores: {} };

it('summarises a quiz over active students only', () => {
  const members = [
    STUDENT,
    { ...STUDENT, role: 'teacher' },
    { ...STUDENT, workStatuses: { quiz: 'submitted' } },
    { ...STUDENT, workStatuses: { quiz: 'held' } },
    { ...STUDENT, workStatuses: { quiz: 'graded' }, scores: { quiz: 0 } },
    { ...STUDENT, workStatuses: { quiz: 'graded' }, scores: { quiz: 75 } },
    { ...STUDENT, workStatuses: { quiz: 'graded' }, scores: { quiz: 100 }, status: 'left' },
  ];
  expect(getQuizProgress('quiz', members)).toEqual({
    handedInCount: 4,
    waitingCount: 2,
    heldCount: 1,
    average: 37.5,
    missingStudents: [STUDENT],
  });
});
