import type { DraftQuestion } from '../../domain/classroom/documents';
import { buildDraftQuestion } from '../../domain/classroom/draft';
import type { Language } from '../../domain/language';
import { draftQuestions } from '../../domain/questions/bank/draftQuestions';
import { createQuestionBank } from '../../domain/questions/bank/questionBank';
import type { RandomSource } from '../../domain/random';
import type { QuizPlan } from './plan';

const QUESTION_COUNT = 8;
const SHORT_QUESTION_COUNT = 2;
const CANDIDATE_COUNT = 30;

const bank = createQuestionBank();

/** Ends with short answers, so that there is work to mark. A draft's questions are pending. */
export function drawQuestions(
  plan: QuizPlan,
  language: Language,
  random: RandomSource,
): DraftQuestion[] {
  const request = { topicId: plan.topicId, language, count: CANDIDATE_COUNT };
  const shortQuestions = draftQuestions(bank, { ...request, difficulty: 'hard' }, random)
    .questions.filter((question) => question.type === 'short')
    .slice(0, SHORT_QUESTION_COUNT);
  const { questions } = draftQuestions(
    bank,
    {
      ...request,
      difficulty: plan.difficulty,
      count: QUESTION_COUNT - shortQuestions.length,
      excludedIds: shortQuestions.map((question) => question.id),
    },
    random,
  );

  const source = plan.stage === 'draft' ? 'ai_topic' : 'bank';
  return [...questions, ...shortQuestions].map((question) =>
    buildDraftQuestion({ ...question, bankId: question.id }, source),
  );
}
