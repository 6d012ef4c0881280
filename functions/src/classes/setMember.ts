import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { ApiError } from '../../../domain/api/apiErrors';
import type { ParsedInput } from '../../../domain/api/contract';
import { CLASSROOM_LIMITS } from '../../../domain/classroom/limits';
import { runCallerTransaction } from '../core/caller';
import type { CallContext } from '../core/context';
import type { Database, StoredClass, StoredMembership } from '../core/database';
import { readDocument } from '../core/firestore';
import { requireWritableClass } from './access';
import { requireClassCapacity, setMemberState } from './memberships';
import { removeTeacher } from './removeTeacher';

async function addTeacher(
  db: Database,
  transaction: Transaction,
  classroom: StoredClass,
  { classId, userId }: StoredMembership,
): Promise<void> {
  const guardianship = await readDocument(transaction, db.guardianships.doc(userId));
  if (guardianship) throw new ApiError('child_account');
  if (classroom.teacherIds.length >= CLASSROOM_LIMITS.teachersPerClass) {
    throw new ApiError('teacher_limit_reached');
  }
  transaction.update(db.classes.doc(classId), { teacherIds: FieldValue.arrayUnion(userId) });
}

export function setMember(context: CallContext, input: ParsedInput<'setMember'>): Promise<void> {
  const { db, caller } = context;
  const { classId, userId } = input;
  const memberRef = db.getMembershipRef(classId, userId);

  return runCallerTransaction(context, async (transaction) => {
    const classroom = await requireWritableClass(context, transaction, classId);
    const member = await readDocument(transaction, memberRef);
    // A member who left can be barred from returning, but returns only by entering the code.
    if (!member || (member.status === 'left' && input.status !== 'removed')) {
      throw new ApiError('member_not_found');
    }

    const status = input.status ?? member.status;
    if (status !== 'active' && input.role === 'teacher') throw new ApiError('member_not_found');
    const role = status === 'active' ? (input.role ?? member.role) : 'student';
    if (status === 'active' && member.status !== 'active') await requireClassCapacity(db, classId);

    if (role !== member.role) {
      if (userId === classroom.ownerId) throw new ApiError('owner_must_stay');
      if (caller.userId !== classroom.ownerId) throw new ApiError('not_owner');
      if (role === 'teacher') await addTeacher(db, transaction, classroom, member);
      else await removeTeacher(db, transaction, classroom, member);
    }
    setMemberState(context, transaction, member, { status, role });
  });
}
