import { ApiError } from '../../../domain/api/apiErrors';
import { DAY_MS } from '../../../domain/api/time';
import { AI_LIMITS } from '../../../domain/classroom/limits';
import { queryActiveMemberships } from '../classes/memberships';
import type { CallContext } from '../core/context';
import { countDocuments } from '../core/firestore';
import { chargeQuota } from '../core/rateLimit';

const USER_LIMIT = { action: 'ai', maxCount: AI_LIMITS.callsPerUserPerDay, windowMs: DAY_MS };
const PROJECT_LIMIT = { ...USER_LIMIT, maxCount: AI_LIMITS.callsPerProjectPerDay };

/** Checks that the caller teaches a class, then charges one call to their quota and the project's. */
export async function spendAiQuota(context: CallContext): Promise<void> {
  const { db, caller } = context;
  const taughtClasses = queryActiveMemberships(db, caller.userId).where('role', '==', 'teacher');
  if ((await countDocuments(taughtClasses.limit(1))) === 0) throw new ApiError('not_teacher');

  // The user's quota comes first, so that one account's refused calls cannot drain the project's.
  const isAllowed =
    (await chargeQuota(context, caller.userId, USER_LIMIT)).isAllowed &&
    (await chargeQuota(context, null, PROJECT_LIMIT)).isAllowed;
  if (!isAllowed) throw new ApiError('ai_quota_exceeded');
}
