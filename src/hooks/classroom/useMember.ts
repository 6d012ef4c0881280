import { COLLECTIONS, type WithId } from '../../../domain/api/collections';
import type { MembershipDocument } from '../../../domain/classroom/documents';
import type { SubmissionSummary } from '../../../domain/classroom/memberActivity';
import type { QueryDefinition } from '../../services/queries/queryDefinition';
import type { QueryResult } from '../queryResult';
import { useServerQuery } from '../useServerQuery';

type Member = WithId<MembershipDocument>;

export function createMemberQuery(classId: string, userId: string): QueryDefinition<Member | null> {
  return {
    key: [COLLECTIONS.memberships, 'member', classId, userId],
    fetch: (backend, connection) => backend.fetchMember(connection, classId, userId),
  };
}

/** A membership of any status, or `null`. For its owner and the class's teachers. */
export function useMember(classId: string, userId: string): QueryResult<Member | null> {
  return useServerQuery(createMemberQuery(classId, userId));
}

export function useRecentSubmissions(
  classId: string,
  userId: string,
): QueryResult<SubmissionSummary[]> {
  return useServerQuery({
    key: [COLLECTIONS.submissions, 'recent', classId, userId],
    fetch: (backend, connection) => backend.fetchRecentSubmissions(connection, classId, userId),
  });
}
