import { useEffect } from 'react';
import type { NotificationKind } from '../../domain/account/notification';
import { COLLECTIONS } from '../../domain/api/collections';
import { useUnreadNotifications } from '../hooks/inbox/useUnreadNotifications';
import { useQueryCache } from '../hooks/useQueryCache';

const MEMBERSHIP_CHANGE_KINDS: readonly NotificationKind[] = [
  'grade_released',
  'retry_granted',
  'deadline_extended',
  'class_deleted',
];

/** Refetches the memberships, which are not live, when a notification announces a change to one. */
export function InboxSync(): null {
  const { invalidate } = useQueryCache();
  const latestChangeId = useUnreadNotifications().find(({ kind }) =>
    MEMBERSHIP_CHANGE_KINDS.includes(kind),
  )?.id;
  useEffect(() => {
    if (latestChangeId) void invalidate([[COLLECTIONS.memberships]]);
  }, [invalidate, latestChangeId]);
  return null;
}
