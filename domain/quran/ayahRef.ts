import type { Language } from '../language';
import { toArabicIndicDigits, toAsciiDigits } from '../text/digits';
import { findSurah, getSurahName } from './surahs';

export interface AyahLocation {
  surah: number;
  ayah: number;
}

/** Parses a canonical `surah:ayah` ref. Returns `undefined` if it is malformed or out of range. */
export function parseAyahRef(ref: string): AyahLocation | undefined {
  const match = /^([1-9]\d{0,2}):([1-9]\d{0,2})$/.exec(ref);
  if (!match) return undefined;
  const location = { surah: Number(match[1]), ayah: Number(match[2]) };
  return location.ayah <= (findSurah(location.surah)?.ayahCount ?? 0) ? location : undefined;
}

/** Like `parseAyahRef`, for user input: any digits, and a colon, dot, slash, comma or space. */
export function parseTypedAyahRef(input: string): AyahLocation | undefined {
  const match = /^(\d{1,3})(?: ?[:：./,،] ?| )(\d{1,3})$/.exec(toAsciiDigits(input).trim());
  return match ? parseAyahRef(`${Number(match[1])}:${Number(match[2])}`) : undefined;
}

export function isAyahRef(value: unknown): value is string {
  return typeof value === 'string' && parseAyahRef(value) !== undefined;
}

export function formatAyahRef({ surah, ayah }: AyahLocation): string {
  return `${surah}:${ayah}`;
}

/** The caption of a quoted ayah, such as "Al-Falaq, ayah 2". An invalid `ref` is returned as is. */
export function formatAyahCaption(ref: string, language: Language): string {
  const location = parseAyahRef(ref);
  if (!location) return ref;
  const surahName = getSurahName(location.surah, language);
  return language === 'ar'
    ? `سورة ${surahName}، الآية ${toArabicIndicDigits(String(location.ayah))}`
    : `${surahName}, ayah ${location.ayah}`;
}
