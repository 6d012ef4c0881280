import type { Auth } from 'firebase-admin/auth';

import { ApiError } from '../../../domain/api/apiErrors';
import type { ParsedInput } from '../../../domain/api/contract';
import { requireRecentLogin, runCallerTransaction } from '../core/caller';
import type { CallContext } from '../core/context';
import { hasErrorCode } from '../core/firestore';
import { requireActiveChild } from './access';
import { ensureAuthUser } from './authUser';

type Handover = ParsedInput<'handOverChildAccount'>;

async function setCredentials(auth: Auth, { childId, email, password }: Handover): Promise<void> {
  await ensureAuthUser(auth, childId);
  try {
    await auth.updateUser(childId, { email, password, emailVerified: false });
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
  requireRecentLogin(context);

  await setCredentials(context.auth, input);
  await runCallerTransaction(context, async (transaction) => {
    await requireActiveChild(context, transaction, childId);
    transaction.update(db.users.doc(childId), { email });
    transaction.delete(db.guardianships.doc(childId));
  });
}
