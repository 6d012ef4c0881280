import type { QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';
import { COLLECTIONS, type WithId } from '../../../domain/api/collections';
import type { QuizDocument } from '../../../domain/classroom/documents';
import { usePagedQuery, type PagedQueryResult } from '../usePagedQuery';
import { useRuntimeSelector } from '../useRuntimeSelector';
import { useServerQuery } from '../useServerQuery';
import { countLocalPendingQuestions, mergeLocalQuizzes, readNewerQuizzes } from './localQuizzes';

/** Quizzes in every state, newest first, with the changes that the device knows. Teachers only. */
export function useClassQuizzes(classId: string): PagedQueryResult<WithId<QuizDocument>> {
  const query = usePagedQuery({
    key: [COLLECTIONS.quizzes, 'all', classId],
    fetchPage: (backend, connection, cursor) =>
      backend.fetchClassQuizPage(connection, classId, cursor),
  });
  const { data: quizzes, fetchedAt, hasMore } = query;
  const data = useRuntimeSelector(
    useCallback(
      (runtime) => quizzes && mergeLocalQuizzes(runtime, { classId, quizzes, fetchedAt, hasMore }),
      [classId, quizzes, fetchedAt, hasMore],
    ),
  );
  return { ...query, data };
}

export function getPublishedQuizzesKey(classId: string): QueryKey {
  return [COLLECTIONS.quizzes, 'published', classId];
}

/** Published and closed quizzes, newest first, each in the latest version that is cached. */
export function usePublishedQuizzes(classId: string): PagedQueryResult<WithId<QuizDocument>> {
  const query = usePagedQuery({
    key: getPublishedQuizzesKey(classId),
    fetchPage: (backend, connection, cursor) =>
      backend.fetchPublishedQuizPage(connection, classId, cursor),
  });
  const { data: quizzes, fetchedAt } = query;
  const newerQuizzes = useRuntimeSelector(
    useCallback((runtime) => readNewerQuizzes(runtime, fetchedAt), [fetchedAt]),
  );
  return { ...query, data: quizzes?.map((quiz) => newerQuizzes[quiz.id] ?? quiz) };
}

/** How many of a draft's questions await review. 0 until it is known, and for other states. */
export function usePendingQuestionCount({ id, state }: WithId<QuizDocument>): number {
  const { data, fetchedAt } = useServerQuery(
    state === 'draft'
      ? {
          key: [COLLECTIONS.questions, 'pendingCount', id],
          fetch: (backend, connection) => backend.countPendingQuestions(connection, id),
        }
      : null,
  );
  const localCount = useRuntimeSelector(
    useCallback((runtime) => countLocalPendingQuestions(runtime, id, fetchedAt), [id, fetchedAt]),
  );
  return localCount ?? data ?? 0;
}
