import type { Language } from '../../../../domain/language';
import { hasLetters } from '../../../../domain/text/direction';
import type { ScannedWord } from './correctWord';
import { isVocabularyWord, type Lexicon } from './lexicon';
import { splitToken } from './spelling';

export interface ScannedPage {
  language: Language;
  lexicon: Lexicon;
  /** In reading order. */
  words: ScannedWord[];
}

const OPENING_BRACKET = /[({«﴿"]/;
const CLOSING_BRACKET = /[)}»﴾"]/;
const INTRODUCING_WORD = /^(?:تعالى|سبحانه|كلمة):?$/;

function getBareWord(token = ''): string {
  return splitToken(token).word;
}

/** A word can be on the page several times, so its neighbours decide which of them it is. */
function isPrintedVowelled(tokens: string[], index: number, { words }: ScannedPage): boolean {
  const matches = words.flatMap((word, wordIndex) => {
    const isSameAt = (offset: number): boolean =>
      getBareWord(words[wordIndex + offset]?.text) === getBareWord(tokens[index + offset]);
    return isSameAt(0) ? { word, neighborCount: [-1, 1].filter(isSameAt).length } : [];
  });
  const maxCount = Math.max(...matches.map(({ neighborCount }) => neighborCount));
  return matches.some(({ word, neighborCount }) => word.isVowelled && neighborCount === maxCount);
}

function isBracketed(tokens: string[], index: number): boolean {
  const openingIndex = tokens
    .slice(0, index + 1)
    .findLastIndex((token) => OPENING_BRACKET.test(splitToken(token).prefix));
  if (openingIndex < 0) return false;
  const closingOffset = tokens
    .slice(openingIndex)
    .findIndex((token) => CLOSING_BRACKET.test(token.slice(-2)));
  return index <= openingIndex + Math.max(0, closingOffset);
}

function markArabicPageQuotations(tokens: string[], page: ScannedPage): boolean[] {
  const hasCue = tokens.map(
    (_, index) =>
      isPrintedVowelled(tokens, index, page) || INTRODUCING_WORD.test(tokens[index - 1] ?? ''),
  );
  return tokens.map((token, index) => {
    // A short word has too few vowel signs to detect, so its neighbours decide.
    if (hasCue[index - 1] && hasCue[index + 1]) return true;
    if (!hasLetters(token, 'rtl')) return false;
    if (hasCue[index] || isBracketed(tokens, index)) return true;
    const isBesideCue = Boolean(hasCue[index - 1] || hasCue[index + 1]);
    return isBesideCue && !isVocabularyWord(page.lexicon, token);
  });
}

function markEnglishPageQuotations(tokens: string[], { lexicon }: ScannedPage): boolean[] {
  const isArabic = tokens.map((token) => hasLetters(token, 'rtl'));
  return tokens.map((token, index) => {
    if (isArabic[index]) return true;
    const word = getBareWord(token);
    const arabicNeighbourCount = [isArabic[index - 1], isArabic[index + 1]].filter(Boolean).length;
    if (word === '' || arabicNeighbourCount === 0) return false;
    // The English model reads the name Allah as "all", and other short Arabic words as stray letters.
    if (word === 'all') return true;
    const isUnknown = !isVocabularyWord(lexicon, word);
    return arabicNeighbourCount === 2
      ? isUnknown || word.length === 1
      : isUnknown && word.length <= 2;
  });
}

/** For each of the `tokens` of a prompt or an option, whether it is part of an Arabic quotation. */
export function markQuotedTokens(tokens: string[], page: ScannedPage): boolean[] {
  return page.language === 'ar'
    ? markArabicPageQuotations(tokens, page)
    : markEnglishPageQuotations(tokens, page);
}
