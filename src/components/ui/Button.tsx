import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SHADOW, SPACING, useColors, type ColorName } from '../../theme';
import { Icon, type IconSource } from './Icon';
import { memoizeControl } from './memoizeControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonColors {
  label: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const COLORS_BY_VARIANT = {
  primary: { label: 'onFill', fill: 'primaryFill' },
  secondary: { label: 'text', fill: 'surface', border: 'track' },
  danger: { label: 'danger', fill: 'surface', border: 'track' },
  destructive: { label: 'onFill', fill: 'dangerFill' },
  link: { label: 'primary' },
  heroPrimary: { label: 'onHeroButton', fill: 'heroButton' },
  heroSecondary: { label: 'onHero', fill: 'heroControl' },
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = { label: 'textBody', fill: 'border' };
const DISABLED_HERO_COLORS: ButtonColors = { label: 'onHeroMuted', border: 'heroBorder' };

export type ButtonVariant = keyof typeof COLORS_BY_VARIANT;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconSource;
  endIcon?: IconSource;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Shares a row's free width with its siblings. */
  grow?: boolean;
  /** Overrides `label` for screen readers. Start it with the visible label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export const Button = memoizeControl(function Button({
  label,
  onPress,
  variant = 'primary',
  size = variant === 'link' ? 'compact' : 'regular',
  icon,
  endIcon,
  disabled = false,
  isBusy = false,
  grow = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const disabledColors = variant.startsWith('hero') ? DISABLED_HERO_COLORS : DISABLED_COLORS;
  // A grey fill would look heavier than the outline of the enabled button.
  const isDimmed = disabled && variant === 'secondary';
  const colorNames: ButtonColors =
    disabled && !isDimmed ? disabledColors : COLORS_BY_VARIANT[variant];
  const labelColor = colors[colorNames.label];
  const hasGradient = variant === 'primary' && !disabled;
  const iconSize = size === 'regular' ? 20 : 16;

  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        variant === 'link' && styles.link,
        colorNames.fill && { backgroundColor: colors[colorNames.fill] },
        colorNames.border && { borderWidth: 1, borderColor: colors[colorNames.border] },
        hasGradient && styles.raised,
        isDimmed && styles.dimmed,
        grow && styles.grow,
        style,
      ]}
    >
      {hasGradient && (
        <LinearGradient
          colors={[colors.primaryFillStart, colors.primaryFill]}
          style={[StyleSheet.absoluteFill, styles.gradient]}
        />
      )}
      {isBusy && <ActivityIndicator aria-hidden color={labelColor} />}
      {icon && !isBusy && <Icon source={icon} color={labelColor} size={iconSize} />}
      <Text
        variant={size === 'regular' ? 'subtitle' : 'label'}
        color={colorNames.label}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {endIcon && <Icon source={endIcon} color={labelColor} size={iconSize} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.capsule,
  },
  regular: { minHeight: CONTROL_HEIGHT, paddingHorizontal: SPACING.gutter },
  compact: { paddingHorizontal: SPACING.sm + 2, gap: SPACING.xxs + 2 },
  link: { paddingHorizontal: SPACING.xxs },
  raised: { boxShadow: SHADOW.medium },
  dimmed: { opacity: 0.45 },
  grow: { flexGrow: 1 },
  gradient: { borderRadius: RADIUS.capsule },
  label: { flexShrink: 1 },
});
