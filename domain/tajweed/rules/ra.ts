import {
  isListedWord,
  RA_EITHER_AFTER_HEAVY_LETTER,
  RA_EITHER_WHEN_CONTINUING,
  RA_EITHER_BEFORE_OMITTED_YA,
} from '../exceptions';
import type { Cause, CauseKind } from '../finding';
import { HAMZAT_WASL, isMaddLetter, type Vowel } from '../letter';
import { HEAVY_LETTERS } from '../letterSets';
import type { LetterContext } from '../recitation';

function createRaCause(kind: CauseKind, vowel?: Vowel): Cause {
  return { kind, letter: 'ر', vowel };
}

function matchRaReadBothWays({ word, joined }: LetterContext): Cause | undefined {
  if (joined.next && isListedWord(RA_EITHER_WHEN_CONTINUING, word))
    return createRaCause('ra-before-heavy-letter-with-kasrah');
  if (isListedWord(RA_EITHER_AFTER_HEAVY_LETTER, word))
    return createRaCause('ra-after-heavy-letter');
  if (isListedWord(RA_EITHER_BEFORE_OMITTED_YA, word)) return createRaCause('ra-before-omitted-ya');
  return undefined;
}

function matchVowellessRa(context: LetterContext): Cause | undefined {
  const { letters, index, previous, next, isLast } = context;
  if (!previous) return undefined;
  if (previous.char === HAMZAT_WASL) return createRaCause('ra-after-wasl');
  if (previous.vowel === 'kasrah') {
    return next && !isLast && HEAVY_LETTERS.includes(next.char)
      ? { kind: 'ra-before-heavy-letter', letter: 'ر', nextLetter: next.char }
      : createRaCause('ra-after-kasrah', 'kasrah');
  }
  if (previous.vowel) return createRaCause('ra-after-open-vowel', previous.vowel);
  if (previous.char === 'ي') return createRaCause('ra-after-ya');

  const beforePrevious = letters[index - 2];
  if (!beforePrevious?.vowel) return undefined;
  if (isMaddLetter(previous, beforePrevious))
    return createRaCause('ra-after-madd', beforePrevious.vowel);
  return beforePrevious.vowel === 'kasrah'
    ? createRaCause('ra-after-sukun-after-kasrah', 'kasrah')
    : createRaCause('ra-after-sukun-after-open-vowel', beforePrevious.vowel);
}

export function matchRa(context: LetterContext): Cause | undefined {
  const { letter } = context;
  if (letter.char !== 'ر') return undefined;
  if (letter.spelling === 'imalah') return createRaCause('ra-imalah');
  if (letter.vowel === 'kasrah') return createRaCause('ra-kasrah', 'kasrah');
  if (letter.vowel) return createRaCause('ra-open-vowel', letter.vowel);
  return matchRaReadBothWays(context) ?? matchVowellessRa(context);
}
