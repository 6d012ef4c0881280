import { ApiError } from '../../../domain/api/apiErrors';
import type { ParsedInput } from '../../../domain/api/contract';
import { runCallerTransaction } from '../core/caller';
import type { CallContext } from '../core/context';
import { readDocument } from '../core/firestore';
import { requireTaughtClass } from './access';
import { setMemberState } from './memberships';
import { removeTeacher } from './removeTeacher';

export function leaveClass(
  context: CallContext,
  { classId }: ParsedInput<'leaveClass'>,
): Promise<void> {
  const { db, caller } = context;
  const membershipRef = db.getMembershipRef(classId, caller.userId);

  return runCallerTransaction(context, async (transaction) => {
    const membership = await readDocument(transaction, membershipRef);
    if (!membership) throw new ApiError('not_member');
    // `removed` must never become `left`, which a join code readmits.
    if (membership.status !== 'active') return;

    if (membership.role === 'teacher') {
      const classroom = await requireTaughtClass(context, transaction, classId);
      if (classroom.ownerId === caller.userId) throw new ApiError('owner_must_stay');
      await removeTeacher(db, transaction, classroom, membership);
    }
    setMemberState(context, transaction, membership, { status: 'left', role: 'student' });
  });
}
