import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { COLUMN_STYLE, createStyles, RADIUS, SPACING } from '../../theme';
import { HeroBackdrop } from './HeroBackdrop';

const PARALLAX_RATIO = 0.5;

interface HeroProps {
  /** How far the following content reaches up over the hero, in points. */
  overlap: number;
  scrollOffset: Animated.Value;
  children: ReactNode;
}

export function Hero({ overlap, scrollOffset, children }: HeroProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const translateY = scrollOffset.interpolate({
    inputRange: [0, 1],
    outputRange: [0, useReducedMotion() ? 0 : PARALLAX_RATIO],
    extrapolateLeft: 'clamp',
  });
  const spacing = {
    paddingTop: insets.top + SPACING.sm,
    paddingBottom: overlap > 0 ? overlap + SPACING.xxs : SPACING.gutter,
    marginBottom: -overlap,
  };
  return (
    <View style={[styles.hero, spacing]}>
      <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ translateY }] }]}>
        <HeroBackdrop />
      </Animated.View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  hero: {
    overflow: 'hidden',
    borderBottomStartRadius: RADIUS.xl,
    borderBottomEndRadius: RADIUS.xl,
    backgroundColor: colors.heroTop,
  },
  content: { ...COLUMN_STYLE, gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
}));
