import type { Finding } from '../../tajweed/finding';
import { parseWord } from '../../tajweed/parseWord';
import { parseAyah, type AyahWord, type JoinedWords } from '../../tajweed/recitation';
import { findRules } from '../../tajweed/ruleFinder';

export interface AyahAnalysis {
  ref: string;
  words: AyahWord[];
  /** The ayah read alone: from its first word to a stop on its last. */
  findings: Finding[];
  /** Filled on demand by `getWordReadings`. */
  readingsByWord: Map<AyahWord, WordReadings>;
}

/** One word's findings in every reading. */
export interface WordReadings {
  /** One entry for each way of reaching the word other than the ayah's own. */
  otherStarts: Finding[][];
  /** One entry for each way of leaving the word other than the ayah's own. */
  otherEndings: Finding[][];
  all: Finding[];
}

// A question must not depend on whether the adjacent ayah is loaded, so an ayah's first and last
// words are joined to one syllable for each class of sound that changes a rule.
const PREVIOUS_AYAH_PROBES = ['بَ', 'بِ'].map(parseWord);
const NEXT_AYAH_PROBES = ['ءَ', 'بَ', 'تَ', 'لَ', 'مَ'].map(parseWord);

function getJoinedWords(words: readonly AyahWord[], word: AyahWord): JoinedWords {
  return { previous: words[word.index - 1], next: words[word.index + 1] };
}

export function analyzeAyah(ref: string, ayahText: string): AyahAnalysis {
  const words = parseAyah(ref, ayahText);
  const findings = words.flatMap((word) => findRules(word, getJoinedWords(words, word)));
  return { ref, words, findings, readingsByWord: new Map() };
}

function findWordReadings({ words, findings }: AyahAnalysis, word: AyahWord): WordReadings {
  const joined = getJoinedWords(words, word);
  const asRead = findings.filter((finding) => finding.wordIndex === word.index);
  const otherStarts = (joined.previous ? [undefined] : PREVIOUS_AYAH_PROBES).map((previous) =>
    findRules(word, { previous, next: joined.next }),
  );
  const otherEndings = (joined.next ? [undefined] : NEXT_AYAH_PROBES).map((next) =>
    findRules(word, { previous: joined.previous, next }),
  );
  return { otherStarts, otherEndings, all: asRead.concat(...otherStarts, ...otherEndings) };
}

export function getWordReadings(analysis: AyahAnalysis, word: AyahWord): WordReadings {
  let readings = analysis.readingsByWord.get(word);
  if (!readings) {
    readings = findWordReadings(analysis, word);
    analysis.readingsByWord.set(word, readings);
  }
  return readings;
}
