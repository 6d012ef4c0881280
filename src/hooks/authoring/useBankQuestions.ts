import { useMemo } from 'react';
import type { Language } from '../../../domain/language';
import { buildQuiz, type QuestionBank } from '../../../domain/questions/bank';
import type { BankQuestion, Difficulty } from '../../../domain/questions/question';
import { createSeededRandom } from '../../../domain/random';
import type { TopicOrFamilyId } from '../../../domain/tajweed/syllabus';

const SAMPLE_SIZE = 20;

export interface BankFilter {
  topicId: TopicOrFamilyId | null;
  difficulty: Difficulty | 'any';
  language: Language;
  /** Each seed gives a different sample. */
  seed: number;
}

/** A sample of the bank in which no question gives away another's answer. */
export function useBankQuestions(
  bank: QuestionBank,
  { topicId, difficulty, language, seed }: BankFilter,
): BankQuestion[] {
  return useMemo(() => {
    if (!topicId) return [];
    const choice = {
      topicIds: [topicId],
      count: SAMPLE_SIZE,
      difficulty: difficulty === 'any' ? undefined : difficulty,
    };
    return buildQuiz(bank, choice, language, createSeededRandom(seed)).questions;
  }, [bank, topicId, difficulty, language, seed]);
}
