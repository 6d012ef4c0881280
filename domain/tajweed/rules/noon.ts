import type { Cause, CauseKind } from '../finding';
import {
  IDGHAM_GHUNNAH_LETTERS,
  IDGHAM_NO_GHUNNAH_LETTERS,
  IKHFA_LETTERS,
  THROAT_LETTERS,
} from '../letterSets';
import type { LetterContext } from '../recitation';
import { createPairCause } from './pairCause';

function classifyBeforeYanmu({ word, isLast }: LetterContext): CauseKind {
  // The noon of "seen" merges inside Ta Seen Meem, but stays clear after Ya Seen and Noon.
  if (word.isOpeningLetters) return isLast ? 'noon-clear-in-opening' : 'noon-merged-nasal';
  return isLast ? 'noon-merged-nasal' : 'noon-clear-in-word';
}

/** Before hamzat al-wasl the noon takes a kasrah, so no rule applies. */
function classifyNoon(nextChar: string, context: LetterContext): CauseKind | undefined {
  if (THROAT_LETTERS.includes(nextChar)) return 'noon-clear';
  if (IDGHAM_GHUNNAH_LETTERS.includes(nextChar)) return classifyBeforeYanmu(context);
  if (IDGHAM_NO_GHUNNAH_LETTERS.includes(nextChar)) return 'noon-merged-plain';
  if (nextChar === 'ب') return 'noon-converted';
  if (IKHFA_LETTERS.includes(nextChar)) return 'noon-hidden';
  return undefined;
}

export function matchNoonSakinah(context: LetterContext): Cause | undefined {
  const { letter, next } = context;
  const isNoonSakinah = letter.char === 'ن' && !letter.vowel;
  if (!next || !(isNoonSakinah || letter.hasTanween)) return undefined;
  const kind = classifyNoon(next.char, context);
  return kind && createPairCause(kind, context);
}
