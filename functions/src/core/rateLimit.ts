import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { SCHEMA_VERSION } from '../../../domain/api/collections';
import type { ServerContext } from './context';
import { readDocument } from './firestore';

export interface RateLimit {
  action: string;
  maxCount: number;
  /** Windows are fixed and aligned to the epoch, so a daily limit resets at 00:00 UTC. */
  windowMs: number;
}

export interface QuotaCharge {
  isAllowed: boolean;
  refund(): Promise<void>;
}

/**
 * Counts one use by `userId`, or by the project if it is `null`. Incrementing before reading needs
 * no transaction: concurrent calls can see too high a count, never too low.
 */
export async function chargeQuota(
  { db, getNow }: ServerContext,
  userId: string | null,
  limit: RateLimit,
): Promise<QuotaCharge> {
  const windowIndex = Math.floor(getNow() / limit.windowMs);
  const counterRef = db.rateLimits.doc(`${userId ?? 'project'}_${limit.action}_${windowIndex}`);
  const expireAt = Timestamp.fromMillis((windowIndex + 1) * limit.windowMs);

  async function addToCount(amount: number): Promise<void> {
    const count = FieldValue.increment(amount);
    await counterRef.set(
      { schemaVersion: SCHEMA_VERSION, userId, count, expireAt },
      { merge: true },
    );
  }

  await addToCount(1);
  const counter = await readDocument(db.firestore, counterRef);
  return { isAllowed: (counter?.count ?? 1) <= limit.maxCount, refund: () => addToCount(-1) };
}
