import { GrpcStatus, Timestamp } from 'firebase-admin/firestore';

import {
  formatNotification,
  type NotificationDocument,
  type NotificationKind,
  type NotificationParams,
  type NotificationTarget,
} from '../../../domain/account/notification';
import { SCHEMA_VERSION } from '../../../domain/api/collections';
import { DAY_MS } from '../../../domain/api/time';
import type { ServerContext } from '../core/context';
import { hasErrorCode } from '../core/firestore';
import { readRecipients, type Recipient } from './recipients';
import { sendPush } from './sendPush';

const RETENTION_MS = 90 * DAY_MS;

/** A whole class joins within minutes, so these appear only in the inbox. */
const KINDS_WITHOUT_PUSH: readonly NotificationKind[] = ['member_joined'];

export interface NotificationEvent {
  kind: NotificationKind;
  /** The same on every delivery of the event. */
  eventId: string;
  classId: string;
  target: NotificationTarget;
  params: Partial<NotificationParams>;
  actorId?: string;
}

function buildNotification(
  event: NotificationEvent,
  recipient: Recipient,
  now: number,
): NotificationDocument<Timestamp> {
  const { kind } = event;
  const params = { className: '', quizTitle: '', memberName: '', ...event.params };
  return {
    schemaVersion: SCHEMA_VERSION,
    userId: recipient.id,
    kind,
    ...event.target,
    text: formatNotification({ kind, params }, recipient.language),
    params,
    classId: event.classId,
    actorId: event.actorId ?? null,
    read: false,
    createdAt: Timestamp.fromMillis(now),
    expireAt: Timestamp.fromMillis(now + RETENTION_MS),
  };
}

/** Idempotent: a notification's id is fixed by the event, and only its creation sends a push. */
export async function notifyUsers(
  server: ServerContext,
  userIds: readonly string[],
  event: NotificationEvent,
): Promise<void> {
  const { db } = server;
  const recipients = await readRecipients(db, userIds);
  const writer = db.firestore.bulkWriter({ throttling: false });

  async function notifyRecipient(recipient: Recipient): Promise<void> {
    const id = `${recipient.id}_${event.kind}_${event.eventId}`;
    const notification = buildNotification(event, recipient, server.getNow());
    try {
      await writer.create(db.notifications.doc(id), notification);
    } catch (error) {
      if (hasErrorCode(error, GrpcStatus.ALREADY_EXISTS)) return;
      throw error;
    }
    if (!KINDS_WITHOUT_PUSH.includes(event.kind)) {
      await sendPush(server, recipient, { ...notification, id });
    }
  }

  await Promise.all([...recipients.map(notifyRecipient), writer.close()]);
}
