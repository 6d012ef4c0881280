import { Timestamp } from 'firebase-admin/firestore';

import { ApiError } from '../../../domain/api/apiErrors';
import { SCHEMA_VERSION } from '../../../domain/api/collections';
import type { FunctionOutput, ParsedInput } from '../../../domain/api/contract';
import { DAY_MS } from '../../../domain/api/time';
import { CLASSROOM_LIMITS } from '../../../domain/classroom/limits';
import { requireAdult, requireProfile, runCallerTransaction } from '../core/caller';
import type { CallContext } from '../core/context';
import { readDocument } from '../core/firestore';
import { deriveId } from '../core/ids';
import { chargeQuota, type RateLimit } from '../core/rateLimit';
import { reserveJoinCode } from './joinCodes';
import { buildMembership, requireUserCapacity } from './memberships';

const CREATION_LIMIT: RateLimit = {
  action: 'createClass',
  maxCount: CLASSROOM_LIMITS.classesCreatedPerDay,
  windowMs: DAY_MS,
};

export async function createClass(
  context: CallContext,
  input: ParsedInput<'createClass'>,
): Promise<FunctionOutput<'createClass'>> {
  requireAdult(context);
  const { db } = context;
  const { userId } = context.caller;
  const classId = deriveId(context, 'class', input.requestId);
  const classRef = db.classes.doc(classId);

  const isRepeat = (await classRef.get()).exists;
  if (!isRepeat) {
    await requireUserCapacity(db, userId);
    const charge = await chargeQuota(context, userId, CREATION_LIMIT);
    if (!charge.isAllowed) throw new ApiError('daily_class_limit_reached');
  }

  return runCallerTransaction(context, async (transaction) => {
    const existing = await readDocument(transaction, classRef);
    if (existing?.joinCode) return { classId, joinCode: existing.joinCode };
    if (existing) throw new ApiError('class_archived');

    const profile = await requireProfile(context, transaction);
    const joinCode = await reserveJoinCode(db, transaction, classId);
    const createdAt = Timestamp.fromMillis(context.getNow());
    transaction.create(classRef, {
      schemaVersion: SCHEMA_VERSION,
      name: input.name,
      institutionName: (input.institutionName ?? profile.institutionName) || null,
      ownerId: userId,
      teacherIds: [userId],
      joinCode,
      archived: false,
      deleting: false,
      createdAt,
    });
    transaction.create(
      db.getMembershipRef(classId, userId),
      buildMembership({
        classId,
        className: input.name,
        userId,
        name: profile.name,
        role: 'teacher',
        joinedAt: createdAt,
      }),
    );
    return { classId, joinCode };
  });
}
