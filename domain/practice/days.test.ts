import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { listWeekDays, shiftDay, toLocalDay } from './days';
import { getCurrentStreak } from './streak';

afterEach(() => vi.unstubAllEnvs());

test('the streak follows local days across the start of summer time', () => {
  vi.stubEnv('TZ', 'Europe/London');
  const days = [
    '2027-03-27T21:00+00:00',
    '2027-03-28T21:00+01:00',
    '2027-03-29T00:20+01:00',
    '2027-03-29T20:00+01:00',
    '2027-03-31T09:00+01:00',
  ].map((time) => toLocalDay(Date.parse(time)));

  const streaks = days.map((today, index) => getCurrentStreak(days.slice(0, index + 1), today));

  expect(streaks).toEqual([1, 2, 3, 3, 1]);
});

test.each([
  ['Pacific/Kiritimati', '2027-01-09'],
  ['Europe/London', '2027-01-08'],
  ['Pacific/Pago_Pago', '2027-01-07'],
])('10:30 UTC on 8 January is, in %s, %s', (timeZone, expected) => {
  vi.stubEnv('TZ', timeZone);
  expect(toLocalDay(Date.parse('2027-01-08T10:30Z'))).toBe(expected);
});

test.each(['Europe/London', 'America/Santiago', 'Africa/Cairo'])(
  'shiftDay is unaffected by the clock changes of %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    fc.assert(
      fc.property(fc.integer({ min: -800, max: 800 }), (dayCount) => {
        const expected = new Date(Date.UTC(2027, 0, 1 + dayCount)).toISOString().slice(0, 10);
        expect(shiftDay('2027-01-01', dayCount)).toBe(expected);
      }),
      { seed: 1 },
    );
  },
);

test('a week runs from Sunday to Saturday, across the end of a year', () => {
  const days = listWeekDays('2027-01-01');
  expect([days[0], days[6]]).toEqual(['2026-12-27', '2027-01-02']);
});
