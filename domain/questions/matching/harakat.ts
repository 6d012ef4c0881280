import type { Word } from './answerWords';

const LETTER_WITH_MARKS = /[^\u064B-\u065F\u0670\u06D6-\u06ED][\u064B-\u065F\u0670\u06D6-\u06ED]*/g;
const VOWEL_OR_SUKOON = /[\u064B-\u0650\u0652]/;
const NON_HARAKAT = /[^\u064B-\u0652]/g;

/** The vowel or sukoon on each letter of `word`, or an empty string where none is written. */
function getVowels(word: Word): string[] {
  const letters = word.raw.replace(/\u0640/g, '').match(LETTER_WITH_MARKS) ?? [];
  return letters.map((letter) => VOWEL_OR_SUKOON.exec(letter)?.[0] ?? '');
}

function hasDifferentVowel(first: Word, second: Word): boolean {
  const secondVowels = getVowels(second);
  return getVowels(first).some(
    (vowel, index) => vowel && secondVowels[index] && vowel !== secondVowels[index],
  );
}

/** Every harakah written in `words`, in order. */
export function getHarakat(words: readonly Word[]): string {
  return words.map((word) => word.raw.replace(NON_HARAKAT, '')).join('');
}

/** Whether the response writes a word of the key with a different vowel, as مِن for مَن. */
export function hasConflictingHarakat(
  keyWords: readonly Word[],
  responseWords: readonly Word[],
): boolean {
  return responseWords.some((responseWord) => {
    if (!VOWEL_OR_SUKOON.test(responseWord.raw)) return false;
    const sameWords = keyWords.filter((keyWord) => keyWord.normalized === responseWord.normalized);
    return (
      sameWords.length > 0 && sameWords.every((keyWord) => hasDifferentVowel(keyWord, responseWord))
    );
  });
}
