export type Direction = 'ltr' | 'rtl';

export interface DirectionalRun {
  text: string;
  direction: Direction;
}

const ARABIC = '\\u0621-\\u065F\\u066E-\\u06D3\\u06D5-\\u06EF\\uFB50-\\uFDFF\\uFE70-\\uFEFC';
const LATIN = 'A-Za-z\\u00C0-\\u00D6\\u00D8-\\u00F6\\u00F8-\\u024F\\u1E00-\\u1EFF';

const LETTER_PATTERNS: Record<Direction, RegExp> = {
  ltr: new RegExp(`[${LATIN}]`),
  rtl: new RegExp(`[${ARABIC}]`),
};

/** An embedded phrase continues over spaces and its own script's punctuation. */
const EMBEDDED_RUN_PATTERNS: Record<Direction, RegExp> = {
  ltr: new RegExp(`([${LATIN}0-9](?:[${LATIN}0-9 '’.@_+:/-]*[${LATIN}0-9])?)`),
  rtl: new RegExp(`([${ARABIC}](?:[${ARABIC} ،٠-٩]*[${ARABIC}٠-٩])?)`),
};

const VOWEL_MARK_PATTERN = /[\u064B-\u0652]/g;
const ARABIC_WORD_PATTERN = /[\u0621-\u064A]{2}/;
const UTHMANI_SIGN_PATTERN = /[\u0653\u0670\u0671\u06D6-\u06ED]/;

export function getOppositeDirection(direction: Direction): Direction {
  return direction === 'ltr' ? 'rtl' : 'ltr';
}

export function hasLetters(text: string, direction: Direction): boolean {
  return LETTER_PATTERNS[direction].test(text);
}

/** Whether `text` has a sign of the Uthmani script, which interface fonts do not draw well. */
export function hasUthmaniSigns(text: string): boolean {
  return UTHMANI_SIGN_PATTERN.test(text);
}

/** Lone letters and vowelled words are quotations, so they do not show the sentence's language. */
function isArabicProseWord(word: string): boolean {
  const vowelCount = word.match(VOWEL_MARK_PATTERN)?.length ?? 0;
  return vowelCount < 2 && ARABIC_WORD_PATTERN.test(word);
}

/**
 * The base direction of a sentence, by the language of most of its words. The Unicode
 * first-strong-character rule is wrong for an English question that opens with a quotation.
 */
export function detectDirection(text: string, fallback: Direction): Direction {
  if (!hasLetters(text, 'rtl')) return hasLetters(text, 'ltr') ? 'ltr' : fallback;
  if (!hasLetters(text, 'ltr')) return 'rtl';
  const words = text.split(/\s+/);
  const latinWordCount = words.filter((word) => hasLetters(word, 'ltr')).length;
  const isArabicQuestion = text.trimEnd().endsWith('؟');
  const arabicWordCount = words.filter((word) =>
    isArabicQuestion ? hasLetters(word, 'rtl') : isArabicProseWord(word),
  ).length;
  if (arabicWordCount === latinWordCount) return isArabicQuestion ? 'rtl' : fallback;
  return arabicWordCount > latinWordCount ? 'rtl' : 'ltr';
}

/** Splits `text` into runs in `baseDirection` and embedded phrases of the opposite direction. */
export function splitDirectionalRuns(text: string, baseDirection: Direction): DirectionalRun[] {
  const embeddedDirection = getOppositeDirection(baseDirection);
  return text
    .split(EMBEDDED_RUN_PATTERNS[embeddedDirection])
    .filter((run) => run !== '')
    .map((run) => ({
      text: run,
      direction: hasLetters(run, embeddedDirection) ? embeddedDirection : baseDirection,
    }));
}
