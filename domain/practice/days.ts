import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** The calendar day of `time` in the device's time zone, as `YYYY-MM-DD`. */
export function toLocalDay(time: number | Date): string {
  return formatISO(time, { representation: 'date' });
}

export function shiftDay(day: string, dayCount: number): string {
  return toLocalDay(addDays(parseISO(day), dayCount));
}

/** The seven days, Sunday first, of the week that contains `day`. */
export function listWeekDays(day: string): string[] {
  const weekdayIndex = parseISO(day).getDay();
  return Array.from({ length: 7 }, (_, index) => shiftDay(day, index - weekdayIndex));
}
