import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { createStyles, RADIUS, SPACING, useColors } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
}

export function Chip({ label, onPress, role = 'button', isSelected }: ChipProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {isSelected && <Icon source={Check} color={colors.primary} size={16} strokeWidth={2.5} />}
      <Text variant="label" color={isSelected ? 'primary' : 'textBody'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.md + 2,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
}));
