import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { createStyles } from '../../theme';

/** Fills the gap that opens above the hero while an iOS scroll view bounces. */
export function HeroOverscroll({ scrollOffset }: { scrollOffset: Animated.Value }): ReactElement {
  const styles = useStyles();
  const translateY = Animated.multiply(scrollOffset, -1);
  return (
    <View style={[StyleSheet.absoluteFill, styles.clip]}>
      <Animated.View style={[styles.fill, { transform: [{ translateY }] }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
  fill: { height: '100%', bottom: '100%', backgroundColor: colors.heroTop },
}));
