const MIN_SKELETON_LENGTH = 4;

/** Digits that stand for Arabic letters in chat spelling, as in "3arid" and "i5fa2". */
const SOUND_BY_CHAT_DIGIT: Readonly<Record<string, string>> = {
  2: '',
  3: '',
  5: 'kh',
  6: 't',
  7: 'h',
  8: 'q',
  9: 's',
};

function replaceChatDigits(word: string): string {
  return word.replace(/\d/g, (digit: string, index: number) => {
    const isBesideVowel = /[aeiou]/.test(word.charAt(index - 1) + word.charAt(index + 1));
    return isBesideVowel ? (SOUND_BY_CHAT_DIGIT[digit] ?? digit) : digit;
  });
}

/** Reduces a normalized transliteration to a key that its usual spellings share. */
export function getPhoneticKey(word: string): string {
  return replaceChatDigits(word)
    .replace(/(?:dz|[dtz])h+|dz|ts/g, 'z')
    .replace(/sh+|sy/g, 's')
    .replace(/([kg])h/g, '$1')
    .replace(/v/g, 'w')
    .replace(/[ey]/g, 'i')
    .replace(/o/g, 'u')
    .replace(/([aiu])h$/, '$1')
    .replace(/(.)\1+/g, '$1');
}

/** The phonetic key of `word`, then those where o or e stands for a, s for th, or k or 9 for q. */
export function getPhoneticKeyCandidates(word: string): string[] {
  const vowelVariants = [word, word.replace(/o/g, 'a'), word.replace(/e/g, 'a')];
  const variants = [
    ...vowelVariants,
    word.replace(/s/g, 'th'),
    ...vowelVariants.map((variant) => variant.replace(/k(?!h)|9/g, 'q')),
  ];
  return [...new Set(variants)].map(getPhoneticKey);
}

/** The consonants of `word`, or `undefined` when they are too few to identify a term. */
export function getConsonantSkeleton(word: string): string | undefined {
  const skeleton = getPhoneticKey(word).replace(/[aiu]/g, '');
  return skeleton.length >= MIN_SKELETON_LENGTH ? skeleton : undefined;
}

/** Drops the hamzah after a final alif, which people often omit. */
export function getArabicKey(word: string): string {
  return word.replace(/اء$/, 'ا');
}
