import { lightFormat } from 'date-fns/lightFormat';
import { useState, type ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';

import { FONT_FAMILIES, RADIUS, SPACING, useColors } from '../../theme';
import type { DateTimeFieldProps } from './dateTimeFieldProps';
import { Field, useFieldStyles } from './Field';
import { useScaledFont } from './useScaledFont';

/** Points. The input cannot wrap, and a larger date and time would not fit the narrowest phone. */
const MAX_INPUT_FONT_SIZE = 17;

export function DateTimeField({
  value,
  onChange,
  mode = 'datetime',
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const colors = useColors();
  const colorScheme = useColorScheme();
  const fieldStyles = useFieldStyles();
  const { fontSize } = useScaledFont(16, MAX_INPUT_FONT_SIZE);
  // While a part is being retyped the input's value is empty; restoring it would erase the typing.
  const [isIncomplete, setIsIncomplete] = useState(false);
  const datePrefix = lightFormat(value, "yyyy-MM-dd'T'");
  const inputValue = (mode === 'time' ? '' : datePrefix) + lightFormat(value, 'HH:mm');

  function handleChange(text: string): void {
    const time = new Date(mode === 'time' ? datePrefix + text : text).getTime();
    setIsIncomplete(Number.isNaN(time));
    if (!Number.isNaN(time)) onChange(time);
  }

  return (
    <Field {...fieldProps}>
      <View style={[fieldStyles.control, Boolean(fieldProps.error) && fieldStyles.invalid]}>
        <input
          type={mode === 'time' ? 'time' : 'datetime-local'}
          aria-label={fieldProps.label}
          aria-invalid={Boolean(fieldProps.error)}
          value={isIncomplete ? '' : inputValue}
          onChange={(event) => handleChange(event.target.value)}
          onBlur={() => setIsIncomplete(false)}
          style={{
            flex: 1,
            minWidth: 0,
            alignSelf: 'stretch',
            paddingInline: SPACING.md,
            border: 'none',
            borderRadius: RADIUS.sm,
            background: 'none',
            color: colors.text,
            colorScheme,
            font: `${fontSize}px ${FONT_FAMILIES.latin.regular}`,
          }}
        />
      </View>
    </Field>
  );
}
