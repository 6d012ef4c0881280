import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { formatDate } from '../../i18n/format';
import { useLocale } from '../../i18n/locale';
import { useColors } from '../../theme';
import type { DateTimeFieldProps } from './dateTimeFieldProps';
import { Field, SelectField } from './Field';
import { Row } from './Stack';

function openAndroidPicker(mode: 'date' | 'time', value: Date, onPick: (date: Date) => void): void {
  DateTimePickerAndroid.open({ mode, value, onValueChange: (_event, date) => onPick(date) });
}

export function DateTimeField({
  value,
  onChange,
  mode = 'datetime',
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const colors = useColors();
  const { language } = useLocale();

  function pickTime(date: Date): void {
    openAndroidPicker('time', date, (dateWithTime) => onChange(dateWithTime.getTime()));
  }

  // Android has no combined picker, so it asks for the date and then the time.
  function pickOnAndroid(): void {
    if (mode === 'time') pickTime(new Date(value));
    else openAndroidPicker('date', new Date(value), pickTime);
  }

  if (Platform.OS === 'android') {
    return (
      <SelectField
        {...fieldProps}
        icon={CalendarClock}
        placeholder=""
        valueLabel={formatDate(value, mode === 'time' ? 'time' : 'dateTime', language)}
        onPress={pickOnAndroid}
      />
    );
  }
  return (
    <Field {...fieldProps}>
      <Row>
        <DateTimePicker
          accessibilityLabel={fieldProps.label}
          mode={mode}
          locale={language}
          accentColor={colors.primary}
          value={new Date(value)}
          onValueChange={(_event, date) => onChange(date.getTime())}
        />
      </Row>
    </Field>
  );
}
