import type { Cause, CauseKind } from '../finding';
import { HAMZAT_WASL } from '../letter';
import { NASAL_LETTERS } from '../letterSets';
import type { LetterContext } from '../recitation';

/** The opening letters whose names end in their alif. */
const TWO_LETTER_NAMES = 'حيطهر';

function classifyLetterName(name: string, context: LetterContext): CauseKind {
  if (TWO_LETTER_NAMES.includes(name)) return 'tabii-in-opening';
  if (name === 'ع') return 'lazim-letter-ayn';
  const { letters, index, next, joined } = context;
  const nextNameStart = letters[index + 2];
  if (!nextNameStart && joined.next?.letters[0]?.char === HAMZAT_WASL)
    return 'lazim-letter-before-wasl';
  const isMerged = next && NASAL_LETTERS.includes(next.char) && nextNameStart?.char === 'م';
  return isMerged ? 'lazim-letter-merged' : 'lazim-letter-unmerged';
}

/** The madd inside the name of an opening letter. `Cause.letter` is that opening letter. */
export function matchOpeningLetterMadd(context: LetterContext): Cause | undefined {
  const { word, letter, previous } = context;
  if (!word.isOpeningLetters || !previous || letter.vowel || !'اوي'.includes(letter.char))
    return undefined;
  return { kind: classifyLetterName(previous.char, context), letter: previous.char };
}
