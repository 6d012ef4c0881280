import type { WithId } from '../../../domain/api/collections';
import type { QuizDocument } from '../../../domain/classroom/documents';
import type { AccountConnection } from './connection';
import { fetchOpenQuizzes, fetchQuiz } from './quizzes';

/** The class's open quizzes, and those with an unexpired entry in `retryDeadlines`. */
export async function fetchAssignedQuizzes(
  connection: AccountConnection,
  classId: string,
  retryDeadlines: Record<string, number>,
): Promise<WithId<QuizDocument>[]> {
  const now = Date.now();
  const openQuizzes = await fetchOpenQuizzes(connection, classId);
  const openQuizIds = new Set(openQuizzes.map(({ id }) => id));
  const retryQuizzes = await Promise.all(
    Object.entries(retryDeadlines)
      .filter(([quizId, deadline]) => deadline >= now && !openQuizIds.has(quizId))
      .map(([quizId]) => fetchQuiz(connection, quizId)),
  );
  return [...openQuizzes, ...retryQuizzes.filter((quiz) => quiz !== null)];
}
