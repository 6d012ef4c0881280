import type { Language } from '../language';
import {
  buildQuiz,
  buildSampleQuiz,
  findQuestion,
  findReviewQuestion,
  type QuestionBank,
} from '../questions/bank';
import type { BankQuestion } from '../questions/question';
import { shuffleItems, type RandomSource } from '../random';
import { TOPIC_IDS } from '../tajweed/syllabus';
import { SELF_QUIZ_COUNTS, type Mistake, type QuizRequest } from './practiceQuiz';

/** A review asks about each rule twice, so that one guess cannot pass it. */
const MAX_REVIEW_RULE_COUNT = SELF_QUIZ_COUNTS.default / 2;

/** One question for each mistake: the same rule in another ayah, or the same theory question. */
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
    const missed = questionId === null ? undefined : findQuestion(bank, questionId, language);
    const isRepeatable = missed && !missed.ayah && !selectedIds.includes(missed.id);
    const excludedIds = [...missedIds, ...selectedIds];
    const question = isRepeatable
      ? missed
      : findReviewQuestion(bank, { topicId, excludedIds }, language, random);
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
