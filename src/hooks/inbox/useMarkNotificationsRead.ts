import { useEffect, useRef } from 'react';
import { useOutboxActions } from '../useOutbox';
import type { InboxItem } from './notificationsQuery';
import { useUnreadNotifications } from './useUnreadNotifications';

/** Marks the notifications of an item as read while the item is shown, however it was opened. */
export function useMarkNotificationsRead(
  targetType: InboxItem['targetType'],
  targetId: string,
): void {
  const { enqueue } = useOutboxActions();
  // A failed `enqueue` makes the notification unread again, which must not start a loop.
  const attemptedIds = useRef(new Set<string>());
  // An enqueued mark removes its notification from the unread list, so the next match follows.
  const notificationId = useUnreadNotifications().find(
    (notification) => notification.targetType === targetType && notification.targetId === targetId,
  )?.id;
  useEffect(() => {
    if (!notificationId || attemptedIds.current.has(notificationId)) return;
    attemptedIds.current.add(notificationId);
    void enqueue({ kind: 'notificationRead', notificationId });
  }, [enqueue, notificationId]);
}
