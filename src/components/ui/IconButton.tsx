import type { ReactElement } from 'react';

import { createStyles, RADIUS, useColors, type ColorName } from '../../theme';
import { Icon, type IconSource } from './Icon';
import { memoizeControl } from './memoizeControl';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  outline: 'text',
  hero: 'onHero',
  plain: 'textBody',
  danger: 'danger',
} as const satisfies Record<string, ColorName>;

export interface IconButtonProps {
  icon: IconSource;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  disabled?: boolean;
}

export const IconButton = memoizeControl(function IconButton({
  icon,
  label,
  onPress,
  variant = 'outline',
  disabled = false,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'outline' && styles.outline,
        variant === 'hero' && styles.hero,
        disabled && styles.disabled,
      ]}
    >
      <Icon source={icon} color={colors[ICON_COLORS[variant]]} />
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.capsule },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  hero: { backgroundColor: colors.heroBorder, borderWidth: 1, borderColor: colors.heroBorder },
  disabled: { opacity: 0.35 },
}));
