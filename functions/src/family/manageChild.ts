import { Timestamp } from 'firebase-admin/firestore';

import type { FunctionOutput, ParsedInput } from '../../../domain/api/contract';
import { renameUser } from '../accounts/setName';
import { requireRecentLogin, runCallerTransaction } from '../core/caller';
import type { CallContext } from '../core/context';
import { deleteChildAccount } from '../deletion/deleteUserData';
import { requireActiveChild, requireGuardian } from './access';

export async function getChildToken(
  context: CallContext,
  { childId }: ParsedInput<'getChildToken'>,
): Promise<FunctionOutput<'getChildToken'>> {
  await runCallerTransaction(context, async (transaction) => {
    await requireActiveChild(context, transaction, childId);
    const tokenIssuedAt = Timestamp.fromMillis(context.getNow());
    transaction.update(context.db.guardianships.doc(childId), { tokenIssuedAt });
  });
  return { token: await context.auth.createCustomToken(childId) };
}

export function renameChild(
  context: CallContext,
  { childId, name }: ParsedInput<'renameChild'>,
): Promise<void> {
  return runCallerTransaction(context, async (transaction) => {
    await requireActiveChild(context, transaction, childId);
    await renameUser(context.db, transaction, childId, name);
  });
}

export async function deleteChild(
  context: CallContext,
  { childId }: ParsedInput<'deleteChild'>,
): Promise<void> {
  await requireGuardian(context, context.db.firestore, childId);
  requireRecentLogin(context);
  await deleteChildAccount(context, childId);
}
