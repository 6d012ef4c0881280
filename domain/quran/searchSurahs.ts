import { toAsciiDigits } from '../text/digits';
import { normalizeSpelling } from '../text/normalize';
import { SURAHS, type Surah } from './surahs';

/** Reduces the usual transliterations to one form: "Yaseen", "Ya-Sin" and "yasin" are equal. */
function toSearchKey(text: string): string {
  return normalizeSpelling(toAsciiDigits(text))
    .replace(/^\s*(sura[ht]?|سوره)\s+/, '')
    .replace(/[^a-z0-9\u0621-\u064A]/g, '')
    .replace(/e/g, 'i')
    .replace(/o/g, 'u')
    .replace(/([a-z])\1+/g, '$1')
    .replace(/ah$/, 'a');
}

/** The surahs whose number starts with, or whose name contains, `searchText`. */
export function searchSurahs(searchText: string): Surah[] {
  const searchKey = toSearchKey(searchText);
  return SURAHS.filter(
    ({ number, nameEn, nameAr }) =>
      String(number).startsWith(searchKey) ||
      [nameEn, nameAr].some((name) => toSearchKey(name).includes(searchKey)),
  );
}
