import { StyleSheet, type ViewStyle } from 'react-native';

import { PULSE } from './animation';

/** A CSS animation, because `Animated` would render on every frame while the content loads. */
export function usePulseStyle(isEnabled: boolean): ViewStyle | undefined {
  return isEnabled ? styles.pulse : undefined;
}

const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: [{ to: { opacity: PULSE.minOpacity } }],
    animationDuration: `${PULSE.durationMs}ms`,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  } as ViewStyle,
});
