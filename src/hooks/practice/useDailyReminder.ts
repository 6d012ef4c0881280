import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { z } from 'zod/v3';

import { useLocale } from '../../i18n/locale';
import type { ErrorCode } from '../../services/errors';
import { reminderScheduler } from '../../services/reminders/reminderScheduler';
import type { StoreDefinition } from '../../services/storage/store';
import { captureResult } from '../actionResult';
import { useAccount } from '../useSession';
import { useStoredValue } from '../useStoredValue';

const settingsSchema = z.object({
  isEnabled: z.boolean(),
  hour: z.number().int().min(0).max(23),
  minute: z.number().int().min(0).max(59),
});

export type ReminderSettings = z.infer<typeof settingsSchema>;

// Sign-out cancels the reminder, so its settings are in the scope that sign-out wipes.
const DAILY_REMINDER_STORE: StoreDefinition<ReminderSettings> = {
  name: 'practice/dailyReminder',
  scope: 'cache',
  version: 1,
  schema: settingsSchema,
  defaultValue: { isEnabled: false, hour: 17, minute: 0 },
};

export interface DailyReminder {
  isSupported: boolean;
  settings: ReminderSettings;
  /** The reminder is enabled, but the system does not allow notifications. */
  isBlocked: boolean;
  error: ErrorCode | null;
  changeSettings: (changes: Partial<ReminderSettings>) => Promise<void>;
}

export function useDailyReminder(): DailyReminder {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { userId, name } = useAccount();
  const { data: settings, update } = useStoredValue(DAILY_REMINDER_STORE);
  const [isPermitted, setIsPermitted] = useState(true);
  const [saveError, setSaveError] = useState<ErrorCode | null>(null);
  const [scheduleError, setScheduleError] = useState<ErrorCode | null>(null);
  const group = { userId, name: 'daily-practice', channelTitle: t('practice.reminder.title') };

  const scheduleReminder = useEffectEvent(async ({ isEnabled, hour, minute }: ReminderSettings) => {
    const reminder = {
      title: t('practice.reminder.notificationTitle', { name }),
      body: t('practice.reminder.notificationBody'),
      schedule: { type: 'daily', hour, minute },
      target: { targetType: 'practice' },
    } as const;
    const result = await captureResult(async () => {
      await reminderScheduler.replaceReminders(group, isEnabled ? [reminder] : []);
      setIsPermitted((await reminderScheduler.getPermission()) === 'granted');
    });
    setScheduleError(result.ok ? null : result.error);
  });

  // The text depends on `language` and `name`, and permission can change in the system settings.
  useEffect(() => {
    if (!settings) return undefined;
    void scheduleReminder(settings);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void scheduleReminder(settings);
    });
    return () => subscription.remove();
  }, [settings, language, name]);

  async function changeSettings(changes: Partial<ReminderSettings>): Promise<void> {
    if (changes.isEnabled) {
      const permission = await captureResult(() => reminderScheduler.requestPermission(group));
      setIsPermitted(permission.ok && permission.value === 'granted');
    }
    const result = await update((current) => ({ ...current, ...changes }));
    setSaveError(result.ok ? null : result.error);
  }

  return {
    isSupported: reminderScheduler.isSupported,
    settings: settings ?? DAILY_REMINDER_STORE.defaultValue,
    isBlocked: Boolean(settings?.isEnabled) && !isPermitted,
    error: saveError ?? scheduleError,
    changeSettings,
  };
}
