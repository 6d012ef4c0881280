import type { SelfAttemptDocument } from '../account/documents';
import type { BankQuestion } from '../questions/question';
import { isResponseCorrect } from '../questions/questionTypes';
import { isTopicOrFamilyId, type TopicId } from '../tajweed/syllabus';
import type { TopicTallies } from './mastery';
import { SELF_QUIZ_COUNTS, type Mistake, type PracticeQuiz } from './practiceQuiz';
import type { Recall } from './scheduleReview';

export interface ScoredAnswer {
  question: BankQuestion;
  response: string;
  isCorrect: boolean;
}

export type SelfAttempt = Omit<SelfAttemptDocument, 'schemaVersion' | 'userId'>;

export function scoreAnswers(
  questions: readonly BankQuestion[],
  responses: PracticeQuiz['responses'],
): ScoredAnswer[] {
  return questions.map((question) => {
    const response = responses[question.id] ?? '';
    return { question, response, isCorrect: isResponseCorrect(question, response) };
  });
}

export function countCorrect(answers: readonly ScoredAnswer[]): number {
  return answers.filter(({ isCorrect }) => isCorrect).length;
}

export function listMistakes(answers: readonly ScoredAnswer[]): Mistake[] {
  return answers
    .filter(({ isCorrect }) => !isCorrect)
    .map(({ question }) => ({ topicId: question.topicId, questionId: question.id }));
}

function groupByTopic(answers: readonly ScoredAnswer[]): [TopicId, ScoredAnswer[]][] {
  const topicIds = new Set(answers.map(({ question }) => question.topicId));
  return [...topicIds].map((topicId) => [
    topicId,
    answers.filter(({ question }) => question.topicId === topicId),
  ]);
}

export function tallyTopics(answers: readonly ScoredAnswer[]): TopicTallies {
  return Object.fromEntries(
    groupByTopic(answers).map(([topicId, topicAnswers]) => [
      topicId,
      { correct: countCorrect(topicAnswers), total: topicAnswers.length },
    ]),
  );
}

/** One for each topic. A rule is recalled only if all of its answers are correct. */
export function listRecalls(answers: readonly ScoredAnswer[]): Recall[] {
  return groupByTopic(answers).map(([topicId, topicAnswers]) => {
    const [mistake] = listMistakes(topicAnswers);
    return {
      kind: 'mistake',
      topicId,
      questionId: mistake?.questionId ?? null,
      isRecalled: !mistake,
    };
  });
}

export function buildSelfAttempt(
  { request, language }: PracticeQuiz,
  answers: readonly ScoredAnswer[],
  takenAt: number,
): SelfAttempt {
  const askedTopicIds = groupByTopic(answers).map(([topicId]) => topicId);
  return {
    topicIds: request.kind === 'self' ? request.topicIds : askedTopicIds,
    questionIds: answers.map(({ question }) => question.id),
    responses: answers.map(({ response }) => response),
    language,
    correct: countCorrect(answers),
    total: answers.length,
    takenAt,
  };
}

/** Restores a saved attempt as a submitted self-quiz on those of its topics that this release has. */
export function restoreQuiz(id: string, attempt: SelfAttempt): PracticeQuiz {
  const { questionIds, responses, language, total, takenAt } = attempt;
  const topicIds = attempt.topicIds.filter(isTopicOrFamilyId);
  return {
    id,
    request: { kind: 'self', topicIds, count: Math.max(total, SELF_QUIZ_COUNTS.min) },
    language,
    questionIds,
    questionIndex: 0,
    responses: Object.fromEntries(
      questionIds.map((questionId, index) => [questionId, responses[index] ?? '']),
    ),
    submittedAt: takenAt,
  };
}
