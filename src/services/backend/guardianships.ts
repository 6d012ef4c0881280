import { collection, query, where } from 'firebase/firestore';
import type { GuardianshipDocument } from '../../../domain/account/documents';
import { COLLECTIONS } from '../../../domain/api/collections';
import type { AccountConnection } from './connection';
import { readDocuments } from './reads';

/** The user's children, in the order added. */
export async function fetchChildren(
  connection: AccountConnection,
): Promise<GuardianshipDocument[]> {
  const children = await readDocuments<GuardianshipDocument>(
    connection,
    query(
      collection(connection.db, COLLECTIONS.guardianships),
      where('guardianId', '==', connection.userId),
    ),
  );
  return children.sort((first, second) => first.createdAt - second.createdAt);
}
