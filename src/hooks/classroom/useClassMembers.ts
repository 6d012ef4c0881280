import { COLLECTIONS, type WithId } from '../../../domain/api/collections';
import type { MembershipDocument, MemberStatus } from '../../../domain/classroom/documents';
import type { FirstMemberPage } from '../../services/backend';
import type { QueryResult } from '../queryResult';
import { useLiveQuery } from '../useLiveQuery';
import { usePagedQuery, type PagedQueryResult } from '../usePagedQuery';

/** Members with `status`, teachers included, by name and in pages. Teachers only. */
export function useClassMembers(
  classId: string,
  status: MemberStatus = 'active',
): PagedQueryResult<WithId<MembershipDocument>> {
  return usePagedQuery({
    key: [COLLECTIONS.memberships, 'pages', classId, status],
    fetchPage: (backend, connection, cursor) =>
      backend.fetchMemberPage(connection, classId, status, cursor),
  });
}

/** The first page of active members, with a listener. */
export function useLiveMembers(classId: string): QueryResult<FirstMemberPage> {
  return useLiveQuery<FirstMemberPage>({
    key: [COLLECTIONS.memberships, 'firstPage', classId],
    watch: (backend, connection, listener) =>
      backend.watchFirstMemberPage(connection, classId, listener),
  });
}
