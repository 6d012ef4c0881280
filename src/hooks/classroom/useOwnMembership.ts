import type { WithId } from '../../../domain/api/collections';
import type { MembershipDocument } from '../../../domain/classroom/documents';
import type { QueryResult } from '../queryResult';
import { useMemberships } from '../useMemberships';

/**
 * The active account's membership of a class, or the error `not_member`. It stays loading while
 * `classId` is `undefined`.
 */
export function useOwnMembership(
  classId: string | undefined,
): QueryResult<WithId<MembershipDocument>> {
  const memberships = useMemberships();
  const data = memberships.data?.find((membership) => membership.classId === classId);
  if (data || !memberships.data) return { ...memberships, data };
  // The cached list may predate the membership.
  const isLoading = memberships.isFetching || classId === undefined;
  return { ...memberships, data, isLoading, error: isLoading ? null : 'not_member' };
}
