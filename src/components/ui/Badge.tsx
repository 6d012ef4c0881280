import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, useColors, type ColorPair, type Tone } from '../../theme';
import { cacheStyle } from './cacheStyle';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

function useColorPair(tone: Tone | ColorPair): ColorPair {
  const colors = useColors();
  return typeof tone === 'string' ? colors.tones[tone] : tone;
}

interface BadgeProps {
  label: string;
  tone?: Tone | ColorPair;
  icon?: IconSource;
}

/** A status capsule. It is not interactive. */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { foreground, background } = useColorPair(tone);
  return (
    <View style={[styles.badge, cacheStyle({ backgroundColor: background })]}>
      {icon && <Icon source={icon} color={foreground} size={14} />}
      <Text
        variant="caption"
        weight="semibold"
        style={cacheStyle({ flexShrink: 1, color: foreground })}
      >
        {label}
      </Text>
    </View>
  );
}

interface IconTileProps {
  icon: IconSource;
  tone?: Tone | ColorPair;
  size?: number;
}

/** The tinted square that leads a row or a card. */
export function IconTile({ icon, tone = 'success', size = 44 }: IconTileProps): ReactElement {
  const { foreground, background } = useColorPair(tone);
  const shape = { width: size, height: size, borderRadius: size * 0.32 };
  return (
    <View style={[styles.tile, cacheStyle({ ...shape, backgroundColor: background })]}>
      <Icon source={icon} color={foreground} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xs + 2,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.sm,
  },
  tile: { alignItems: 'center', justifyContent: 'center' },
});
