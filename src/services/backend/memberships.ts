import { collection, query, where } from 'firebase/firestore';
import { COLLECTIONS, type WithId } from '../../../domain/api/collections';
import type { MembershipDocument } from '../../../domain/classroom/documents';
import type { AccountConnection } from './connection';
import { readDocuments } from './reads';

/** The user's active memberships, in the order joined. */
export async function fetchOwnMemberships(
  connection: AccountConnection,
): Promise<WithId<MembershipDocument>[]> {
  const memberships = await readDocuments<MembershipDocument>(
    connection,
    query(
      collection(connection.db, COLLECTIONS.memberships),
      where('userId', '==', connection.userId),
      where('status', '==', 'active'),
    ),
  );
  return memberships.sort((first, second) => first.joinedAt - second.joinedAt);
}
