import type { Transaction } from 'firebase-admin/firestore';

import type { ParsedInput } from '../../../domain/api/contract';
import { requireProfile, runCallerTransaction } from '../core/caller';
import type { CallContext } from '../core/context';
import type { Database } from '../core/database';

/** Updates the name on the profile and on every document that copies it. */
export async function renameUser(
  db: Database,
  transaction: Transaction,
  userId: string,
  name: string,
): Promise<void> {
  const [memberships, guardianship] = await Promise.all([
    transaction.get(db.memberships.where('userId', '==', userId).select()),
    transaction.get(db.guardianships.doc(userId)),
  ]);
  transaction.update(db.users.doc(userId), { name });
  if (guardianship.exists) transaction.update(guardianship.ref, { name });
  for (const membership of memberships.docs) transaction.update(membership.ref, { name });
}

export function setName(context: CallContext, { name }: ParsedInput<'setName'>): Promise<void> {
  return runCallerTransaction(context, async (transaction) => {
    await requireProfile(context, transaction);
    await renameUser(context.db, transaction, context.caller.userId, name);
  });
}
