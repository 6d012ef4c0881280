import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, useColors } from '../../theme';
import { cacheStyle } from './cacheStyle';

/** Above this total, segments would be too thin to see, so the bar is continuous. */
const MAX_SEGMENT_COUNT = 20;

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  value: number;
  total: number;
  isOnHero?: boolean;
  /** A value from `useColors`. */
  color?: string;
}

const Segment = memo(function Segment({
  backgroundColor,
}: {
  backgroundColor: string;
}): ReactElement {
  return <View style={[styles.segment, cacheStyle({ backgroundColor })]} />;
});

export function ProgressBar({
  label,
  value,
  total,
  isOnHero,
  color,
}: ProgressBarProps): ReactElement {
  const colors = useColors();
  const filled = { backgroundColor: color ?? (isOnHero ? colors.accent : colors.primary) };
  const unfilled = { backgroundColor: isOnHero ? colors.heroControl : colors.track };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={styles.bar}
    >
      {total <= MAX_SEGMENT_COUNT ? (
        Array.from({ length: total }, (_, index) => (
          <Segment key={index} {...(index < value ? filled : unfilled)} />
        ))
      ) : (
        <View style={[styles.segment, unfilled]}>
          <View style={[styles.fill, filled, { width: `${(100 * value) / total}%` }]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.xxs, height: 6 },
  segment: { flex: 1, borderRadius: RADIUS.capsule },
  fill: { height: '100%', borderRadius: RADIUS.capsule },
});
