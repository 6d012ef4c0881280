import { useEffect, useRef } from 'react';
import type { Assignment } from '../../../domain/classroom/assignments';
import { useLiveQuery } from '../useLiveQuery';
import type { PagedQueryResult } from '../usePagedQuery';
import { useQueryCache } from '../useQueryCache';
import { createOpenQuizzesQuery, useAssignments } from './useAssignments';
import { getPublishedQuizzesKey, usePublishedQuizzes } from './useClassQuizzes';

/** A student's assignments in one class, newest first. A change to an open quiz refetches them. */
export function useClassAssignments(classId: string): PagedQueryResult<Assignment> {
  const { invalidate } = useQueryCache();
  const quizzesQuery = usePublishedQuizzes(classId);
  const assignments = useAssignments(quizzesQuery.data ?? []);
  const openQuizzes = useLiveQuery(createOpenQuizzesQuery(classId)).data;
  const previousOpenQuizzes = useRef(openQuizzes);

  useEffect(() => {
    const hasChanged = previousOpenQuizzes.current && previousOpenQuizzes.current !== openQuizzes;
    previousOpenQuizzes.current = openQuizzes;
    if (hasChanged) void invalidate([getPublishedQuizzesKey(classId)]);
  }, [openQuizzes, classId, invalidate]);

  return { ...quizzesQuery, data: quizzesQuery.data && assignments };
}
