import type { Language, Localized } from '../../domain/language';
import { toArabicIndicDigits } from '../../domain/text/digits';

const DATE_LOCALES: Localized = { en: 'en-GB', ar: 'ar-EG' };

const DATE_STYLES = {
  /** 16 Jan */
  day: { day: 'numeric', month: 'short' },
  /** 16 Jan 2027 */
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Sat 16 Jan, 20:00 */
  dateTime: {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  },
  /** 20:00 */
  time: { hour: 'numeric', minute: '2-digit' },
  /** Sat */
  weekday: { weekday: 'short' },
  /** S */
  weekdayInitial: { weekday: 'narrow' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** Constructing an Intl.DateTimeFormat costs far more than formatting with it. */
const dateFormatCache = new Map<string, Intl.DateTimeFormat>();

export function formatNumber(value: number, language: Language): string {
  return language === 'ar' ? toArabicIndicDigits(String(value)).replace('.', '٫') : String(value);
}

/** Formats a 0–100 score; `null` (nothing graded) becomes a dash. */
export function formatPercent(percent: number | null, language: Language): string {
  if (percent === null) return '—';
  return formatNumber(Math.round(percent), language) + (language === 'ar' ? '٪' : '%');
}

export function formatList(items: readonly string[], language: Language): string {
  return items.join(language === 'ar' ? '، ' : ', ');
}

/** Formats `time` in the device's time zone. */
export function formatDate(time: number | Date, style: DateStyle, language: Language): string {
  // A formatter keeps the time zone it was created in, and a phone can change zones while running.
  const cacheKey = `${language}/${style}/${new Date(time).getTimezoneOffset()}`;
  const dateFormat =
    dateFormatCache.get(cacheKey) ??
    new Intl.DateTimeFormat(DATE_LOCALES[language], DATE_STYLES[style]);
  dateFormatCache.set(cacheKey, dateFormat);
  return dateFormat.format(time);
}

/** Joins the present parts of a subtitle: "Due Friday · 8 to grade". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  const presentParts = parts.filter((part): part is string => Boolean(part));
  // Beside Arabic-Indic digits a middle dot reads as a zero.
  return presentParts.join(presentParts.some((part) => /[٠-٩]/.test(part)) ? '، ' : ' · ');
}
