import { expect, test } from 'vitest';

import { mergeMarkChanges } from './markChanges';

const FIRST_ATTEMPT = {
  userId: 'amina',
  attempt: 1,
  marks: { q1: true, q2: true },
  comment: 'Good',
};
const SECOND_ATTEMPT = { userId: 'amina', attempt: 2, marks: { q3: true } };

test('a later mark replaces the earlier one and keeps the rest', () => {
  const later = { userId: 'amina', attempt: 1, marks: { q2: false } };
  expect(mergeMarkChanges([FIRST_ATTEMPT], [later])).toEqual([
    { ...FIRST_ATTEMPT, marks: { q1: true, q2: false }, editTimes: {} },
  ]);
});

test('an empty comment replaces the earlier one', () => {
  const later = { userId: 'amina', attempt: 1, marks: {}, comment: '' };
  expect(mergeMarkChanges([FIRST_ATTEMPT], [later])[0].comment).toBe('');
});

test('marks of a superseded attempt are dropped in either order', () => {
  expect(mergeMarkChanges([FIRST_ATTEMPT], [SECOND_ATTEMPT])).toEqual([SECOND_ATTEMPT]);
  expect(mergeMarkChanges([SECOND_ATTEMPT], [FIRST_ATTEMPT])).toEqual([SECOND_ATTEMPT]);
});

test('a stale change sets only the fields that were not edited since', () => {
  const saved = { ...FIRST_ATTEMPT, editTimes: { q1: 30, q2: 10, _comment: 30 } };
  const stale = {
    ...FIRST_ATTEMPT,
    marks: { q1: false, q2: false },
    comment: 'Stale',
    editTimes: { q1: 20, q2: 20, _comment: 20 },
  };
  expect(mergeMarkChanges([saved], [stale])).toMatchObject([
    { marks: { q1: true, q2: false }, comment: 'Good' },
  ]);
});
