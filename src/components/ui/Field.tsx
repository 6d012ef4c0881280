import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';

import { CONTROL_HEIGHT, createStyles, RADIUS, SPACING, useColors } from '../../theme';
import { Icon, type IconSource } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** For one of several controls under a shared heading. `label` remains the accessible name. */
  isLabelHidden?: boolean;
  hint?: string;
  /** A translated message. It replaces `hint`. */
  error?: string;
}

/** Puts a label above any control, and its error or hint below. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  return (
    <Column style={useFieldStyles().field}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

interface SelectFieldProps extends FieldProps {
  /** The current choice, or `null` to show `placeholder`. */
  valueLabel: string | null;
  placeholder: string;
  onPress: () => void;
  icon?: IconSource;
}

/** A field that opens a picker. */
export function SelectField({
  valueLabel,
  placeholder,
  onPress,
  icon = ChevronDown,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const colors = useColors();
  const styles = useFieldStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        role="button"
        aria-label={`${fieldProps.label}: ${valueLabel ?? placeholder}`}
        onPress={onPress}
        style={[styles.control, styles.select, Boolean(fieldProps.error) && styles.invalid]}
      >
        <Text color={valueLabel === null ? 'textMuted' : 'text'} style={styles.selectLabel}>
          {valueLabel ?? placeholder}
        </Text>
        <Icon source={icon} color={colors.textMuted} />
      </Touchable>
    </Field>
  );
}

export const useFieldStyles = createStyles((colors) => ({
  field: { gap: SPACING.xxs + 2 },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    borderRadius: RADIUS.sm + 2,
    borderWidth: 1.5,
    borderColor: colors.track,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  select: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
  selectLabel: { flex: 1 },
}));
