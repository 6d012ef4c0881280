import type { NotificationDocument } from '../../../domain/account/notification';
import { COLLECTIONS, type WithId } from '../../../domain/api/collections';
import type { NotificationFilter } from '../../services/backend';
import type { LiveQueryDefinition } from '../../services/queries/queryDefinition';

export type InboxItem = WithId<NotificationDocument>;

/** `inboxClearedAt` is not a filter, so that the cached result still serves after clearing offline. */
export function createNotificationsQuery(
  filter: NotificationFilter,
): LiveQueryDefinition<InboxItem[]> {
  return {
    key: [COLLECTIONS.notifications, filter],
    watch: (backend, connection, listener) =>
      backend.watchNotifications(connection, filter, listener),
  };
}
