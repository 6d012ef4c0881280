import { COLLECTIONS } from '../../../domain/api/collections';
import type { MembershipDocument } from '../../../domain/classroom/documents';
import type { QueryResult } from '../queryResult';
import { useLiveQuery } from '../useLiveQuery';

/**
 * Every active member by name. Stacked screens share one listener, so moving between them reads
 * nothing again. Teachers only, and disabled without a `classId`.
 */
export function useLiveRoster(
  classId: string | null | undefined,
): QueryResult<MembershipDocument[]> {
  return useLiveQuery<MembershipDocument[]>(
    classId
      ? {
          key: [COLLECTIONS.memberships, 'liveRoster', classId],
          watch: (backend, connection, listener) =>
            backend.watchClassRoster(connection, classId, listener),
        }
      : null,
  );
}
