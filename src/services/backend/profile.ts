import {
  arrayUnion,
  doc,
  runTransaction,
  serverTimestamp,
  Timestamp,
  updateDoc,
  type DocumentReference,
} from 'firebase/firestore';
import {
  buildUserDocument,
  type NewUser,
  type UserDocument,
} from '../../../domain/account/documents';
import { ACCOUNT_LIMITS } from '../../../domain/account/limits';
import { COLLECTIONS } from '../../../domain/api/collections';
import { getStreakFields } from '../../../domain/practice/streak';
import { AppError, isRefusal } from '../errors';
import type { OperationOf } from '../outbox/operations';
import type { AccountConnection } from './connection';
import { readDocument } from './reads';

function getProfileReference({ db, userId }: AccountConnection): DocumentReference {
  return doc(db, COLLECTIONS.users, userId);
}

export function findProfile(connection: AccountConnection): Promise<UserDocument | null> {
  return readDocument<UserDocument>(connection, getProfileReference(connection));
}

export async function fetchProfile(connection: AccountConnection): Promise<UserDocument> {
  const profile = await findProfile(connection);
  if (!profile) throw new AppError('profile_missing');
  return profile;
}

/** Leaves an existing profile unchanged. */
export function createProfile(connection: AccountConnection, user: NewUser): Promise<void> {
  const reference = getProfileReference(connection);
  return runTransaction(connection.db, async (transaction) => {
    if ((await transaction.get(reference)).exists()) return;
    transaction.set(reference, buildUserDocument(user, serverTimestamp()));
  });
}

export async function changeProfile(
  connection: AccountConnection,
  { inboxClearedAt, ...changes }: OperationOf<'profileChange'>['changes'],
): Promise<void> {
  try {
    await updateDoc(getProfileReference(connection), {
      ...changes,
      ...(inboxClearedAt !== undefined && { inboxClearedAt: Timestamp.fromMillis(inboxClearedAt) }),
    });
  } catch (error) {
    // While the profile's creation is still queued, this throws a code that the outbox retries.
    if (isRefusal(error)) await fetchProfile(connection);
    throw error;
  }
}

export async function addPracticeDay(connection: AccountConnection, day: string): Promise<void> {
  const profile = await fetchProfile(connection);
  const days = [...new Set([...profile.practiceDays, day])].sort();
  const isOverLimit = days.length > ACCOUNT_LIMITS.practiceDayCount;
  await updateDoc(getProfileReference(connection), {
    practiceDays: isOverLimit ? days.slice(-ACCOUNT_LIMITS.practiceDayCount) : arrayUnion(day),
    ...getStreakFields(days),
  });
}
