import { hasUthmaniSigns } from '../../../domain/text/direction';
import { removeArabicMarks } from '../quran/plainSpelling';
import { findQuotations, type QuranIndex } from '../quran/quranIndex';

/** Shorter runs of Qur'anic words also occur in ordinary Arabic. */
const MIN_QUOTATION_WORD_COUNT = 3;
const QUOTATION_SIGNAL = /[﴾﴿{}]|(?:قال|قوله|قول)(?: الله)? (?:تعالى|سبحانه)/;
const VOWELLED_WORD = /[\u064B-\u0652][ء-ي]+[\u064B-\u0652]/;

/** Whether `text` quotes the Qur'an, or presents Arabic as a quotation, accurately or not. */
export function hasQuranicText(text: string, quranIndex: QuranIndex): boolean {
  if (hasUthmaniSigns(text) || QUOTATION_SIGNAL.test(text) || VOWELLED_WORD.test(text)) return true;
  const words = removeArabicMarks(text).match(/\p{L}+|\n/gu) ?? [];
  return words.some((_, index) => {
    const phrase = words.slice(index, index + MIN_QUOTATION_WORD_COUNT);
    return (
      phrase.length === MIN_QUOTATION_WORD_COUNT && findQuotations(quranIndex, phrase).length > 0
    );
  });
}
