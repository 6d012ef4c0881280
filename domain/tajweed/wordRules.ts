import type { Language } from '../language';
import { explainFinding } from './explanations';
import { parseAyah } from './recitation';
import { findRules, type Reading } from './ruleFinder';
import type { TopicId } from './syllabus';

export interface WordRule {
  topicId: TopicId;
  /** The indexes of the words that the rule spans. */
  words: number[];
  explanation: string;
}

export interface WordRulesRequest {
  ref: string;
  ayahText: string;
  wordIndex: number;
  language: Language;
  /** Defaults to `continue`. The ayah always starts on its first word and stops on its last. */
  reading?: Reading;
}

/** The rules of a tapped word with their reasons, in reading order and without repeats. */
export function describeWordRules(request: WordRulesRequest): WordRule[] {
  const { ref, ayahText, wordIndex, language, reading } = request;
  const words = parseAyah(ref, ayahText);
  const word = words[wordIndex];
  if (!word) return [];
  const findings = findRules(word, {
    previous: reading === 'start' ? undefined : words[wordIndex - 1],
    next: reading === 'stop' ? undefined : words[wordIndex + 1],
  });
  const rules = findings.map((finding) => ({
    topicId: finding.topicId,
    words: finding.words,
    explanation: explainFinding(finding, language),
  }));
  return [...new Map(rules.map((rule) => [rule.explanation, rule])).values()];
}
