import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import type { NotificationDocument } from '../../../domain/account/notification';
import { COLLECTIONS, type WithId } from '../../../domain/api/collections';
import type { Unsubscribe, ValueListener } from '../queries/fetched';
import type { AccountConnection } from './connection';
import { watchDocuments } from './listeners';

export interface NotificationFilter {
  maxCount: number;
  isUnreadOnly: boolean;
}

/** The user's latest notifications, newest first, including cleared ones. */
export function watchNotifications(
  connection: AccountConnection,
  { maxCount, isUnreadOnly }: NotificationFilter,
  listener: ValueListener<WithId<NotificationDocument>[]>,
): Unsubscribe {
  const notificationsQuery = query(
    collection(connection.db, COLLECTIONS.notifications),
    where('userId', '==', connection.userId),
    ...(isUnreadOnly ? [where('read', '==', false)] : []),
    orderBy('createdAt', 'desc'),
    limit(maxCount),
  );
  return watchDocuments<NotificationDocument>(connection, notificationsQuery, listener);
}
