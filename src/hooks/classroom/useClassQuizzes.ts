import type { QueryKey } from '@tanstack/react-query';
import { COLLECTIONS, type WithId } from '../../../domain/api/collections';
import type { QuizDocument } from '../../../domain/classroom/documents';
import { usePagedQuery, type PagedQueryResult } from '../usePagedQuery';
import { useServerQuery } from '../useServerQuery';

/** Quizzes in every state, newest first. Teachers only. */
export function useClassQuizzes(classId: string): PagedQueryResult<WithId<QuizDocument>> {
  return usePagedQuery({
    key: [COLLECTIONS.quizzes, 'all', classId],
    fetchPage: (backend, connection, cursor) =>
      backend.fetchClassQuizPage(connection, classId, cursor),
  });
}

export function getPublishedQuizzesKey(classId: string): QueryKey {
  return [COLLECTIONS.quizzes, 'published', classId];
}

/** Published and closed quizzes, newest first. */
export function usePublishedQuizzes(classId: string): PagedQueryResult<WithId<QuizDocument>> {
  return usePagedQuery({
    key: getPublishedQuizzesKey(classId),
    fetchPage: (backend, connection, cursor) =>
      backend.fetchPublishedQuizPage(connection, classId, cursor),
  });
}

/** How many of a draft's questions await review. 0 until it is known, and for other states. */
export function usePendingQuestionCount({ id, state }: WithId<QuizDocument>): number {
  const { data } = useServerQuery(
    state === 'draft'
      ? {
          key: [COLLECTIONS.questions, 'pendingCount', id],
          fetch: (backend, connection) => backend.countPendingQuestions(connection, id),
        }
      : null,
  );
  return data ?? 0;
}
