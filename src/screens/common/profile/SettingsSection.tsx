import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactElement } from 'react';

import type { UserDocument } from '../../../../domain/account/documents';
import type { ProfileChanges } from '../../../../domain/account/profileEdit';
import { LanguageRow } from '../../../components/account/LanguageRow';
import { SETTING_ICON_SIZE } from '../../../components/account/SettingRow';
import {
  ErrorNotice,
  IconTile,
  Notice,
  RowGroup,
  Section,
  SwitchRow,
} from '../../../components/ui';
import { useDueReminderPermission } from '../../../hooks/classroom/useDueReminders';
import { useChangeProfile } from '../../../hooks/useProfile';
import { useSystemLinks } from '../../../hooks/useSystemLinks';
import { useTranslation } from '../../../i18n/useTranslation';
import type { ErrorCode } from '../../../services/errors';
import { DailyReminderRows } from '../../learner/DailyReminderRows';

export function SettingsSection({ profile }: { profile: UserDocument }): ReactElement {
  const { t } = useTranslation();
  const { openAppSettings } = useSystemLinks();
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
        <LanguageRow
          language={language}
          onChange={(value) => void saveChanges({ language: value })}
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
            onPress: openAppSettings,
          }}
        />
      )}
    </Section>
  );
}
