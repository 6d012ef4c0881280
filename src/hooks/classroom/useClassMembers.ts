import { COLLECTIONS, type WithId } from '../../../domain/api/collections';
import type { MembershipDocument, MemberStatus } from '../../../domain/classroom/documents';
import type { FirstMemberPage } from '../../services/backend';
import type { QueryResult } from '../queryResult';
import { useLiveQuery } from '../useLiveQuery';
import { usePagedQuery, type PagedQueryResult } from '../usePagedQuery';
import { useServerQuery } from '../useServerQuery';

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

/** Every active member, teachers included, by name. Disabled while `classId` is `undefined`. */
export function useClassRoster(
  classId: string | undefined,
): QueryResult<WithId<MembershipDocument>[]> {
  return useServerQuery(
    classId === undefined
      ? null
      : {
          key: [COLLECTIONS.memberships, 'roster', classId],
          fetch: (backend, connection) => backend.fetchClassRoster(connection, classId),
        },
  );
}

/** The first page of active members, with a listener. */
export function useLiveMembers(classId: string): QueryResult<FirstMemberPage> {
  return useLiveQuery<FirstMemberPage>({
    key: [COLLECTIONS.memberships, 'firstPage', classId],
    watch: (backend, connection, listener) =>
      backend.watchFirstMemberPage(connection, classId, listener),
  });
}
