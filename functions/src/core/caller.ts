import type { Transaction } from 'firebase-admin/firestore';

import { RECENT_LOGIN_MS } from '../../../domain/account/limits';
import { ApiError } from '../../../domain/api/apiErrors';
import type { CallContext, Caller, ServerContext } from './context';
import type { StoredUser } from './database';
import { readDocument, type Reader } from './firestore';

/**
 * Starts the uid of every account created for a child. Clients cannot choose a uid and, unlike a
 * custom claim, it survives the client deleting and recreating its Auth user.
 */
export const CHILD_ID_PREFIX = 'child-';

/** The claims of a verified ID token that the server uses. */
export interface IdTokenClaims {
  uid: string;
  email?: string;
  /** Epoch seconds. */
  auth_time: number;
  firebase: { sign_in_provider: string };
}

/** Mirrors `isSignedIn` in firestore.rules. */
async function isSessionValid({ db }: ServerContext, token: IdTokenClaims): Promise<boolean> {
  if (token.firebase.sign_in_provider === 'custom') {
    return (await db.guardianships.doc(token.uid).get()).exists;
  }
  if (!token.uid.startsWith(CHILD_ID_PREFIX)) return true;
  // A child can link any email to its Auth user, but only a handover writes one to the profile.
  const profile = await readDocument(db.firestore, db.users.doc(token.uid));
  return typeof profile?.email === 'string' && profile.email === token.email;
}

export async function authenticateCaller(
  server: ServerContext,
  token: IdTokenClaims | undefined,
): Promise<Caller> {
  if (!token) throw new ApiError('unauthenticated');
  if (!(await isSessionValid(server, token))) throw new ApiError('session_ended');
  return {
    userId: token.uid,
    signedInAt: token.auth_time * 1000,
    isChild: token.firebase.sign_in_provider === 'custom',
  };
}

export async function requireNoTombstone(context: CallContext, reader: Reader): Promise<void> {
  const tombstone = await readDocument(reader, context.db.deletions.doc(context.caller.userId));
  if (tombstone) throw new ApiError('account_deleted');
}

/** Runs a transaction that cannot commit once the caller's deletion has begun. */
export function runCallerTransaction<Result>(
  context: CallContext,
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return context.db.firestore.runTransaction(async (transaction) => {
    await requireNoTombstone(context, transaction);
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
