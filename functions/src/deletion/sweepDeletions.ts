import { Timestamp, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { DeletionDocument } from '../../../domain/account/documents';
import { HOUR_MS } from '../../../domain/api/time';
import { splitIntoChunks } from '../core/arrays';
import type { ServerContext } from '../core/context';
import { deleteAuthUser, deleteUserData } from './deleteUserData';

/** Longer than the one-hour lifetime of an ID token issued just before the Auth user's deletion. */
const TOMBSTONE_RETENTION_MS = 2 * HOUR_MS;
const CONCURRENT_ACCOUNT_COUNT = 10;

async function finishDeletion(
  server: ServerContext,
  tombstone: QueryDocumentSnapshot<DeletionDocument<Timestamp>>,
): Promise<void> {
  await deleteUserData(server, tombstone.id);
  await deleteAuthUser(server, tombstone.id);

  const now = server.getNow();
  const { authDeletedAt } = tombstone.data();
  if (!authDeletedAt) await tombstone.ref.update({ authDeletedAt: Timestamp.fromMillis(now) });
  else if (now - authDeletedAt.toMillis() >= TOMBSTONE_RETENTION_MS) await tombstone.ref.delete();
}

/**
 * Repeats the cascade of every tombstone. That also finishes each `deleting` class, because its
 * last teacher's membership is deleted only with the class. One failure does not stop the others.
 */
export async function sweepDeletions(server: ServerContext): Promise<void> {
  const { docs: tombstones } = await server.db.deletions.get();
  const errors: unknown[] = [];
  for (const chunk of splitIntoChunks(tombstones, CONCURRENT_ACCOUNT_COUNT)) {
    await Promise.all(
      chunk.map((tombstone) =>
        finishDeletion(server, tombstone).catch((error) => errors.push(error)),
      ),
    );
  }
  if (errors.length > 0) throw new AggregateError(errors, `Deletions failed: ${errors.join('; ')}`);
}
