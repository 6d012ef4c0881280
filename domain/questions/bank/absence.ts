import { isRaReadBothWays } from '../../tajweed/exceptions';
import { getSkeleton, isMaddLetter, type Letter } from '../../tajweed/letter';
import { LEEN_LETTERS, NASAL_LETTERS } from '../../tajweed/letterSets';
import type { AyahWord } from '../../tajweed/recitation';
import type { TopicId } from '../../tajweed/syllabus';
import { getWordReadings, type AyahAnalysis } from './ayahAnalysis';
import { haveOverlappingNames } from './neighbours';

/** The doubled lam of the name Allah and of the relative pronouns. */
function hasInseparableLam({ letters }: AyahWord): boolean {
  return letters.some(
    (letter, index) => letter.hasShaddah && /[ٱل]ل$/.test(getSkeleton(letters.slice(0, index + 1))),
  );
}

function isMergedFromPreviousAyah({ index, letters }: AyahWord): boolean {
  return index === 0 && letters[0]?.hasShaddah === true;
}

function hasMaddLetterAt(letters: readonly Letter[], index: number): boolean {
  const letter = letters[index];
  return letter !== undefined && isMaddLetter(letter, letters[index - 1]);
}

/** Words in which the finder does not report a rule, but a teacher could defend naming it. */
const AMBIGUOUS_PRESENCE: Partial<Record<TopicId, (word: AyahWord) => boolean>> = {
  ghunnah: ({ letters }) =>
    letters.some(({ char, hasTanween }) => hasTanween || NASAL_LETTERS.includes(char)),
  'heavy-letters': (word) =>
    word.allahLamIndex >= 0 || word.letters.some(({ char }) => char === 'ر'),
  'lam-shamsiyyah': hasInseparableLam,
  'idgham-ghunnah': isMergedFromPreviousAyah,
  'idgham-no-ghunnah': isMergedFromPreviousAyah,
  'idgham-mutamathilayn': hasInseparableLam,
  'ra-heavy': isRaReadBothWays,
  'ra-light': isRaReadBothWays,
  'ra-either': ({ letters }) => /(ٱلجوار|نذر|يسر)$/.test(getSkeleton(letters)),
  'madd-badal': ({ letters }) =>
    letters.some(
      ({ char, hasTanween }, index) =>
        char === 'ء' && (hasTanween || hasMaddLetterAt(letters, index + 1)),
    ),
  'madd-arid': ({ letters }) => hasMaddLetterAt(letters, letters.length - 2),
  'madd-leen': ({ letters }) =>
    letters.some(({ char, sukun }) => sukun && LEEN_LETTERS.includes(char)),
};

/**
 * Whether nobody could say that `word` has the rule: not in any reading, not at either edge, and
 * not under an overlapping name. Only such a rule may be a wrong answer for the word.
 */
export function isRuleAbsent(analysis: AyahAnalysis, word: AyahWord, topicId: TopicId): boolean {
  const edgeFindings = analysis.findings.filter((finding) => finding.words.includes(word.index));
  const isFound = [...edgeFindings, ...getWordReadings(analysis, word).all].some(
    (finding) => finding.topicId === topicId || haveOverlappingNames(finding.topicId, topicId),
  );
  return !isFound && !AMBIGUOUS_PRESENCE[topicId]?.(word);
}
