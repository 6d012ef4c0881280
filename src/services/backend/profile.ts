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
import type { Unsubscribe, ValueListener } from '../queries/fetched';
import type { AccountConnection } from './connection';
import { watchDocument } from './listeners';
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

/** A Clear all that waited offline must not restore what another device has cleared since. */
async function resolveInboxClearedAt(
  connection: AccountConnection,
  requestedTime: number,
): Promise<Timestamp> {
  const storedTime = (await fetchProfile(connection)).inboxClearedAt ?? 0;
  return Timestamp.fromMillis(Math.max(storedTime, requestedTime));
}

export async function changeProfile(
  connection: AccountConnection,
  { inboxClearedAt, ...changes }: OperationOf<'profileChange'>['changes'],
): Promise<void> {
  try {
    await updateDoc(getProfileReference(connection), {
      ...changes,
      ...(inboxClearedAt !== undefined && {
        inboxClearedAt: await resolveInboxClearedAt(connection, inboxClearedAt),
      }),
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
