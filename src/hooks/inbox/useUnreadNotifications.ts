import { useLiveQuery } from '../useLiveQuery';
import { createNotificationsQuery, type InboxItem } from './notificationsQuery';
import { useVisibleNotifications } from './useVisibleNotifications';

/** A larger count is shown as this number and a plus sign. */
export const MAX_BADGE_COUNT = 9;

export const UNREAD_QUERY = createNotificationsQuery({
  maxCount: MAX_BADGE_COUNT + 1,
  isUnreadOnly: true,
});

/** The newest unread notifications: as many as the tab's badge needs. */
export function useUnreadNotifications(): InboxItem[] {
  const notifications = useVisibleNotifications(useLiveQuery(UNREAD_QUERY)) ?? [];
  return notifications.filter(({ read }) => !read);
}
