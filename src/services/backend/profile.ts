import {
  doc,
  runTransaction,
  serverTimestamp,
  Timestamp,
  type DocumentReference,
  type Transaction,
} from 'firebase/firestore';
import {
  buildUserDocument,
  type NewUser,
  type UserDocument,
} from '../../../domain/account/documents';
import { ACCOUNT_LIMITS } from '../../../domain/account/limits';
import { resolveProfileEdit, type ProfileEdit } from '../../../domain/account/profileEdit';
import { COLLECTIONS } from '../../../domain/api/collections';
import { getStreakFields } from '../../../domain/practice/streak';
import { AppError } from '../errors';
import type { Unsubscribe, ValueListener } from '../queries/fetched';
import type { AccountConnection } from './connection';
import { watchDocument } from './listeners';
import { readDocument, toDocument } from './reads';

function getProfileReference({ db, userId }: AccountConnection): DocumentReference {
  return doc(db, COLLECTIONS.users, userId);
}

export function findProfile(connection: AccountConnection): Promise<UserDocument | null> {
  return readDocument<UserDocument>(connection, getProfileReference(connection));
}

async function requireProfile(
  connection: AccountConnection,
  transaction: Transaction,
): Promise<UserDocument> {
  const snapshot = await transaction.get(getProfileReference(connection));
  connection.onDocumentsRead?.(1);
  // The outbox retries this code, since the profile's creation may still be queued.
  if (!snapshot.exists()) throw new AppError('profile_missing');
  return toDocument<UserDocument>(snapshot);
}

/** A plain read is answered by the open `watchInboxClearedAt` listener, which can lag a write. */
export function fetchProfile(connection: AccountConnection): Promise<UserDocument> {
  return runTransaction(connection.db, (transaction) => requireProfile(connection, transaction));
}

export function watchInboxClearedAt(
  connection: AccountConnection,
  { onValue, onError }: ValueListener<number | null>,
): Unsubscribe {
  return watchDocument<UserDocument>(connection, getProfileReference(connection), {
    onValue: (profile) => onValue(profile?.inboxClearedAt ?? null),
    onError,
  });
}

/** Leaves an existing profile unchanged. */
export function createProfile(connection: AccountConnection, user: NewUser): Promise<void> {
  const reference = getProfileReference(connection);
  return runTransaction(connection.db, async (transaction) => {
    if ((await transaction.get(reference)).exists()) return;
    transaction.set(reference, buildUserDocument(user, serverTimestamp()));
  });
}

/** Sets the fields that `getFields` derives from the stored profile, atomically. */
export function runProfileTransaction(
  connection: AccountConnection,
  getFields: (profile: UserDocument, transaction: Transaction) => Partial<UserDocument<Timestamp>>,
): Promise<void> {
  return runTransaction(connection.db, async (transaction) => {
    const profile = await requireProfile(connection, transaction);
    transaction.update(getProfileReference(connection), getFields(profile, transaction));
  });
}

export function changeProfile(connection: AccountConnection, edit: ProfileEdit): Promise<void> {
  return runProfileTransaction(connection, (profile) => {
    const { inboxClearedAt, ...fields } = resolveProfileEdit(profile, edit);
    if (inboxClearedAt === undefined) return fields;
    return { ...fields, inboxClearedAt: Timestamp.fromMillis(inboxClearedAt) };
  });
}

export function addPracticeDay(connection: AccountConnection, day: string): Promise<void> {
  return runProfileTransaction(connection, (profile) => {
    const practiceDays = [...new Set([...profile.practiceDays, day])]
      .sort()
      .slice(-ACCOUNT_LIMITS.practiceDayCount);
    return { practiceDays, ...getStreakFields(practiceDays) };
  });
}
