import { LETTER_NAMES, LETTER_SETS } from '../../../../content/glossary/letters';
import { NUMBER_WORDS } from '../../../../content/glossary/numbers';
import { GLOSSARY_TERMS } from '../../../../content/glossary/terms';
import { WRITTEN_QUESTIONS } from '../../../../content/questions';
import { TOPIC_DATA } from '../../../../content/topics/topicData';
import { removeArabicMarks } from '../../quran/plainSpelling';
import { loadQuranIndex, type QuranIndex } from '../../quran/quranIndex';
import { getArabicSkeleton, splitToken } from './spelling';

export interface Lexicon {
  /** The words of the glossary, topics and written questions: lower case and unvowelled. */
  vocabulary: Set<string>;
  /** The part of `vocabulary` that comes from the glossary. */
  terms: Set<string>;
  quran: QuranIndex;
  /** Vocabulary and Qur'anic words by `getArabicSkeleton`. */
  wordsBySkeleton: Map<string, string[]>;
}

const ARABIC_PREFIXES = [/^[وفبل]/, /^(?:[وفبك]?ال|و?لل)/];

const WORKSHEET_WORDS = [
  'name class date score answer answers key true false question choose circle explain describe list',
  'الاسم الصف التاريخ الدرجة مفتاح نموذج الإجابة الإجابات السؤال الأسئلة صح خطأ الصحيحة التالية الآتية',
  'اختر أكمل أجب اذكر اكتب عرف اشرح وضح علل استخرج',
];

let lexicon: Promise<Lexicon> | undefined;

function listStrings(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return typeof value === 'object' && value ? Object.values(value).flatMap(listStrings) : [];
}

function collectWords(content: unknown[]): Set<string> {
  return new Set(
    removeArabicMarks(listStrings(content).join(' '))
      .toLowerCase()
      .match(/\p{L}+/gu),
  );
}

async function buildLexicon(): Promise<Lexicon> {
  const glossary = [GLOSSARY_TERMS, LETTER_NAMES, LETTER_SETS, NUMBER_WORDS];
  const vocabulary = collectWords([glossary, TOPIC_DATA, WRITTEN_QUESTIONS, WORKSHEET_WORDS]);
  const quran = await loadQuranIndex();
  const wordsBySkeleton = new Map<string, string[]>();
  for (const word of new Set([...vocabulary, ...quran.wordIndexesBySpelling.keys()])) {
    const skeleton = getArabicSkeleton(word);
    wordsBySkeleton.set(skeleton, [...(wordsBySkeleton.get(skeleton) ?? []), word]);
  }
  return { vocabulary, terms: collectWords(glossary), quran, wordsBySkeleton };
}

export function loadLexicon(): Promise<Lexicon> {
  lexicon ??= buildLexicon();
  return lexicon;
}

/** Ignores punctuation, case and an attached Arabic conjunction, preposition or article. */
export function isVocabularyWord({ vocabulary }: Lexicon, token: string): boolean {
  const word = splitToken(token).word.toLowerCase();
  const stems = ARABIC_PREFIXES.map((prefix) => word.replace(prefix, ''));
  return (
    vocabulary.has(word) ||
    stems.some((stem) => stem.length > 2 && (vocabulary.has(stem) || vocabulary.has(`ال${stem}`)))
  );
}

export function isKnownWord(words: Lexicon, token: string): boolean {
  return (
    isVocabularyWord(words, token) || words.quran.wordIndexesBySpelling.has(splitToken(token).word)
  );
}
