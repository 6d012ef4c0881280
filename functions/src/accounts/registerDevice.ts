import { Timestamp } from 'firebase-admin/firestore';

import { SCHEMA_VERSION } from '../../../domain/api/collections';
import type { FunctionOutput, ParsedInput } from '../../../domain/api/contract';
import { requireAdult, runCallerTransaction } from '../core/caller';
import type { CallContext } from '../core/context';
import { hashSha256 } from '../core/ids';

/** The id depends only on the token, so a token left behind by another account is reassigned. */
export async function registerDevice(
  context: CallContext,
  { token, platform }: ParsedInput<'registerDevice'>,
): Promise<FunctionOutput<'registerDevice'>> {
  requireAdult(context);
  const tokenId = hashSha256(token);
  await runCallerTransaction(context, async (transaction) => {
    transaction.set(context.db.deviceTokens.doc(tokenId), {
      schemaVersion: SCHEMA_VERSION,
      userId: context.caller.userId,
      token,
      platform,
      updatedAt: Timestamp.fromMillis(context.getNow()),
    });
  });
  return { tokenId };
}
