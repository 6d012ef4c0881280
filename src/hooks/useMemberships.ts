import { COLLECTIONS, type WithId } from '../../domain/api/collections';
import type { MembershipDocument } from '../../domain/classroom/documents';
import type { QueryResult } from './queryResult';
import { useServerQuery } from './useServerQuery';

/** The active account's memberships with status `active`, in the order joined. */
export function useMemberships(): QueryResult<WithId<MembershipDocument>[]> {
  return useServerQuery({
    key: [COLLECTIONS.memberships, 'own'],
    fetch: (backend, connection) => backend.fetchOwnMemberships(connection),
  });
}
