import type { QueryKey } from '@tanstack/react-query';
import { COLLECTIONS, type WithId } from '../../../domain/api/collections';
import type { QuizDocument } from '../../../domain/classroom/documents';
import type { LiveQueryDefinition } from '../../services/queries/queryDefinition';
import type { QueryResult } from '../queryResult';
import { useLiveQuery } from '../useLiveQuery';

export function getQuizQueryKey(quizId: string): QueryKey {
  return [COLLECTIONS.quizzes, quizId];
}

export function createQuizQuery(quizId: string): LiveQueryDefinition<WithId<QuizDocument> | null> {
  return {
    key: getQuizQueryKey(quizId),
    watch: (backend, connection, listener) => backend.watchQuiz(connection, quizId, listener),
  };
}

/** A deleted quiz, or one that the user may not read, gives the error `forbidden`. */
export function useQuiz(quizId: string): QueryResult<WithId<QuizDocument> | null> {
  return useLiveQuery(createQuizQuery(quizId));
}
