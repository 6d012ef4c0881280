import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { PULSE } from './animation';

/** A CSS animation, because `Animated` would render on every frame while the content loads. */
export function Pulse({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[style, !useReducedMotion() && styles.pulse]} />;
}

const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: [{ to: { opacity: PULSE.minOpacity } }],
    animationDuration: `${PULSE.durationMs}ms`,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  } as ViewStyle,
});
