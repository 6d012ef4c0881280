import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { Notice } from '../../../components/ui';
import { useDueReminderPermission } from '../../../hooks/classroom/useDueReminders';
import { useProfile } from '../../../hooks/useProfile';
import { useTranslation } from '../../../i18n/useTranslation';

/** Explains the notification permission before the system asks for it. */
export function ReminderOffer(): ReactElement | null {
  const { t } = useTranslation();
  const profile = useProfile().data;
  const { permission, requestPermission } = useDueReminderPermission();
  if (permission !== 'requestable' || !profile?.notificationsEnabled) return null;
  return (
    <Notice
      icon={Bell}
      message={t('classroom.reminders.offer')}
      action={{ label: t('classroom.reminders.enable'), onPress: () => requestPermission.run() }}
    />
  );
}
