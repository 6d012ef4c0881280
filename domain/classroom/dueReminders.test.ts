import fc from 'fast-check';
import { expect, test } from 'vitest';

import { listReminderTimes } from './dueReminders';

function getLocalTime(dayOfMonth: number, hour: number) {
  return new Date(2027, 0, dayOfMonth, hour).getTime();
}

test('reminders come a day and two hours before the due time', () => {
  expect(listReminderTimes(getLocalTime(16, 18), 0)).toEqual([
    getLocalTime(15, 18),
    getLocalTime(16, 16),
  ]);
});

test('a reminder that would fall at night moves to the evening before', () => {
  expect(listReminderTimes(getLocalTime(16, 8), 0)).toEqual([
    getLocalTime(15, 8),
    getLocalTime(15, 19),
  ]);
});

test('a reminder time that has passed is omitted', () => {
  expect(listReminderTimes(getLocalTime(16, 18), getLocalTime(16, 9))).toEqual([
    getLocalTime(16, 16),
  ]);
});

test('every due time has two distinct daytime reminders before it', () => {
  const dueTimes = fc.integer({ min: getLocalTime(1, 0), max: getLocalTime(365, 0) });
  fc.assert(
    fc.property(dueTimes, (dueAt) => {
      const times = listReminderTimes(dueAt, 0);
      expect(new Set(times).size).toBe(2);
      for (const time of times) {
        expect(time).toBeLessThan(dueAt);
        expect(new Date(time).getHours()).toBeGreaterThanOrEqual(7);
        expect(new Date(time).getHours()).toBeLessThan(21);
      }
    }),
    { seed: 1 },
  );
});
