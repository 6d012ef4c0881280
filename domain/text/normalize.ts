// For comparing typed text. Never apply these to Qur'anic text that will be displayed.

const ARABIC_MARKS_AND_TATWEEL = /[\u064B-\u065F\u0670\u06D6-\u06ED]|\u0640/g;
const LATIN_DIACRITICS = /[\u0300-\u036F]/g;

/** Persian and Urdu letter forms, and word endings that people type interchangeably. */
const BASE_LETTER_BY_VARIANT: Readonly<Record<string, string>> = {
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ے: 'ي',
  ک: 'ك',
  ڪ: 'ك',
  ں: 'ن',
  ة: 'ه',
  ۃ: 'ه',
  ہ: 'ه',
  ھ: 'ه',
  ە: 'ه',
};
const LETTER_VARIANTS = new RegExp(`[${Object.keys(BASE_LETTER_BY_VARIANT).join('')}]`, 'g');

/** Removes harakat, Qur'anic annotation marks and tatweel. */
export function removeHarakat(text: string): string {
  return text.replace(ARABIC_MARKS_AND_TATWEEL, '');
}

/** Lowercases `text`, removes diacritics and seated hamzahs, and unifies Arabic letter variants. */
export function normalizeSpelling(text: string): string {
  return removeHarakat(text.normalize('NFKD'))
    .toLowerCase()
    .replace(LATIN_DIACRITICS, '')
    .replace(LETTER_VARIANTS, (variant) => BASE_LETTER_BY_VARIANT[variant] ?? variant);
}
