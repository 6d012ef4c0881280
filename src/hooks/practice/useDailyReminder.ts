import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { z } from 'zod/v3';

import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import type { ErrorCode } from '../../services/errors';
import type { Reminder } from '../../services/reminders/reminder';
import { reminderScheduler } from '../../services/reminders/reminderScheduler';
import type { StoreDefinition } from '../../services/storage/store';
import { captureResult, type ActionResult } from '../actionResult';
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
  const [saveError, setSaveError] = useState<ErrorCode | null>(null);
  const [scheduling, setScheduling] = useState<ActionResult<{ isBlocked: boolean }>>({
    ok: true,
    value: { isBlocked: false },
  });
  const group = { userId, name: 'daily-practice', channelTitle: t('practice.reminder.title') };

  const scheduleReminder = useEffectEvent(async ({ isEnabled, hour, minute }: ReminderSettings) => {
    const reminder: Reminder = {
      title: t('practice.reminder.notificationTitle', { name }),
      body: t('practice.reminder.notificationBody'),
      schedule: { type: 'daily', hour, minute },
      target: { targetType: 'practice' },
    };
    await reminderScheduler.replaceReminders(group, isEnabled ? [reminder] : []);
    return { isBlocked: isEnabled && (await reminderScheduler.getPermission()) !== 'granted' };
  });

  // The text depends on `language` and `name`, and permission can change in the system settings.
  useEffect(() => {
    function applySettings(): void {
      if (settings) void captureResult(() => scheduleReminder(settings)).then(setScheduling);
    }
    applySettings();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') applySettings();
    });
    return () => subscription.remove();
  }, [settings, language, name]);

  async function changeSettings(changes: Partial<ReminderSettings>): Promise<void> {
    // A refusal is reported through `isBlocked` once the settings are applied.
    if (changes.isEnabled) await captureResult(() => reminderScheduler.requestPermission(group));
    const result = await update((current) => ({ ...current, ...changes }));
    setSaveError(result.ok ? null : result.error);
  }

  return {
    isSupported: reminderScheduler.isSupported,
    settings: settings ?? DAILY_REMINDER_STORE.defaultValue,
    isBlocked: scheduling.ok && scheduling.value.isBlocked,
    error: scheduling.ok ? saveError : scheduling.error,
    changeSettings,
  };
}
