import type { MembershipDocument } from '../../../domain/classroom/documents';
import { useOwnMembership } from '../classroom/useOwnMembership';
import type { QueryResult } from '../queryResult';

/** The active account's membership of a class that it teaches. A student gets `not_teacher`. */
export function useTeacherMembership(classId: string): QueryResult<MembershipDocument> {
  const query = useOwnMembership(classId);
  if (!query.data || query.data.role === 'teacher') return query;
  // The cached membership may predate a promotion.
  return {
    ...query,
    data: undefined,
    isLoading: query.isFetching,
    error: query.isFetching ? null : 'not_teacher',
  };
}
