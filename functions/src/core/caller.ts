import type { Transaction } from 'firebase-admin/firestore';

import { RECENT_LOGIN_MS } from '../../../domain/account/limits';
import { ApiError } from '../../../domain/api/apiErrors';
import type { CallContext } from './context';
import type { StoredUser } from './database';
import { readDocument, type Reader } from './firestore';

/** Runs a transaction that cannot commit once the caller's deletion has begun. */
export function runCallerTransaction<Result>(
  context: CallContext,
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return context.db.firestore.runTransaction(async (transaction) => {
    const tombstone = await transaction.get(context.db.deletions.doc(context.caller.userId));
    if (tombstone.exists) throw new ApiError('account_deleted');
    return update(transaction);
  });
}

export async function requireProfile(context: CallContext, reader: Reader): Promise<StoredUser> {
  const profile = await readDocument(reader, context.db.users.doc(context.caller.userId));
  if (!profile) throw new ApiError('profile_missing');
  return profile;
}

export function requireAdult({ caller }: CallContext): void {
  if (caller.isChild) throw new ApiError('child_account');
}

export function requireRecentLogin(context: CallContext): void {
  const isRecent = context.getNow() - context.caller.signedInAt <= RECENT_LOGIN_MS;
  if (!isRecent) throw new ApiError('recent_login_required');
}
