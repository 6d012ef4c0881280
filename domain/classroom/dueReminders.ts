import { DAY_MS, HOUR_MS } from '../api/time';

const LEAD_TIMES_MS = [DAY_MS, 2 * HOUR_MS];
const NIGHT_START_HOUR = 21;
const NIGHT_END_HOUR = 7;
const EVENING_HOUR = 19;

/** Moves a `time` that falls in the local night to the evening before it. */
function avoidNightHours(time: number): number {
  const date = new Date(time);
  const hour = date.getHours();
  if (hour >= NIGHT_END_HOUR && hour < NIGHT_START_HOUR) return time;
  const dayOfMonth = hour < NIGHT_END_HOUR ? date.getDate() - 1 : date.getDate();
  return new Date(date.getFullYear(), date.getMonth(), dayOfMonth, EVENING_HOUR).getTime();
}

/** The reminder times for `dueAt` that are later than `now`, earliest first. */
export function listReminderTimes(dueAt: number, now: number): number[] {
  return LEAD_TIMES_MS.map((leadTime) => avoidNightHours(dueAt - leadTime)).filter(
    (time) => time > now,
  );
}
