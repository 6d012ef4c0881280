import { EXCLUDED_REFS, LISTED_REFS_BY_TOPIC } from '../../../content/listedAyat';
import { WRITTEN_QUESTIONS } from '../../../content/questions';
import type { WrittenQuestion } from '../../../content/questions/writtenQuestion';
import { listPassageRefs, type Passage } from '../../quran/passage';
import { coreQuranText, requireAyahText, type QuranText } from '../../quran/quranText';
import type { TopicId } from '../../tajweed/syllabus';
import { analyzeAyah, type AyahAnalysis } from './ayahAnalysis';
import { getDefaultRefs } from './defaultRefs';
import { ALL_REFS_BY_TOPIC, DEFAULT_REFS_BY_TOPIC } from './generated/topicIndex';
import { listOccurrences, type Occurrence } from './occurrence';

export interface QuestionBankSources {
  /** Defaults to `coreQuranText`. A passage needs a text that contains it. */
  quranText?: QuranText;
  /** Each list replaces the bundled written questions of its topic, and withdraws any it omits. */
  correctedQuestions?: Partial<Record<TopicId, readonly WrittenQuestion[]>>;
}

/** Cheap to create: ayat are analysed when a question first needs them, then cached here. */
export interface QuestionBank {
  quranText: QuranText;
  /** The written questions that a new quiz may use. */
  writtenQuestions: readonly WrittenQuestion[];
  /** Includes the withdrawn questions, which stored quizzes refer to. */
  writtenQuestionById: ReadonlyMap<string, WrittenQuestion>;
  analysisByRef: Map<string, AyahAnalysis>;
}

/** Ayat are quoted whole, so longer ones yield no questions. A word is about 10 characters. */
const MAX_DEFAULT_AYAH_CHARACTERS = 130;
const MAX_AYAH_CHARACTERS = 300;

export function createQuestionBank(sources: QuestionBankSources = {}): QuestionBank {
  const { quranText = coreQuranText, correctedQuestions = {} } = sources;
  const corrections = Object.values(correctedQuestions).flatMap((questions) => questions ?? []);
  const writtenQuestions = [
    ...WRITTEN_QUESTIONS.filter(({ topicId }) => !correctedQuestions[topicId]),
    ...corrections,
  ].filter(({ isWithdrawn }) => !isWithdrawn);
  const writtenQuestionById = new Map(
    [...WRITTEN_QUESTIONS, ...corrections].map((question) => [question.id, question]),
  );
  return { quranText, writtenQuestions, writtenQuestionById, analysisByRef: new Map() };
}

/** The ayat to search for a topic: those of `passage`, or of the default bank. */
export function listSourceRefs(topicId: TopicId, passage?: Passage): string[] {
  if (passage) {
    const indexedRefs = ALL_REFS_BY_TOPIC[topicId];
    return listPassageRefs(passage).filter((ref) => indexedRefs?.includes(ref) ?? true);
  }
  const defaultRefs = DEFAULT_REFS_BY_TOPIC[topicId] ?? getDefaultRefs();
  return [...defaultRefs, ...(LISTED_REFS_BY_TOPIC[topicId] ?? [])];
}

/** Throws a `RangeError` if the bank's text does not contain `ref`. */
export function getAyahAnalysis(bank: QuestionBank, ref: string): AyahAnalysis {
  let analysis = bank.analysisByRef.get(ref);
  if (!analysis) {
    analysis = analyzeAyah(ref, requireAyahText(bank.quranText, ref));
    bank.analysisByRef.set(ref, analysis);
  }
  return analysis;
}

/** The occurrences in one of `listSourceRefs` that new questions may use. */
export function listSourceOccurrences(
  bank: QuestionBank,
  ref: string,
  topicId: TopicId,
  passage?: Passage,
): Occurrence[] {
  if (EXCLUDED_REFS.has(ref)) return [];
  const isChosenAyah = passage !== undefined || LISTED_REFS_BY_TOPIC[topicId]?.includes(ref);
  const maxLength = isChosenAyah ? MAX_AYAH_CHARACTERS : MAX_DEFAULT_AYAH_CHARACTERS;
  if (requireAyahText(bank.quranText, ref).length > maxLength) return [];
  return listOccurrences(getAyahAnalysis(bank, ref), topicId);
}
