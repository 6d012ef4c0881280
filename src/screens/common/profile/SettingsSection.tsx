import Bell from 'lucide-react-native/icons/bell';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { UserDocument } from '../../../../domain/account/documents';
import { LANGUAGES } from '../../../../domain/language';
import { SETTING_ICON_SIZE } from '../../../components/account/SettingRow';
import {
  ErrorNotice,
  IconTile,
  ListRow,
  Notice,
  RowGroup,
  Section,
  SegmentedControl,
  SwitchRow,
} from '../../../components/ui';
import { useDueReminderPermission } from '../../../hooks/classroom/useDueReminders';
import { useChangeProfile, type ProfileChanges } from '../../../hooks/useProfile';
import { LANGUAGE_NAMES } from '../../../i18n/locale';
import type { ErrorCode } from '../../../services/errors';
import { DailyReminderRows } from '../../learner/DailyReminderRows';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function SettingsSection({ profile }: { profile: UserDocument }): ReactElement {
  const { t } = useTranslation();
  const { language, notificationsEnabled } = profile;
  const changeProfile = useChangeProfile();
  const { permission, requestPermission } = useDueReminderPermission();
  const [error, setError] = useState<ErrorCode | null>(null);

  async function saveChanges(changes: ProfileChanges): Promise<void> {
    const result = await changeProfile(changes);
    setError(result.ok ? null : result.error);
  }

  function toggleNotifications(isEnabled: boolean): void {
    void saveChanges({ notificationsEnabled: isEnabled });
    if (isEnabled && permission === 'requestable') void requestPermission.run();
  }

  return (
    <Section title={t('account.profile.settingsSection')}>
      <RowGroup>
        <ListRow
          title={t('auth.language')}
          leading={<IconTile icon={Languages} size={SETTING_ICON_SIZE} />}
          trailing={
            <SegmentedControl
              label={t('auth.language')}
              options={LANGUAGE_OPTIONS}
              value={language}
              onChange={(value) => void saveChanges({ language: value })}
            />
          }
        />
        <SwitchRow
          title={t('account.profile.notifications')}
          subtitle={t(
            notificationsEnabled
              ? 'account.profile.notificationsOn'
              : 'account.profile.notificationsOff',
          )}
          leading={<IconTile icon={Bell} size={SETTING_ICON_SIZE} />}
          value={notificationsEnabled}
          onChange={toggleNotifications}
        />
        <DailyReminderRows />
      </RowGroup>
      <ErrorNotice error={error} />
      {notificationsEnabled && permission === 'blocked' && (
        <Notice
          tone="warning"
          message={t('account.profile.notificationsBlocked')}
          action={{
            label: t('practice.reminder.openSettings'),
            onPress: () => void Linking.openSettings(),
          }}
        />
      )}
    </Section>
  );
}
