import type { Spellings } from './glossaryEntry';

/** Number words by value. Arabic 11 to 19, and 21 to 29 in both languages, are composed of these. */
export const NUMBER_WORDS: Readonly<Record<number, Spellings>> = {
  0: { en: 'zero', ar: 'صفر' },
  1: { en: 'one', latin: 'wahid, satu', ar: 'واحد، واحدة' },
  2: {
    en: 'two',
    latin: 'ithnan, ithnayn, dua',
    ar: 'اثنان، اثنين، اثنتان، اثنتين، اثنا، اثني، اثنتا، دو',
  },
  3: { en: 'three', latin: 'thalathah, thalath, tiga', ar: 'ثلاث، ثلاثة' },
  4: { en: 'four', latin: "arba'ah, empat", ar: 'أربع، أربعة، أربعا، چار' },
  5: { en: 'five', latin: 'khamsah, khams, lima', ar: 'خمس، خمسة، خمسا، پانچ' },
  6: { en: 'six', latin: 'sittah, sitt, enam', ar: 'ست، ستة، ستا، چھ' },
  7: { en: 'seven', latin: 'tujuh', ar: 'سبع، سبعة' },
  8: { en: 'eight', latin: 'thamaniyah', ar: 'ثمان، ثماني، ثمانية' },
  9: { en: 'nine', ar: 'تسع، تسعة' },
  10: { en: 'ten', ar: 'عشر، عشرة' },
  11: { en: 'eleven', ar: 'أحد عشر، إحدى عشرة' },
  12: { en: 'twelve' },
  13: { en: 'thirteen' },
  14: { en: 'fourteen' },
  15: { en: 'fifteen' },
  16: { en: 'sixteen' },
  17: { en: 'seventeen' },
  18: { en: 'eighteen' },
  19: { en: 'nineteen' },
  20: { en: 'twenty', ar: 'عشرون، عشرين' },
  30: { en: 'thirty', ar: 'ثلاثون، ثلاثين' },
};

/** Arabic duals, which mean "two" of a term, by term id. */
export const DUAL_WORDS: Readonly<Record<string, Spellings>> = {
  count: { latin: 'harakatan, harakatayn', ar: 'حركتان، حركتين' },
  letter: { ar: 'حرفان، حرفين' },
  word: { ar: 'كلمتان، كلمتين' },
  location: { ar: 'موضعان، موضعين' },
};
