import { tokenizeAyah, type WordToken } from '../quran/words';
import { createLetter, HAMZAT_WASL, type Letter } from './letter';
import { parseWord, type ParsedWord } from './parseWord';
import { getStartingVowel } from './startingVowel';

export interface AyahWord extends WordToken, ParsedWord {
  ref: string;
  index: number;
  isAyahEnd: boolean;
}

/** The words read in the same breath. No `previous` means starting, and no `next` stopping. */
export interface JoinedWords {
  previous: ParsedWord | undefined;
  next: ParsedWord | undefined;
}

/** One letter of a word as it is recited, with its neighbours. This is the input of every rule. */
export interface LetterContext {
  word: AyahWord;
  joined: JoinedWords;
  /** The word's letters after the changes that starting and stopping make. */
  letters: readonly Letter[];
  index: number;
  letter: Letter;
  isLast: boolean;
  /** The previous letter in the same word. */
  previous: Letter | undefined;
  /** The next letter, in this word or the next. A stop or a saktah leaves none. */
  next: Letter | undefined;
}

const SAKTAH_SIGN = '\u06DC';

export function parseAyah(ref: string, ayahText: string): AyahWord[] {
  return tokenizeAyah(ayahText).map(({ text, signsAfter }, index, tokens) => {
    const { letters, isOpeningLetters, allahLamIndex } = parseWord(text);
    const isAyahEnd = index === tokens.length - 1;
    return { ref, index, isAyahEnd, text, signsAfter, letters, isOpeningLetters, allahLamIndex };
  });
}

export function hasSaktahSign(word: AyahWord): boolean {
  return word.signsAfter.includes(SAKTAH_SIGN);
}

/** Whether `letters` ends in the small waw or ya that lengthens a pronoun ha. */
export function endsWithSilah(letters: readonly Letter[]): boolean {
  const last = letters[letters.length - 1];
  return (
    last?.spelling === 'small' && last.char !== 'ا' && letters[letters.length - 2]?.char === 'ه'
  );
}

function applyStart(letters: readonly Letter[]): readonly Letter[] {
  const [first, second] = letters;
  // A shaddah on the first letter only records a merger with the previous word.
  if (first?.hasShaddah) return [{ ...first, hasShaddah: false }, ...letters.slice(1)];
  // The second of two hamzahs becomes a madd letter when it is vowelless.
  if (first?.char === HAMZAT_WASL && second?.char === 'ء') {
    const maddChar = getStartingVowel(letters).vowel === 'dammah' ? 'و' : 'ي';
    return [first, createLetter(maddChar, 'unwritten'), ...letters.slice(2)];
  }
  return letters;
}

function applyStop(letters: readonly Letter[]): readonly Letter[] {
  const stem = letters.slice(0, endsWithSilah(letters) ? -1 : undefined);
  const last = stem.pop();
  if (!last?.vowel) return letters;
  if (last.hasTanween && last.vowel === 'fathah' && last.char !== 'ة') {
    return [...stem, { ...last, hasTanween: false }, createLetter('ا', 'iwad')];
  }
  return [...stem, { ...last, vowel: null, hasTanween: false, sukun: 'stop' }];
}

export function listLetterContexts(word: AyahWord, joined: JoinedWords): LetterContext[] {
  const startedLetters = joined.previous ? word.letters : applyStart(word.letters);
  const letters = joined.next ? startedLetters : applyStop(startedLetters);
  const nextWordLetter = hasSaktahSign(word) ? undefined : joined.next?.letters[0];
  return letters.map((letter, index) => {
    const isLast = index === letters.length - 1;
    const previous = index > 0 ? letters[index - 1] : undefined;
    const next = isLast ? nextWordLetter : letters[index + 1];
    return { word, joined, letters, index, letter, isLast, previous, next };
  });
}
