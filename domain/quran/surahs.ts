import type { Language } from '../language';
import { SURAH_ROWS } from './generated/surahRows';

export interface Surah {
  /** 1 to 114. */
  number: number;
  nameEn: string;
  nameAr: string;
  ayahCount: number;
}

export const SURAHS: readonly Surah[] = SURAH_ROWS.map(([nameEn, nameAr, ayahCount], index) => ({
  number: index + 1,
  nameEn,
  nameAr,
  ayahCount,
}));

export function findSurah(surahNumber: number): Surah | undefined {
  return SURAHS[surahNumber - 1];
}

export function getSurah(surahNumber: number): Surah {
  const surah = findSurah(surahNumber);
  if (!surah) throw new RangeError(`surahNumber must be 1 to 114, got ${surahNumber}`);
  return surah;
}

export function getSurahName(surahNumber: number, language: Language): string {
  const surah = getSurah(surahNumber);
  return language === 'ar' ? surah.nameAr : surah.nameEn;
}
