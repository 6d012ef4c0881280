import type { UserDocument } from '../account/documents';
import { DAY_MS } from '../api/time';

type StreakFields = Pick<UserDocument, 'streakDays' | 'lastPracticeDate'>;

/** `YYYY-MM-DD` parses as UTC midnight, so daylight saving time does not affect the result. */
function getPreviousDay(day: string): string {
  return new Date(Date.parse(day) - DAY_MS).toISOString().slice(0, 10);
}

function countConsecutiveDays(days: ReadonlySet<string>, lastDay: string): number {
  let dayCount = 0;
  for (let day = lastDay; days.has(day); day = getPreviousDay(day)) dayCount += 1;
  return dayCount;
}

/** A streak that reached yesterday still counts until `today` ends. Days are `YYYY-MM-DD`. */
export function getCurrentStreak(practiceDays: readonly string[], today: string): number {
  const days = new Set(practiceDays);
  return countConsecutiveDays(days, days.has(today) ? today : getPreviousDay(today));
}

/** The profile's derived fields, as of the latest of `practiceDays`. */
export function getStreakFields(practiceDays: readonly string[]): StreakFields {
  const lastPracticeDate = [...practiceDays].sort().pop() ?? null;
  return {
    lastPracticeDate,
    streakDays: lastPracticeDate
      ? countConsecutiveDays(new Set(practiceDays), lastPracticeDate)
      : 0,
  };
}
