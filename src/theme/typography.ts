export type FontWeight = 'regular' | 'semibold' | 'bold';

export const FONT_FAMILIES = {
  latin: { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' },
  arabic: {
    regular: 'IBMPlexSansArabic_400Regular',
    semibold: 'IBMPlexSansArabic_600SemiBold',
    bold: 'IBMPlexSansArabic_700Bold',
  },
  italic: 'PlayfairDisplay_600SemiBold_Italic',
  quran: 'AmiriQuran_400Regular',
} as const;

/** The code points of the web build's Latin font subsets, and all others. */
export const UNICODE_RANGES = {
  latin: 'U+0-FF, U+2000-206F',
  nonLatin: 'U+100-1FFF, U+2070-10FFFF',
};

/** Multiples of the font size. The Qur'anic ratios leave room for stacked marks. */
export const LINE_HEIGHT_RATIOS = { latin: 1.35, arabic: 1.6, inlineQuran: 2.2, quran: 2.8 };

/** Points. Text stops growing here, so that a long word still fits the narrowest phone. */
export const MAX_FONT_SIZE = 40;

export const TEXT_VARIANTS = {
  display: { fontSize: 30, weight: 'bold' },
  italic: { fontSize: 34, weight: 'bold' },
  italicSmall: { fontSize: 20, weight: 'semibold' },
  title: { fontSize: 22, weight: 'bold' },
  heading: { fontSize: 18, weight: 'bold' },
  subtitle: { fontSize: 16, weight: 'semibold' },
  body: { fontSize: 15, weight: 'regular' },
  label: { fontSize: 14, weight: 'semibold' },
  caption: { fontSize: 13, weight: 'regular' },
  micro: { fontSize: 11, weight: 'semibold' },
} as const satisfies Record<string, { fontSize: number; weight: FontWeight }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
