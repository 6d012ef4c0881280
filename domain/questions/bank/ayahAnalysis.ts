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
  /** One entry for each way of reaching the word: starting on it, or joining to it. */
  byStart: Finding[][];
  /** One entry for each way of leaving the word. The first is stopping. */
  byEnding: Finding[][];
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

function findWordReadings(word: AyahWord, joined: JoinedWords): WordReadings {
  const previousWords = joined.previous ? [joined.previous] : PREVIOUS_AYAH_PROBES;
  const nextWords = joined.next ? [joined.next] : NEXT_AYAH_PROBES;
  const byStart = [undefined, ...previousWords].map((previous) =>
    findRules(word, { ...joined, previous }),
  );
  const byEnding = [undefined, ...nextWords].map((next) => findRules(word, { ...joined, next }));
  return { byStart, byEnding, all: [...byStart, ...byEnding].flat() };
}

export function getWordReadings(analysis: AyahAnalysis, word: AyahWord): WordReadings {
  let readings = analysis.readingsByWord.get(word);
  if (!readings) {
    readings = findWordReadings(word, getJoinedWords(analysis.words, word));
    analysis.readingsByWord.set(word, readings);
  }
  return readings;
}
