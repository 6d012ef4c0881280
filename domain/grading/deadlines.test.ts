import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { HOUR_MS } from '../api/time';
import { extendDeadline, suggestDeadline } from './deadlines';

const DUE_AT = Date.parse('2027-10-30T18:00+01:00');

beforeEach(() => void vi.stubEnv('TZ', 'Europe/London'));
afterEach(() => void vi.unstubAllEnvs());

test('case E: a week later across the end of summer time is 169 hours later', () => {
  expect(extendDeadline(DUE_AT, 7)).toBe(DUE_AT + 169 * HOUR_MS);
});

test('a day later across the start of summer time is 23 hours later', () => {
  const dueAt = Date.parse('2027-03-27T18:00Z');
  expect(extendDeadline(dueAt, 1)).toBe(dueAt + 23 * HOUR_MS);
});

test('a future due time is suggested unchanged', () => {
  expect(suggestDeadline(DUE_AT, DUE_AT - 1)).toBe(DUE_AT);
});

test('a past due time suggests its time of day tomorrow', () => {
  expect(suggestDeadline(DUE_AT, Date.parse('2027-11-10T09:30Z'))).toBe(
    Date.parse('2027-11-11T18:00Z'),
  );
});

test('no due time suggests this hour tomorrow', () => {
  expect(suggestDeadline(null, Date.parse('2027-11-10T09:30Z'))).toBe(
    Date.parse('2027-11-11T09:00Z'),
  );
});
