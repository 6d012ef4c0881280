import type { QueryKey } from '@tanstack/react-query';
import { COLLECTIONS, type WithId } from '../../../domain/api/collections';
import type { QuizDocument } from '../../../domain/classroom/documents';
import type { QueryDefinition } from '../../services/queries/queryDefinition';
import type { QueryResult } from '../queryResult';
import { useLiveQuery } from '../useLiveQuery';
import { useServerQuery } from '../useServerQuery';

export function getQuizQueryKey(quizId: string): QueryKey {
  return [COLLECTIONS.quizzes, quizId];
}

export function createQuizQuery(quizId: string): QueryDefinition<WithId<QuizDocument> | null> {
  return {
    key: getQuizQueryKey(quizId),
    fetch: (backend, connection) => backend.fetchQuiz(connection, quizId),
  };
}

/** A deleted quiz, or one that the user may not read, gives the error `forbidden`. */
export function useQuiz(quizId: string): QueryResult<WithId<QuizDocument> | null> {
  return useServerQuery(createQuizQuery(quizId));
}

/** `useQuiz` with a listener. The two share one cached result. */
export function useLiveQuiz(quizId: string): QueryResult<WithId<QuizDocument> | null> {
  return useLiveQuery<WithId<QuizDocument> | null>({
    key: getQuizQueryKey(quizId),
    watch: (backend, connection, listener) => backend.watchQuiz(connection, quizId, listener),
  });
}
