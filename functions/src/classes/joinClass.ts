import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { ApiError } from '../../../domain/api/apiErrors';
import { getMembershipId } from '../../../domain/api/collections';
import type { FunctionOutput, ParsedInput } from '../../../domain/api/contract';
import { HOUR_MS } from '../../../domain/api/time';
import type { MemberRole } from '../../../domain/classroom/documents';
import { CLASSROOM_LIMITS } from '../../../domain/classroom/limits';
import { requireProfile, runCallerTransaction } from '../core/caller';
import type { CallContext } from '../core/context';
import type { StoredClass } from '../core/database';
import { readDocument } from '../core/firestore';
import { chargeQuota, type RateLimit } from '../core/rateLimit';
import { notifyUsers } from '../notifications/notifyUsers';
import {
  buildMembership,
  requireClassCapacity,
  requireUserCapacity,
  setMemberState,
} from './memberships';

const GUESS_LIMIT: RateLimit = {
  action: 'joinClass',
  maxCount: CLASSROOM_LIMITS.wrongCodesPerHour,
  windowMs: HOUR_MS,
};

interface Enrollment {
  classroom: StoredClass;
  role: MemberRole;
  memberName: string;
  isNewMember: boolean;
}

/** Charges before the lookup and refunds a hit, so parallel guesses cannot exceed the limit. */
async function resolveJoinCode(context: CallContext, code: string): Promise<string> {
  const { db, caller } = context;
  const charge = await chargeQuota(context, caller.userId, GUESS_LIMIT);
  if (!charge.isAllowed) throw new ApiError('too_many_guesses');

  const joinCode = await readDocument(db.firestore, db.joinCodes.doc(code));
  if (!joinCode) throw new ApiError('code_not_found');
  await charge.refund();
  return joinCode.classId;
}

async function enrollCaller(
  context: CallContext,
  transaction: Transaction,
  classId: string,
  code: string,
): Promise<Enrollment> {
  const { db } = context;
  const { userId } = context.caller;
  const membershipRef = db.getMembershipRef(classId, userId);
  const [classroom, existing, { name }] = await Promise.all([
    readDocument(transaction, db.classes.doc(classId)),
    readDocument(transaction, membershipRef),
    requireProfile(context, transaction),
  ]);
  if (classroom?.joinCode !== code) throw new ApiError('code_not_found');
  if (existing?.status === 'removed') throw new ApiError('removed_from_class');
  if (existing?.status === 'active') {
    return { classroom, role: existing.role, memberName: name, isNewMember: false };
  }

  await Promise.all([requireClassCapacity(db, classId), requireUserCapacity(db, userId)]);
  if (existing) {
    setMemberState(context, transaction, existing, { status: 'active', role: 'student' });
  } else {
    const joinedAt = Timestamp.fromMillis(context.getNow());
    const className = classroom.name;
    transaction.create(
      membershipRef,
      buildMembership({ classId, className, userId, name, role: 'student', joinedAt }),
    );
  }
  return { classroom, role: 'student', memberName: name, isNewMember: true };
}

export async function joinClass(
  context: CallContext,
  { code }: ParsedInput<'joinClass'>,
): Promise<FunctionOutput<'joinClass'>> {
  const { userId } = context.caller;
  const classId = await resolveJoinCode(context, code);
  const { classroom, role, memberName, isNewMember } = await runCallerTransaction(
    context,
    (transaction) => enrollCaller(context, transaction, classId, code),
  );

  if (isNewMember) {
    await notifyUsers(context, classroom.teacherIds, {
      kind: 'member_joined',
      eventId: getMembershipId(classId, userId),
      classId,
      target: { targetType: 'class', targetId: classId },
      params: { className: classroom.name, memberName },
      actorId: userId,
    });
  }
  return { classId, className: classroom.name, role };
}
