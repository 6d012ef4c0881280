import type { Language } from '../language';
import {
  buildQuiz,
  buildSampleQuiz,
  findActiveQuestion,
  findReviewQuestion,
  type QuestionBank,
} from '../questions/bank';
import type { BankQuestion } from '../questions/question';
import { shuffleItems, type RandomSource } from '../random';
import { TOPIC_IDS } from '../tajweed/syllabus';
import { SELF_QUIZ_COUNTS, type Mistake, type QuizRequest } from './practiceQuiz';

/** A review asks about each rule twice, so that one guess cannot pass it. */
const MAX_REVIEW_RULE_COUNT = SELF_QUIZ_COUNTS.default / 2;

/**
 * One question for each mistake, on the same rule in another ayah. The missed question itself
 * returns if it quotes no ayah, or if the rule has no other.
 */
function buildMistakeQuestions(
  bank: QuestionBank,
  mistakes: readonly Mistake[],
  language: Language,
  random: RandomSource,
): BankQuestion[] {
  const missedIds = mistakes.flatMap(({ questionId }) => questionId ?? []);
  const questions: BankQuestion[] = [];
  for (const { topicId, questionId } of mistakes) {
    const selectedIds = questions.map(({ id }) => id);
    const isRepeatable = questionId !== null && !selectedIds.includes(questionId);
    const missed = isRepeatable ? findActiveQuestion(bank, questionId, language) : undefined;
    const excludedIds = [...missedIds, ...selectedIds];
    const question =
      missed && !missed.ayah
        ? missed
        : (findReviewQuestion(bank, { topicId, excludedIds }, language, random) ?? missed);
    if (question) questions.push(question);
  }
  return shuffleItems(questions, random);
}

/** Returns fewer questions than requested when the bank has no more. */
export function buildPracticeQuestions(
  bank: QuestionBank,
  request: QuizRequest,
  language: Language,
  random: RandomSource,
): BankQuestion[] {
  switch (request.kind) {
    case 'sample':
      return buildSampleQuiz(bank, language, random);
    case 'self':
      return buildQuiz(bank, request, language, random).questions;
    case 'passage':
      return buildQuiz(bank, { ...request, topicIds: TOPIC_IDS }, language, random).questions;
    case 'mistakes':
      return buildMistakeQuestions(bank, request.mistakes, language, random);
    case 'review': {
      const mistakes = request.mistakes.slice(0, MAX_REVIEW_RULE_COUNT);
      return buildMistakeQuestions(bank, [...mistakes, ...mistakes], language, random);
    }
  }
}
