import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, ErrorNotice, IconTile, ListRow, Notice, SwitchRow } from '../../components/ui';
import { DateTimeField } from '../../components/ui/DateTimeField';
import { useDailyReminder } from '../../hooks/practice/useDailyReminder';
import { useSystemLinks } from '../../hooks/useSystemLinks';
import { useTranslation } from '../../i18n/useTranslation';
import { SPACING } from '../../theme';

/** The picker needs a date. No time zone changes its clocks on this one. */
function toPickerTime(hour: number, minute: number): number {
  return new Date(2025, 0, 1, hour, minute).getTime();
}

/** The daily reminder's switch and time, as one child of a `RowGroup`. */
export function DailyReminderRows(): ReactElement {
  const { t } = useTranslation();
  const { openAppSettings } = useSystemLinks();
  const { isSupported, settings, isBlocked, error, changeSettings } = useDailyReminder();
  const rowProps = {
    title: t('practice.reminder.title'),
    leading: <IconTile icon={AlarmClock} size={36} />,
  };

  function changeTime(time: number): void {
    const date = new Date(time);
    void changeSettings({ hour: date.getHours(), minute: date.getMinutes() });
  }

  if (!isSupported) return <ListRow {...rowProps} subtitle={t('practice.reminder.unsupported')} />;
  return (
    <Column>
      <SwitchRow
        {...rowProps}
        subtitle={t('practice.reminder.hint')}
        value={settings.isEnabled}
        onChange={(isEnabled) => void changeSettings({ isEnabled })}
      />
      <ErrorNotice error={error} />
      {settings.isEnabled && (
        <Column gap="sm" style={styles.details}>
          <DateTimeField
            mode="time"
            label={t('practice.reminder.time')}
            value={toPickerTime(settings.hour, settings.minute)}
            onChange={changeTime}
          />
          {isBlocked && (
            <Notice
              tone="warning"
              message={t('practice.reminder.blocked')}
              action={{
                label: t('practice.reminder.openSettings'),
                onPress: openAppSettings,
              }}
            />
          )}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ details: { paddingBottom: SPACING.sm } });
