import { MISLEADING_WORD_PAIRS } from '../../../content/misleadingAyat';
import type { CauseKind, Finding } from '../../tajweed/finding';
import { getSkeleton } from '../../tajweed/letter';
import type { AyahWord } from '../../tajweed/recitation';
import { isRaReadBothWays } from '../../tajweed/exceptions';
import { findPauseMarkKind } from '../../tajweed/rules/stopping';
import { getFamilyId, type TopicId } from '../../tajweed/syllabus';
import { getWordReadings, type AyahAnalysis } from './ayahAnalysis';

/** The reading that a question must state for its rule to hold. `pair` joins two words. */
export type Condition = 'always' | 'pair' | 'stop' | 'continue' | 'start' | 'join-previous';

/** A finding with the words and the reading that a question about it states. */
export interface Occurrence {
  analysis: AyahAnalysis;
  /** The word in which the rule starts. */
  word: AyahWord;
  /** Every word that the rule spans. */
  words: AyahWord[];
  finding: Finding;
  condition: Condition;
}

/** Cases that are invisible in the script, or that textbooks name or measure differently. */
const UNASKED_CAUSE_KINDS: readonly CauseKind[] = [
  'tabii-unwritten',
  'badal-like',
  'silah-after-sukun',
  'muttasil-at-stop',
  'lazim-letter-ayn',
];

function holdsInAll(finding: Finding, readings: readonly Finding[][]): boolean {
  return readings.every((findings) =>
    findings.some(
      (other) =>
        other.letterIndex === finding.letterIndex && other.cause.kind === finding.cause.kind,
    ),
  );
}

function getCondition(analysis: AyahAnalysis, word: AyahWord, finding: Finding): Condition {
  if (finding.topicId === 'waqf-signs') return 'always';
  if (finding.words.length > 1) return 'pair';
  if (!analysis.findings.includes(finding)) return 'stop';
  const { otherStarts, otherEndings } = getWordReadings(analysis, word);
  if (!holdsInAll(finding, otherEndings)) return word.isAyahEnd ? 'stop' : 'continue';
  if (!holdsInAll(finding, otherStarts)) return word.index === 0 ? 'start' : 'join-previous';
  return 'always';
}

/** The word that the condition tells the reader to continue past, if any. */
function findWordReadThrough({
  analysis,
  word,
  words,
  condition,
}: Occurrence): AyahWord | undefined {
  if (condition === 'pair' || condition === 'continue') return words[0];
  return condition === 'join-previous' ? analysis.words[word.index - 1] : undefined;
}

function isMisleadingPair({ words, condition }: Occurrence): boolean {
  if (condition !== 'pair') return false;
  return MISLEADING_WORD_PAIRS.has(words.map(({ letters }) => getSkeleton(letters)).join(' '));
}

/** Whether a new question may use `occurrence`. */
export function isAskable(occurrence: Occurrence): boolean {
  const { word, finding } = occurrence;
  if (isMisleadingPair(occurrence)) return false;
  if (UNASKED_CAUSE_KINDS.includes(finding.cause.kind)) return false;
  if (finding.topicId === 'saktah') return !word.isAyahEnd;
  if (finding.topicId === 'ghunnah' && word.letters[0]?.hasShaddah) return false;
  if (word.isOpeningLetters && getFamilyId(finding.topicId) !== 'madd') return false;
  const wordReadThrough = findWordReadThrough(occurrence);
  return !wordReadThrough || !findPauseMarkKind(wordReadThrough);
}

/** Most words whose ra is read both ways are inside an ayah, and show it only when stopped on. */
function listFindings(analysis: AyahAnalysis, topicId: TopicId): Finding[] {
  if (topicId !== 'ra-either') return analysis.findings;
  const stoppedFindings = analysis.words
    .filter(isRaReadBothWays)
    .flatMap((word) => getWordReadings(analysis, word).all);
  return [...analysis.findings, ...stoppedFindings];
}

function createOccurrence(analysis: AyahAnalysis, word: AyahWord, finding: Finding): Occurrence {
  const words = analysis.words.filter(({ index }) => finding.words.includes(index));
  return { analysis, word, words, finding, condition: getCondition(analysis, word, finding) };
}

/** At most one askable occurrence for each word: the first in reading order. */
export function listOccurrences(analysis: AyahAnalysis, topicId: TopicId): Occurrence[] {
  const occurrences: Occurrence[] = [];
  for (const finding of listFindings(analysis, topicId)) {
    const word = analysis.words[finding.wordIndex];
    if (finding.topicId !== topicId || !word) continue;
    if (occurrences.some((occurrence) => occurrence.word === word)) continue;
    const occurrence = createOccurrence(analysis, word, finding);
    if (isAskable(occurrence)) occurrences.push(occurrence);
  }
  return occurrences;
}

/** The occurrence that a stored question id refers to, even if it is no longer askable. */
export function findOccurrence(
  analysis: AyahAnalysis,
  topicId: TopicId,
  wordIndex: number,
): Occurrence | undefined {
  const word = analysis.words[wordIndex];
  if (!word) return undefined;
  const occurrences = listFindings(analysis, topicId)
    .filter((finding) => finding.topicId === topicId && finding.wordIndex === wordIndex)
    .map((finding) => createOccurrence(analysis, word, finding));
  return occurrences.find(isAskable) ?? occurrences[0];
}

/** Whether no other letter of the word falls under `topicIds`, in any reading. */
export function isOnlyLetterOfKind(occurrence: Occurrence, topicIds: readonly TopicId[]): boolean {
  const { analysis, word, finding } = occurrence;
  return getWordReadings(analysis, word).all.every(
    (other) => other.letterIndex === finding.letterIndex || !topicIds.includes(other.topicId),
  );
}
