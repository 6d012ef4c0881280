import { TANWEEN, type Cause, type CauseKind } from '../finding';
import type { LetterContext } from '../recitation';

/** The cause of a rule that the next letter triggers, in this word or the next. */
export function createPairCause(kind: CauseKind, { letter, next, isLast }: LetterContext): Cause {
  return {
    kind,
    letter: letter.hasTanween ? TANWEEN : letter.char,
    nextLetter: next?.char,
    triggerOffset: isLast ? 1 : 0,
  };
}
