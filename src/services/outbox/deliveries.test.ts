import { expect, test } from 'vitest';
import { applyProfileOperations } from './applyProfileOperations';
import { appendDelivery, selectUnsyncedOperations } from './deliveries';

const ARABIC = { kind: 'profileChange', changes: { language: 'ar' } };
const ENGLISH = { kind: 'profileChange', changes: { language: 'en' } };
const PRACTICE_DAY = { kind: 'practiceDay', day: '2027-01-08' };
const DELIVERIES = [{ operation: ARABIC, deliveredAt: 100 }];

test('a delivered operation still applies to a result requested before its delivery', () => {
  expect(selectUnsyncedOperations(DELIVERIES, [], 99)).toEqual([ARABIC]);
});

test('a delivered operation does not apply to a result requested after its delivery', () => {
  expect(selectUnsyncedOperations(DELIVERIES, [], 101)).toEqual([]);
});

test('a waiting change replaces a delivered one', () => {
  const entries = [{ operation: ENGLISH, status: 'waiting' }];
  expect(selectUnsyncedOperations(DELIVERIES, entries, 0)).toEqual([ENGLISH]);
});

test('a refused operation does not apply', () => {
  expect(selectUnsyncedOperations([], [{ operation: ARABIC, status: 'refused' }], 0)).toEqual([]);
});

test('deliveries are bounded for each kind separately', () => {
  const practice = Array.from({ length: 200 }, () => ({ operation: PRACTICE_DAY, deliveredAt: 1 }));
  expect(practice.reduce(appendDelivery, DELIVERIES)).toEqual([
    ...DELIVERIES,
    ...practice.slice(-50),
  ]);
});

test('a practice day that the profile already has is not added again', () => {
  const profile = { practiceDays: ['2027-01-08'] };
  expect(applyProfileOperations(profile, [PRACTICE_DAY])).toEqual(profile);
});
