import * as logger from 'firebase-functions/logger';

import {
  formatChildNotification,
  type NotificationDocument,
} from '../../../domain/account/notification';
import type { WithId } from '../../../domain/api/collections';
import type { ServerContext } from '../core/context';
import type { Database } from '../core/database';
import { readDocument } from '../core/firestore';
import { readRecipients, type Recipient } from './recipients';

async function readGuardian(db: Database, childId: string): Promise<Recipient | undefined> {
  const guardianship = await readDocument(db.firestore, db.guardianships.doc(childId));
  const [guardian] = await readRecipients(db, guardianship ? [guardianship.guardianId] : []);
  return guardian;
}

/** A child's push goes to the guardian's devices. A failure is logged, never thrown. */
export async function sendPush(
  { db, push }: ServerContext,
  recipient: Recipient,
  notification: WithId<NotificationDocument<unknown>>,
): Promise<void> {
  if (!push || !recipient.notificationsEnabled) return;
  try {
    const isChild = recipient.email === null;
    const deviceOwner = isChild ? await readGuardian(db, recipient.id) : recipient;
    if (!deviceOwner?.notificationsEnabled) return;

    const text = isChild
      ? formatChildNotification(notification, recipient.name, deviceOwner.language)
      : notification.text;
    await push.send(deviceOwner.id, text, {
      targetType: notification.targetType,
      targetId: notification.targetId,
      accountId: recipient.id,
      notificationId: notification.id,
    });
  } catch (error) {
    logger.error(`Push of kind ${notification.kind} failed.`, error);
  }
}
