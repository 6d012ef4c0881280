import { isListedWord, IWAD_WITHOUT_TANWEEN } from '../exceptions';
import type { Cause, CauseKind } from '../finding';
import { getSkeleton, HAMZAT_WASL, isMaddLetter } from '../letter';
import { LEEN_LETTERS } from '../letterSets';
import { endsWithSilah, type LetterContext } from '../recitation';
import { createPairCause } from './pairCause';

/** Vocative ya and attention ha: separate words that the script joins to the next one. */
const JOINED_PARTICLE_PATTERN = /^[ءو]?[يه]$/;

/** The particles and the article that can precede the first letter of a stem. */
const STEM_PREFIX_PATTERN = /^ء?[وف]?(يا|[بلك]?(ٱل|ل)?)$/;

function isJoinedParticle({ letters, index, letter }: LetterContext): boolean {
  const prefix = getSkeleton(letters.slice(0, index));
  return letter.spelling === 'small' && JOINED_PARTICLE_PATTERN.test(prefix);
}

/** After a stem's first hamzah the madd letter replaces a second one. Elsewhere it is original. */
function classifyBadal({ letters, index }: LetterContext): CauseKind {
  const prefix = letters.slice(0, index - 1);
  const isStemInitial =
    STEM_PREFIX_PATTERN.test(getSkeleton(prefix)) &&
    prefix.every((letter) => letter.vowel !== 'dammah');
  return isStemInitial ? 'badal' : 'badal-like';
}

/** The causes that follow the madd letter inside its word, strongest first. */
function classifyByNextLetter(context: LetterContext): CauseKind | undefined {
  const { next } = context;
  if (!next) return undefined;
  // A bare lam after the question hamzah is the first half of a doubled letter (6:143, 10:59).
  if (next.hasShaddah || (!next.vowel && !next.sukun)) return 'lazim-shaddah';
  if (next.sukun === 'written') return 'lazim-sukun';
  if (next.char === 'ء') {
    if (isJoinedParticle(context)) return 'munfasil-joined-in-writing';
    return next.sukun === 'stop' ? 'muttasil-at-stop' : 'muttasil';
  }
  return next.sukun === 'stop' ? 'arid' : undefined;
}

/** The two-count madds, which apply when no hamzah or sukun follows. */
function classifyShortMadd(context: LetterContext): CauseKind {
  const { word, letter, previous } = context;
  if (letter.spelling === 'iwad' || isListedWord(IWAD_WITHOUT_TANWEEN, word)) return 'iwad';
  if (previous?.char === 'ء') return classifyBadal(context);
  if (letter.spelling === 'unwritten') return 'tabii-unwritten';
  if (letter.spelling === 'stop-only' || letter.sukun === 'stop') return 'tabii-at-stop';
  return 'tabii';
}

function matchSilah({ letters, index, next }: LetterContext): Cause {
  if (next?.char === 'ء')
    return { kind: 'silah-kubra', letter: 'ه', nextLetter: 'ء', triggerOffset: 1 };
  return { kind: letters[index - 2]?.vowel ? 'silah-sughra' : 'silah-after-sukun', letter: 'ه' };
}

/** A final madd letter is dropped before hamzat al-wasl, and the seven alifs before any word. */
function isDropped({ letter, next, isLast }: LetterContext): boolean {
  if (!isLast || !next) return false;
  return next.char === HAMZAT_WASL || letter.spelling === 'stop-only';
}

export function matchMadd(context: LetterContext): Cause | undefined {
  const { word, letters, letter, previous, next, isLast } = context;
  if (previous?.char === HAMZAT_WASL && letter.spelling === 'unwritten') {
    return { kind: 'badal-at-start', letter: letter.char };
  }
  if (!isMaddLetter(letter, previous) || word.isOpeningLetters || isDropped(context))
    return undefined;
  if (isLast && endsWithSilah(letters)) return matchSilah(context);
  if (isLast && next?.char === 'ء') return createPairCause('munfasil', context);
  const longKind = isLast ? undefined : classifyByNextLetter(context);
  if (longKind) return createPairCause(longKind, context);
  return { kind: classifyShortMadd(context), letter: letter.char };
}

export function matchLeen(context: LetterContext): Cause | undefined {
  const { letter, previous, next } = context;
  if (next?.sukun !== 'stop' || letter.vowel || previous?.vowel !== 'fathah') return undefined;
  return LEEN_LETTERS.includes(letter.char) ? createPairCause('leen', context) : undefined;
}
