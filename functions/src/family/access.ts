import { ApiError } from '../../../domain/api/apiErrors';
import type { CallContext } from '../core/context';
import { readDocument, type Reader } from '../core/firestore';

export async function requireGuardian(
  { db, caller }: CallContext,
  reader: Reader,
  childId: string,
): Promise<void> {
  const guardianship = await readDocument(reader, db.guardianships.doc(childId));
  if (guardianship?.guardianId !== caller.userId) throw new ApiError('not_guardian');
}

/** Like `requireGuardian`, and also refuses a child whose deletion has begun. */
export async function requireActiveChild(
  context: CallContext,
  reader: Reader,
  childId: string,
): Promise<void> {
  await requireGuardian(context, reader, childId);
  const tombstone = await readDocument(reader, context.db.deletions.doc(childId));
  if (tombstone) throw new ApiError('not_guardian');
}
