/** Pause marks, the saktah sign, the quarter sign and the sajdah sign: tokens that are not words. */
const SIGN_PATTERN = /^[\u06D6-\u06DC\u06DE\u06E9]$/;

export interface WordToken {
  /** The word alone, verbatim. */
  text: string;
  /** The signs between this word and the next. */
  signsAfter: string[];
}

export function tokenizeAyah(ayahText: string): WordToken[] {
  const words: WordToken[] = [];
  for (const token of ayahText.split(' ')) {
    if (SIGN_PATTERN.test(token)) words[words.length - 1]?.signsAfter.push(token);
    else words.push({ text: token, signsAfter: [] });
  }
  return words;
}

/** The words without signs. Word indexes everywhere in the app refer to this array. */
export function splitWords(ayahText: string): string[] {
  return tokenizeAyah(ayahText).map((word) => word.text);
}

/** One entry for each word index, with its signs. Joining with spaces restores `ayahText`. */
export function splitDisplayWords(ayahText: string): string[] {
  return tokenizeAyah(ayahText).map(({ text, signsAfter }, wordIndex) => {
    const leadingSigns = wordIndex === 0 ? ayahText.slice(0, ayahText.indexOf(text)) : '';
    return leadingSigns + [text, ...signsAfter].join(' ');
  });
}
