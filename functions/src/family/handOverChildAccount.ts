import type { Auth } from 'firebase-admin/auth';

import { ApiError } from '../../../domain/api/apiErrors';
import type { ParsedInput } from '../../../domain/api/contract';
import { HOUR_MS, MINUTE_MS } from '../../../domain/api/time';
import { requireRecentLogin, runCallerTransaction } from '../core/caller';
import type { CallContext } from '../core/context';
import { hasErrorCode, readDocument, type Reader } from '../core/firestore';
import { requireActiveChild } from './access';
import { ensureAuthUser } from './authUser';

type Handover = ParsedInput<'handOverChildAccount'>;

/** A custom token lasts an hour. The margin covers the time to sign it, and clock skew. */
const TOKEN_LIFETIME_MS = HOUR_MS + 5 * MINUTE_MS;

/** Auth cannot revoke a custom token, and its holder could sign in and change the new password. */
async function requireTokensExpired(
  { db, getNow }: CallContext,
  reader: Reader,
  childId: string,
): Promise<void> {
  const issuedAt = (await readDocument(reader, db.guardianships.doc(childId)))?.tokenIssuedAt;
  if (issuedAt && getNow() < issuedAt.toMillis() + TOKEN_LIFETIME_MS) {
    throw new ApiError('child_token_active');
  }
}

/** Also unlinks the other providers, which any earlier session of the child could have linked. */
async function setCredentials(auth: Auth, { childId, email, password }: Handover): Promise<void> {
  await ensureAuthUser(auth, childId);
  const { providerData } = await auth.getUser(childId);
  const providersToUnlink = providerData
    .map(({ providerId }) => providerId)
    .filter((providerId) => providerId !== 'password');
  try {
    await auth.updateUser(childId, { email, password, emailVerified: false, providersToUnlink });
  } catch (error) {
    if (hasErrorCode(error, 'auth/email-already-exists')) throw new ApiError('email_in_use');
    if (hasErrorCode(error, 'auth/invalid-email')) throw new ApiError('invalid_input');
    throw error;
  }
  await auth.revokeRefreshTokens(childId);
}

/**
 * The guardianship ends last, so an interrupted handover can be repeated. From that commit on,
 * rules and callables refuse the child's custom-token sessions and accept the new email.
 */
export async function handOverChildAccount(context: CallContext, input: Handover): Promise<void> {
  const { db } = context;
  const { childId, email } = input;
  await requireActiveChild(context, db.firestore, childId);
  await requireTokensExpired(context, db.firestore, childId);
  requireRecentLogin(context);

  await setCredentials(context.auth, input);
  await runCallerTransaction(context, async (transaction) => {
    await requireActiveChild(context, transaction, childId);
    await requireTokensExpired(context, transaction, childId);
    transaction.update(db.users.doc(childId), { email });
    transaction.delete(db.guardianships.doc(childId));
  });
}
