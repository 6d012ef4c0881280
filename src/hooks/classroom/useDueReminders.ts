import { hashKey, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { Assignment } from '../../../domain/classroom/assignments';
import { useTranslation } from '../../i18n/useTranslation';
import { logError } from '../../services/errors';
import type { ReminderGroup, ReminderPermission } from '../../services/reminders/reminder';
import { reminderScheduler } from '../../services/reminders/reminderScheduler';
import { useAction, type Action } from '../useAction';
import { useCurrentTime } from '../useCurrentTime';
import { useProfile } from '../useProfile';
import { useAccount } from '../useSession';
import { buildDueReminders } from '../../services/reminders/buildDueReminders';

interface DueReminderPermission {
  /** `undefined` until it is read. It is read again on return to the foreground. */
  permission: ReminderPermission | undefined;
  requestPermission: Action<void, void>;
}

function useReminderGroup(): ReminderGroup {
  const { t } = useTranslation();
  const { userId } = useAccount();
  return { userId, name: 'quizDue', channelTitle: t('classroom.reminders.channel') };
}

export function useDueReminderPermission(): DueReminderPermission {
  const group = useReminderGroup();
  const { data: permission, refetch } = useQuery({
    queryKey: ['reminderPermission'],
    queryFn: reminderScheduler.getPermission,
    networkMode: 'always',
    meta: { isPersisted: false },
  });
  const requestPermission = useAction(async () => {
    await reminderScheduler.requestPermission(group);
    await refetch();
  });
  return { permission, requestPermission };
}

/** Keeps the scheduled reminders equal to those of `assignments`. `undefined` leaves them as is. */
export function useDueReminders(assignments: readonly Assignment[] | undefined): void {
  const group = useReminderGroup();
  const profile = useProfile().data;
  const { permission } = useDueReminderPermission();
  const now = useCurrentTime();
  const reminders = assignments && profile && buildDueReminders(assignments, profile, now);
  const remindersHash = hashKey([reminders]);

  const scheduleReminders = useEffectEvent(() => {
    if (!reminders) return;
    reminderScheduler
      .replaceReminders(group, reminders)
      .catch((error: unknown) => logError('Failed to schedule the due reminders', error));
  });
  useEffect(() => scheduleReminders(), [remindersHash, permission]);
}
