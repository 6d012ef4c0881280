import type { WithId } from '../../../domain/api/collections';
import type { MembershipDocument, QuizDocument } from '../../../domain/classroom/documents';
import type { QueryState } from '../../components/ui';
import { useLiveRoster } from '../classroom/useLiveRoster';
import { useOwnMembership } from '../classroom/useOwnMembership';
import { useQuiz } from '../classroom/useQuiz';

export interface TaughtQuiz {
  quiz: WithId<QuizDocument>;
  className: string;
  isArchived: boolean;
  /** Every active member, teachers included, by name. */
  roster: MembershipDocument[];
}

/** A published quiz of a class that the active account teaches. It follows the server. */
export function useTaughtQuiz(quizId: string): QueryState<TaughtQuiz> {
  const quiz = useQuiz(quizId);
  const membership = useOwnMembership(quiz.data?.classId);
  const classId = membership.data?.role === 'teacher' ? membership.data.classId : null;
  const roster = useLiveRoster(classId);

  function refetch(): Promise<unknown> {
    return Promise.all([quiz.refetch(), membership.refetch(), roster.refetch()]);
  }

  function createEmptyState(error: unknown): QueryState<TaughtQuiz> {
    // The cached state or role may be outdated, so an error waits for the running requests.
    const isFetching = quiz.isFetching || membership.isFetching;
    return { data: undefined, error: isFetching ? null : error, refetch };
  }

  if (quiz.data === undefined) return createEmptyState(quiz.error);
  if (quiz.data === null) return createEmptyState('not_found');
  if (!membership.data) return createEmptyState(membership.error);
  if (membership.data.role !== 'teacher') return createEmptyState('not_teacher');
  if (quiz.data.state === 'draft') return createEmptyState('quiz_not_published');
  if (!roster.data) return createEmptyState(roster.error);

  const { className, classArchived } = membership.data;
  const data = { quiz: quiz.data, className, isArchived: classArchived, roster: roster.data };
  return { data, error: null, refetch };
}
