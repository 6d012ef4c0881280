import type { Assignment } from '../../../domain/classroom/assignments';
import { useInvalidateOnChange } from '../useInvalidateOnChange';
import { useLiveQuery } from '../useLiveQuery';
import type { PagedQueryResult } from '../usePagedQuery';
import { createOpenQuizzesQuery, useAssignments } from './useAssignments';
import { getPublishedQuizzesKey, usePublishedQuizzes } from './useClassQuizzes';

/** A student's assignments in one class, newest first. A change to an open quiz refetches them. */
export function useClassAssignments(classId: string): PagedQueryResult<Assignment> {
  const quizzesQuery = usePublishedQuizzes(classId);
  const openQuizzes = useLiveQuery(createOpenQuizzesQuery(classId)).data;
  const listedQuizzes = quizzesQuery.data ?? [];
  // Open quizzes are downloaded in the background, so offline they can be newer than the list.
  const unlistedQuizzes = (openQuizzes ?? []).filter(
    (openQuiz) => !listedQuizzes.some(({ id }) => id === openQuiz.id),
  );
  const assignments = useAssignments([...unlistedQuizzes, ...listedQuizzes]);
  useInvalidateOnChange(openQuizzes, getPublishedQuizzesKey(classId));

  if (!quizzesQuery.data && assignments.length === 0) return { ...quizzesQuery, data: undefined };
  return { ...quizzesQuery, data: assignments, error: null, isLoading: false };
}
