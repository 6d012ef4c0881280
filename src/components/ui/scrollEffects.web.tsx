// A browser has no native driver, so `Animated` would render on every scroll event.
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { PARALLAX_RATIO } from './animation';
import type { ScrollEffectProps, ScrollPosition } from './scrollEffects';

/** Points. A hero has left the viewport after this distance. */
const PARALLAX_DISTANCE = 1000;

export const TrackedScrollView = ScrollView;

/** Empty, because CSS follows the scroll position itself. */
export function useScrollPosition(): Partial<ScrollPosition> {
  return {};
}

export function Parallax({ style, children }: ScrollEffectProps): ReactElement {
  return (
    <View style={[styles.clip, style]}>
      <View style={[StyleSheet.absoluteFill, !useReducedMotion() && styles.parallax]}>
        {children}
      </View>
    </View>
  );
}

export function ScrollScrim({ style }: ScrollEffectProps): ReactElement {
  return <View style={style} />;
}

const styles = StyleSheet.create({
  // `hidden` would make this view the scroller that the timeline follows.
  clip: { overflowX: 'clip', overflowY: 'clip' } as ViewStyle,
  parallax: {
    animationKeyframes: [
      { to: { transform: `translateY(${PARALLAX_DISTANCE * PARALLAX_RATIO}px)` } },
    ],
    animationTimeline: 'scroll()',
    animationRange: `0 ${PARALLAX_DISTANCE}px`,
    animationTimingFunction: 'linear',
  } as ViewStyle,
});
