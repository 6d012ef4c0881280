import { useContext, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { detectDirection, hasLetters, type Direction } from '../../../domain/text/direction';
import { getTextDirectionProps } from '../../i18n/bidi';
import { useLocale } from '../../i18n/locale';
import { FONT_FAMILIES, SPACING, useColors, useIsLargeText } from '../../theme';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { InputFocusContext } from './FormScrollView';
import { useScaledFont } from './useScaledFont';

export interface TextFieldProps extends FieldProps, TextInputProps {
  value: string;
  /** Fixes the direction, as for an email or a code. By default it follows the typed text. */
  direction?: Direction;
  /** A control inside the field's start. */
  leading?: ReactNode;
  /** A control inside the field's end, such as an `IconButton`. */
  trailing?: ReactNode;
  /** Makes the return key move to another field without closing the keyboard. */
  onNext?: () => void;
  fontSize?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  direction: fixedDirection,
  leading,
  trailing,
  onNext,
  fontSize: baseFontSize = 16,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const isLargeText = useIsLargeText();
  const colors = useColors();
  const fieldStyles = useFieldStyles();
  const layoutDirection = useLocale().direction;
  const reportFocusChange = useContext(InputFocusContext);
  const { fontSize, maxFontSizeMultiplier } = useScaledFont(baseFontSize);
  const [isFocused, setIsFocused] = useState(false);
  const direction = fixedDirection ?? detectDirection(inputProps.value, layoutDirection);
  // An input has one font, and only the Arabic one covers both scripts.
  const hasArabic = layoutDirection === 'rtl' || hasLetters(inputProps.value, 'rtl');

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.control,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          placeholderTextColor={colors.textMuted}
          {...getTextDirectionProps(direction)}
          {...(onNext && {
            enterKeyHint: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: onNext,
          })}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            reportFocusChange(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            reportFocusChange(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            inputProps.multiline && isLargeText && styles.largeMultiline,
            {
              color: colors.text,
              fontFamily: FONT_FAMILIES[hasArabic ? 'arabic' : 'latin'].regular,
              fontSize,
              writingDirection: direction,
              // On phones the default follows the system's language, and inputs mirror neither value.
              textAlign: direction === 'rtl' ? 'right' : 'left',
            },
            style,
          ]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    // The surrounding border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, maxHeight: 180, textAlignVertical: 'top' },
  largeMultiline: { minHeight: 180 },
});
