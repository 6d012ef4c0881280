import type { Animated } from 'react-native';

/** Only an iOS scroll view bounces. */
export function HeroOverscroll(_props: { scrollOffset: Animated.Value }): null {
  return null;
}
