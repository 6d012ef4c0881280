import { COLLECTIONS, type WithId } from '../../../domain/api/collections';
import {
  buildAssignment,
  listClosingTimes,
  selectDueAssignments,
  type Assignment,
} from '../../../domain/classroom/assignments';
import type { QuizDocument } from '../../../domain/classroom/documents';
import { isActiveStudent } from '../../../domain/classroom/quizProgress';
import type { LiveQueryDefinition } from '../../services/queries/queryDefinition';
import type { QueryResult } from '../queryResult';
import { useCurrentTime } from '../useCurrentTime';
import { useLiveQueries } from '../useLiveQuery';
import { useMemberships } from '../useMemberships';
import { useLocalSubmissions } from './useQueuedSubmissions';
import { createQuizQuery } from './useQuiz';

type Quiz = WithId<QuizDocument>;

export interface DueAssignments extends Pick<QueryResult<unknown>, 'isLoading' | 'error'> {
  /** Soonest due first. Incomplete while `isLoading` or `error` is set. */
  assignments: Assignment[];
}

export function createOpenQuizzesQuery(classId: string): LiveQueryDefinition<Quiz[]> {
  return {
    key: [COLLECTIONS.quizzes, 'open', classId],
    watch: (backend, connection, listener) =>
      backend.watchOpenQuizzes(connection, classId, listener),
  };
}

/** The active account's assignment for each of `quizzes` whose class it is a student of. */
export function useAssignments(quizzes: readonly Quiz[]): Assignment[] {
  const { data: memberships = [], fetchedAt } = useMemberships();
  const localSubmissions = useLocalSubmissions(fetchedAt);
  const pairs = quizzes.flatMap((quiz) => {
    const membership = memberships.find(({ classId }) => classId === quiz.classId);
    return membership && isActiveStudent(membership) ? [{ quiz, membership }] : [];
  });
  const now = useCurrentTime(
    pairs.flatMap(({ quiz, membership }) => listClosingTimes(quiz, membership)),
  );
  return pairs.map(({ quiz, membership }) =>
    buildAssignment(quiz, membership, localSubmissions.get(quiz.id)?.status, now),
  );
}

/** The quizzes that the active account can take now, in all of its classes. */
export function useDueAssignments(): DueAssignments {
  const now = useCurrentTime();
  const membershipsQuery = useMemberships();
  const memberships = (membershipsQuery.data ?? []).filter(
    (membership) => isActiveStudent(membership) && !membership.classArchived,
  );
  const openQueries = useLiveQueries(
    memberships.map(({ classId }) => createOpenQuizzesQuery(classId)),
  );
  const openQuizzes = openQueries.flatMap(({ data }) => data ?? []);
  const retryQueries = useLiveQueries(
    memberships
      .flatMap(({ retryDeadlines }) => Object.entries(retryDeadlines))
      .filter(
        ([quizId, deadline]) => deadline >= now && !openQuizzes.some(({ id }) => id === quizId),
      )
      .map(([quizId]) => createQuizQuery(quizId)),
  );
  const retryQuizzes = retryQueries.flatMap(({ data }) => data ?? []);
  const assignments = useAssignments([...openQuizzes, ...retryQuizzes]);

  const queries = [membershipsQuery, ...openQueries, ...retryQueries];
  return {
    assignments: selectDueAssignments(assignments),
    isLoading: queries.some(({ isLoading }) => isLoading),
    error: queries.find(({ error }) => error !== null)?.error ?? null,
  };
}
