import type { TFunction } from 'i18next';

import { DAY_MS } from '../../../domain/api/time';
import type { Language } from '../../../domain/language';
import { toLocalDay } from '../../../domain/practice/days';
import { formatDate, type DateStyle } from '../../i18n/format';

/** The shortest style that identifies the future time `dueAt`. */
export function getShortDateStyle(dueAt: number, now: number): DateStyle {
  if (toLocalDay(dueAt) === toLocalDay(now)) return 'time';
  return dueAt - now < 6 * DAY_MS ? 'weekday' : 'day';
}

export function formatDueDate(
  dueAt: number | null,
  t: TFunction,
  language: Language,
  style: DateStyle = 'dateTime',
): string {
  if (dueAt === null) return t('classroom.noDueDate');
  return t('classroom.due', { date: formatDate(dueAt, style, language) });
}
