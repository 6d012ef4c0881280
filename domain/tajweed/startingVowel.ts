import { KASRAH_NOUN_PATTERN, TEMPORARY_DAMMAH_VERB_PATTERN } from './exceptions';
import type { CauseKind } from './finding';
import { getSkeleton, type Letter, type Vowel } from './letter';

/** The vowel that a word-initial hamzat al-wasl takes when the reader starts on it, and why. */
export function getStartingVowel(letters: readonly Letter[]): { vowel: Vowel; kind: CauseKind } {
  const [, second, third] = letters;
  // An article would merge into ta, so a lam with sukun before ta belongs to a verb (iltaqa).
  const isRootLam = second?.sukun === 'written' && third?.char === 'ت';
  if (second?.char === 'ل' && !isRootLam) return { vowel: 'fathah', kind: 'wasl-article' };

  // A doubled second letter is also the third.
  const thirdVowel = second?.hasShaddah ? second.vowel : third?.vowel;
  if (thirdVowel !== 'dammah') return { vowel: 'kasrah', kind: 'wasl-default' };

  const skeleton = getSkeleton(letters);
  if (TEMPORARY_DAMMAH_VERB_PATTERN.test(skeleton)) {
    return { vowel: 'kasrah', kind: 'wasl-temporary-dammah' };
  }
  if (KASRAH_NOUN_PATTERN.test(skeleton)) return { vowel: 'kasrah', kind: 'wasl-noun' };
  return { vowel: 'dammah', kind: 'wasl-third-dammah' };
}
