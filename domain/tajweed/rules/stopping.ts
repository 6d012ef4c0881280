import { isListedWord, OPTIONAL_SAKTAH } from '../exceptions';
import type { Cause, CauseKind } from '../finding';
import { HAMZAT_WASL } from '../letter';
import { hasSaktahSign, type AyahWord, type LetterContext } from '../recitation';
import { getStartingVowel } from '../startingVowel';

const CAUSE_KIND_BY_PAUSE_MARK: Record<string, CauseKind> = {
  '\u06D6': 'continue-preferred',
  '\u06D7': 'stop-preferred',
  '\u06D8': 'stop-required',
  '\u06D9': 'stop-discouraged',
  '\u06DA': 'stop-allowed',
  '\u06DB': 'stop-at-one-of-two',
};

export function findPauseMarkKind(word: AyahWord): CauseKind | undefined {
  return word.signsAfter.map((sign) => CAUSE_KIND_BY_PAUSE_MARK[sign]).find(Boolean);
}

export function matchHamzatWasl({ word, joined, letter, index }: LetterContext): Cause | undefined {
  if (letter.char !== HAMZAT_WASL) return undefined;
  if (index > 0) return { kind: 'wasl-after-prefix', letter: HAMZAT_WASL };
  const { kind, vowel } = getStartingVowel(word.letters);
  return { kind: joined.previous ? 'wasl-joined' : kind, letter: HAMZAT_WASL, vowel };
}

export function matchPauseMark({ word, letter, isLast }: LetterContext): Cause | undefined {
  const kind = isLast ? findPauseMarkKind(word) : undefined;
  return kind && { kind, letter: letter.char };
}

/** A saktah exists only for a reader who continues. */
export function matchSaktah({ word, joined, letter, isLast }: LetterContext): Cause | undefined {
  if (!isLast || !joined.next || !hasSaktahSign(word)) return undefined;
  const kind = isListedWord(OPTIONAL_SAKTAH, word) ? 'saktah-optional' : 'saktah';
  return { kind, letter: letter.char, triggerOffset: 1 };
}
