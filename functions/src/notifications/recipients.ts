import type { WithId } from '../../../domain/api/collections';
import type { Database, StoredUser } from '../core/database';

const RECIPIENT_FIELDS = ['name', 'email', 'language', 'notificationsEnabled'] as const;

type RecipientProfile = Pick<StoredUser, (typeof RECIPIENT_FIELDS)[number]>;

export type Recipient = WithId<RecipientProfile>;

/** Omits users whose profile is deleted. */
export async function readRecipients(
  db: Database,
  userIds: readonly string[],
): Promise<Recipient[]> {
  if (userIds.length === 0) return [];
  const refs = userIds.map((userId) => db.users.doc(userId));
  const snapshots = await db.firestore.getAll(...refs, { fieldMask: [...RECIPIENT_FIELDS] });
  return snapshots
    .filter((snapshot) => snapshot.exists)
    .map((snapshot) => ({ ...(snapshot.data() as RecipientProfile), id: snapshot.id }));
}
