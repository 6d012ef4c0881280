import type { Cause } from '../finding';
import { HEAVY_LETTERS, QALQALAH_LETTERS } from '../letterSets';
import type { LetterContext } from '../recitation';
import { matchMerger } from './mergers';

export function matchHeavyLetter({ letter }: LetterContext): Cause | undefined {
  if (!HEAVY_LETTERS.includes(letter.char)) return undefined;
  return { kind: 'heavy-letter', letter: letter.char };
}

/** A vowelless qalqalah letter rebounds, unless it merges into the next letter. */
export function matchQalqalah(context: LetterContext): Cause | undefined {
  const { letter } = context;
  if (letter.vowel || !QALQALAH_LETTERS.includes(letter.char)) return undefined;
  if (matchMerger(context)) return undefined;
  return {
    kind: letter.sukun === 'stop' ? 'qalqalah-stop' : 'qalqalah-sukun',
    letter: letter.char,
  };
}
