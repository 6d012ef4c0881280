const TOKEN_PARTS = /^([^\p{L}]*)(.*\p{L}\p{M}*)?(.*)$/u;

/** Letters that differ only by dots or a hamzah, which OCR confuses with diacritics. */
const SIMILAR_LETTERS = [
  'اأإآ',
  'بتثنيىئ',
  'جحخ',
  'دذ',
  'رز',
  'سش',
  'صض',
  'طظ',
  'عغ',
  'فق',
  'هة',
  'وؤ',
];
const SHAPE_BY_LETTER = new Map(
  SIMILAR_LETTERS.flatMap((letters) => [...letters].map((letter) => [letter, letters[0]])),
);

export interface TokenParts {
  prefix: string;
  word: string;
  suffix: string;
}

/** Separates the word in `token` from the punctuation and digits around it. */
export function splitToken(token: string): TokenParts {
  const [, prefix = '', word = '', suffix = ''] = TOKEN_PARTS.exec(token) ?? [];
  return { prefix, word, suffix };
}

/** The dotless shape (rasm) of an unvowelled Arabic word. */
export function getArabicSkeleton(word: string): string {
  return [...word].map((letter) => SHAPE_BY_LETTER.get(letter) ?? letter).join('');
}
