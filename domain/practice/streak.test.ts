import { expect, test } from 'vitest';
import { getCurrentStreak, getStreakFields } from './streak';

const DAYS = ['2027-03-01', '2027-02-25', '2027-02-28', '2027-02-27'];

test.each([
  ['2027-03-01', 3],
  ['2027-03-02', 3],
  ['2027-03-03', 0],
])('the streak on %s is %i', (today, expected) => {
  expect(getCurrentStreak(DAYS, today)).toBe(expected);
});

test('the derived fields do not depend on the order of the days', () => {
  expect(getStreakFields(DAYS)).toEqual({ streakDays: 3, lastPracticeDate: '2027-03-01' });
});

test('a missed day resets the streak to 1', () => {
  expect(getStreakFields([...DAYS, '2027-03-03']).streakDays).toBe(1);
});
