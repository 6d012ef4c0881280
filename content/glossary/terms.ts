import { ARTICULATION_TERMS } from './articulationTerms';
import type { GlossaryTerms } from './glossaryEntry';
import { MADD_TERMS } from './maddTerms';
import { READING_TERMS } from './readingTerms';
import { RULE_TERMS } from './ruleTerms';

export const GLOSSARY_TERMS: GlossaryTerms = {
  ...RULE_TERMS,
  ...MADD_TERMS,
  ...ARTICULATION_TERMS,
  ...READING_TERMS,
};

/** Terms that only classify an answer and may be omitted: "6 counts", "the letter ba". */
export const CLASSIFIER_TERM_IDS: readonly string[] = [
  'makharij',
  'sifat',
  'count',
  'letter',
  'word',
  'location',
  'sign',
];

/** The term id of a sign that is typed on its own. */
export const TERM_ID_BY_SIGN: Readonly<Record<string, string>> = {
  '\u064B': 'fathatan',
  '\u064C': 'dammatan',
  '\u064D': 'kasratan',
  '\u064E': 'fathah',
  '\u064F': 'dammah',
  '\u0650': 'kasrah',
  '\u0651': 'shaddah',
  '\u0652': 'sukoon',
  ة: 'ta-marbutah',
  ۃ: 'ta-marbutah',
};
