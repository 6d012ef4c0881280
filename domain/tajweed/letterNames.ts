import type { Language, Localized } from '../language';
import type { Vowel } from './letter';

const LETTER_NAMES: Record<string, readonly [en: string, ar: string]> = {
  ء: ['hamzah', 'الهمزة'],
  ا: ['alif', 'الألف'],
  ب: ['ba', 'الباء'],
  ت: ['ta', 'التاء'],
  ث: ['tha', 'الثاء'],
  ج: ['jeem', 'الجيم'],
  ح: ['ha', 'الحاء'],
  خ: ['kha', 'الخاء'],
  د: ['dal', 'الدال'],
  ذ: ['dhal', 'الذال'],
  ر: ['ra', 'الراء'],
  ز: ['zay', 'الزاي'],
  س: ['seen', 'السين'],
  ش: ['sheen', 'الشين'],
  ص: ['sad', 'الصاد'],
  ض: ['dad', 'الضاد'],
  ط: ['ta', 'الطاء'],
  ظ: ['dha', 'الظاء'],
  ع: ["'ayn", 'العين'],
  غ: ['ghayn', 'الغين'],
  ف: ['fa', 'الفاء'],
  ق: ['qaf', 'القاف'],
  ك: ['kaf', 'الكاف'],
  ل: ['lam', 'اللام'],
  م: ['meem', 'الميم'],
  ن: ['noon', 'النون'],
  ه: ['ha', 'الهاء'],
  و: ['waw', 'الواو'],
  ي: ['ya', 'الياء'],
};

export const VOWEL_NAMES: Record<Vowel, Localized> = {
  fathah: { en: 'fathah', ar: 'فتحة' },
  dammah: { en: 'dammah', ar: 'ضمة' },
  kasrah: { en: 'kasrah', ar: 'كسرة' },
};

/** English adds the letter itself, because two letters can share a transliterated name. */
export function getLetterName(char: string, language: Language): string {
  const names = LETTER_NAMES[char];
  if (!names) return char;
  return language === 'ar' ? names[1] : `${names[0]} (${char})`;
}
