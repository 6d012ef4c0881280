import type { Cause } from '../finding';
import { HAMZAT_WASL } from '../letter';
import { NASAL_LETTERS } from '../letterSets';
import type { LetterContext } from '../recitation';
import { createPairCause } from './pairCause';

export function matchGhunnah({ letter, index, joined }: LetterContext): Cause | undefined {
  if (!letter.hasShaddah || !NASAL_LETTERS.includes(letter.char)) return undefined;
  // A first letter is doubled by an idgham that starts in the previous word and includes the
  // ghunnah. Only ba (11:42) brings no nasal sound of its own to the merger.
  if (index === 0 && joined.previous?.letters.at(-1)?.char !== 'ب') return undefined;
  return { kind: 'nasal-doubled', letter: letter.char };
}

export function matchMeemSakinah(context: LetterContext): Cause | undefined {
  const { letter, next } = context;
  if (letter.char !== 'م' || letter.vowel || !next || next.char === HAMZAT_WASL) return undefined;
  if (next.char === 'ب') return createPairCause('meem-hidden', context);
  if (next.char === 'م') return createPairCause('meem-merged', context);
  return createPairCause('meem-clear', context);
}
