import type { Cause } from '../finding';
import { isMaddLetter } from '../letter';
import type { LetterContext } from '../recitation';
import { createPairCause } from './pairCause';

const RELATED_PAIRS = ['دت', 'تد', 'تط', 'ذظ', 'ثذ', 'بم'];
const INCOMPLETE_RELATED_PAIR = 'طت';
const NEIGHBOURING_PAIRS = ['لر', 'قك'];

/** Noon, meem and the lam of the article merge under topics of their own. */
function hasOwnTopic({ letter, isLast }: LetterContext): boolean {
  return letter.char === 'ن' || letter.char === 'م' || (letter.char === 'ل' && !isLast);
}

export function matchMerger(context: LetterContext): Cause | undefined {
  const { letter, previous, next } = context;
  if (letter.vowel || !next || hasOwnTopic(context) || isMaddLetter(letter, previous)) {
    return undefined;
  }
  const pair = letter.char + next.char;
  if (letter.char === next.char) return createPairCause('merged-identical', context);
  if (RELATED_PAIRS.includes(pair)) return createPairCause('merged-related', context);
  if (pair === INCOMPLETE_RELATED_PAIR)
    return createPairCause('merged-related-incomplete', context);
  if (NEIGHBOURING_PAIRS.includes(pair)) return createPairCause('merged-neighbouring', context);
  return undefined;
}
