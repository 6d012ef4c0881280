import type { Language } from '../../language';
import type { Passage } from '../../quran/passage';
import { createSeededRandom, shuffleItems, type RandomSource } from '../../random';
import { expandTopicIds, type TopicOrFamilyId } from '../../tajweed/syllabus';
import type { BankQuestion, Difficulty } from '../question';
import { toBankQuestion, type Candidate } from './candidate';
import { createConflictSet } from './conflicts';
import type { QuestionBank } from './questionBank';
import { selectCandidates } from './selection';

export interface QuizChoice {
  topicIds: readonly TopicOrFamilyId[];
  count: number;
  /** Absent for the default bank. A passage quiz has no written questions. */
  passage?: Passage;
  /** Absent for a mix of difficulties. */
  difficulty?: Difficulty;
}

export interface BuiltQuiz {
  questions: BankQuestion[];
  /** `count` minus the number of questions that the choice could supply. */
  shortfall: number;
}

const REFERENCE_SEED = 'reference selection';

function selectQuiz(bank: QuestionBank, choice: QuizChoice, random: RandomSource): Candidate[] {
  const { topicIds, count, passage, difficulty } = choice;
  const scope = { bank, random, passage, difficulty };
  return selectCandidates(scope, expandTopicIds(topicIds), count, createConflictSet());
}

/** How many questions, up to `choice.count`, `buildQuiz` is certain to supply. */
export function countAvailableQuestions(bank: QuestionBank, choice: QuizChoice): number {
  return selectQuiz(bank, choice, createSeededRandom(REFERENCE_SEED)).length;
}

/** Throws a `RangeError` if the bank's text does not contain `choice.passage`. */
export function buildQuiz(
  bank: QuestionBank,
  choice: QuizChoice,
  language: Language,
  random: RandomSource,
): BuiltQuiz {
  let selected = selectQuiz(bank, choice, random);
  if (selected.length < choice.count) {
    // In a small pool, an unlucky order can fit fewer than `countAvailableQuestions` reported.
    const reference = selectQuiz(bank, choice, createSeededRandom(REFERENCE_SEED));
    if (reference.length > selected.length) selected = reference;
  }
  const questions = shuffleItems(selected, random).map((candidate) =>
    toBankQuestion(candidate, language),
  );
  return { questions, shortfall: choice.count - questions.length };
}
