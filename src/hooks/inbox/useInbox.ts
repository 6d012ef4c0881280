import { useState } from 'react';
import type { ErrorCode } from '../../services/errors';
import type { QueryResult } from '../queryResult';
import { useLiveQueries, useLiveQuery } from '../useLiveQuery';
import { useChangeProfile } from '../useProfile';
import { useServices } from '../useServices';
import { createNotificationsQuery, type InboxItem } from './notificationsQuery';
import { UNREAD_QUERY } from './useUnreadNotifications';
import { useVisibleNotifications } from './useVisibleNotifications';

const FIRST_PAGE_SIZE = 20;
const FIRST_PAGE_QUERY = createNotificationsQuery({
  maxCount: FIRST_PAGE_SIZE,
  isUnreadOnly: false,
});

export interface Inbox extends QueryResult<InboxItem[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  /** Why `loadMore` gave no rows. */
  loadMoreError: ErrorCode | null;
  clearError: ErrorCode | null;
  loadMore: () => void;
  clearAll: () => Promise<void>;
  /** Takes the same path as a tap on a push. */
  openNotification: (notification: InboxItem) => void;
}

/**
 * `loadMore` doubles the live query's limit. A cursor would leave a gap when a new row pushes an
 * old one off the first page, and doubling keeps the reads proportional to the rows shown.
 */
export function useInbox(): Inbox {
  const { pendingTap } = useServices();
  const changeProfile = useChangeProfile();
  const [maxCount, setMaxCount] = useState(FIRST_PAGE_SIZE);
  const [clearError, setClearError] = useState<ErrorCode | null>(null);
  const firstPageQuery = useLiveQuery(FIRST_PAGE_QUERY);
  // The previous limit's rows stay on screen while the current limit's are loading.
  const extendedQueries = useLiveQueries(
    [maxCount, maxCount / 2]
      .filter((count) => count > FIRST_PAGE_SIZE)
      .map((count) => ({
        ...createNotificationsQuery({ maxCount: count, isUnreadOnly: false }),
        isPersisted: false,
      })),
  );
  const unreadQuery = useLiveQuery(UNREAD_QUERY);
  // The badge's rows are stored even if the Inbox was never opened with a connection.
  const baseQuery = firstPageQuery.error && unreadQuery.data?.length ? unreadQuery : firstPageQuery;
  const query = extendedQueries.find(({ data }) => data) ?? baseQuery;
  const notifications = useVisibleNotifications(query);

  return {
    ...query,
    data: notifications,
    hasMore: notifications?.length === maxCount,
    isLoadingMore: extendedQueries[0]?.isLoading ?? false,
    loadMoreError: extendedQueries[0]?.error ?? null,
    clearError,
    loadMore: () => setMaxCount(maxCount * 2),
    async clearAll() {
      const newestNotification = notifications?.[0];
      if (!newestNotification) return;
      const result = await changeProfile({ inboxClearedAt: newestNotification.createdAt });
      setClearError(result.ok ? null : result.error);
      if (result.ok) setMaxCount(FIRST_PAGE_SIZE);
    },
    openNotification: ({ id, userId, read, targetType, targetId }) =>
      pendingTap.setState({
        accountId: userId,
        target: { targetType, targetId },
        notificationId: read ? undefined : id,
      }),
  };
}
