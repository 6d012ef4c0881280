import { useMemo } from 'react';
import { COLLECTIONS } from '../../../domain/api/collections';
import type { LiveQueryDefinition } from '../../services/queries/queryDefinition';
import type { QueryResult } from '../queryResult';
import { useLiveQuery } from '../useLiveQuery';
import { useUnsyncedOperations } from '../useOutbox';
import { useProfile } from '../useProfile';
import type { InboxItem } from './notificationsQuery';

const READ_OPERATION_KINDS = ['notificationRead'] as const;

const CLEARED_AT_QUERY: LiveQueryDefinition<number | null> = {
  key: [COLLECTIONS.users, 'inboxClearedAt'],
  watch: (backend, connection, listener) => backend.watchInboxClearedAt(connection, listener),
};

/** Follows Clear all on other devices, but only while there is a notification to clear. */
function useInboxClearedAt(newestCreatedAt: number): number {
  const localClearedAt = useProfile().data?.inboxClearedAt ?? 0;
  const serverClearedAt =
    useLiveQuery(newestCreatedAt > localClearedAt ? CLEARED_AT_QUERY : null).data ?? 0;
  return Math.max(localClearedAt, serverClearedAt);
}

/** The notifications of `query` that are not cleared, with unsent read marks applied. */
export function useVisibleNotifications(query: QueryResult<InboxItem[]>): InboxItem[] | undefined {
  const { data: notifications, fetchedAt } = query;
  const clearedAt = useInboxClearedAt(notifications?.[0]?.createdAt ?? 0);
  const readOperations = useUnsyncedOperations(READ_OPERATION_KINDS, fetchedAt);
  return useMemo(() => {
    const readIds = new Set(readOperations.map(({ notificationId }) => notificationId));
    return notifications
      ?.filter(({ createdAt }) => createdAt > clearedAt)
      .map((notification) =>
        readIds.has(notification.id) ? { ...notification, read: true } : notification,
      );
  }, [notifications, clearedAt, readOperations]);
}
