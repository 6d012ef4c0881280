import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { buildUserDocument } from '../../../domain/account/documents';
import { ACCOUNT_LIMITS } from '../../../domain/account/limits';
import { ApiError } from '../../../domain/api/apiErrors';
import { SCHEMA_VERSION } from '../../../domain/api/collections';
import type { FunctionOutput, ParsedInput } from '../../../domain/api/contract';
import { CHILD_ID_PREFIX } from '../core/authentication';
import { requireAdult, requireProfile, runCallerTransaction } from '../core/caller';
import type { CallContext } from '../core/context';
import { readDocument } from '../core/firestore';
import { deriveId } from '../core/ids';
import { requireActiveChild } from './access';
import { ensureAuthUser } from './authUser';

async function createChildDocuments(
  context: CallContext,
  transaction: Transaction,
  childId: string,
  name: string,
): Promise<void> {
  const { db } = context;
  const guardianId = context.caller.userId;
  const { language } = await requireProfile(context, transaction);
  const children = await transaction.get(db.guardianships.where('guardianId', '==', guardianId));
  if (children.size >= ACCOUNT_LIMITS.childCount) throw new ApiError('child_limit_reached');

  const createdAt = Timestamp.fromMillis(context.getNow());
  transaction.create(db.guardianships.doc(childId), {
    schemaVersion: SCHEMA_VERSION,
    guardianId,
    childId,
    name,
    createdAt,
  });
  transaction.create(
    db.users.doc(childId),
    buildUserDocument({ email: null, name, institutionName: null, language }, createdAt),
  );
}

export async function addChild(
  context: CallContext,
  { requestId, name }: ParsedInput<'addChild'>,
): Promise<FunctionOutput<'addChild'>> {
  requireAdult(context);
  const { db } = context;
  const childId = CHILD_ID_PREFIX + deriveId(context, 'child', requestId);

  await runCallerTransaction(context, async (transaction) => {
    const [profile, tombstone] = await Promise.all([
      readDocument(transaction, db.users.doc(childId)),
      readDocument(transaction, db.deletions.doc(childId)),
    ]);
    // A repeated request must not restore a guardianship that a handover or a deletion ended.
    if (profile || tombstone) await requireActiveChild(context, transaction, childId);
    else await createChildDocuments(context, transaction, childId, name);
  });
  await ensureAuthUser(context.auth, childId);
  return { childId };
}
