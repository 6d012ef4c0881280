import { expect, test } from 'vitest';
import { getRuleOfTheDay } from './ruleOfTheDay';

test.each([
  ['2027-01-01', 'sifat'],
  ['2027-02-06', 'saktah'],
  ['2027-02-07', 'makharij'],
  ['2027-12-31', 'madd-iwad'],
  ['2028-12-31', 'madd-silah-sughra'],
])('the rule of %s is %s', (day, expected) => {
  expect(getRuleOfTheDay(day)).toBe(expected);
});

test('a malformed day is rejected', () => {
  expect(() => getRuleOfTheDay('today')).toThrow(RangeError);
});
