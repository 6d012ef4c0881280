import { useEffect, useState } from 'react';
import { Animated, type ViewStyle } from 'react-native';

import { PULSE } from './animation';

/** A style for an `Animated.View` that fades out and in while `isEnabled`. */
export function usePulseStyle(isEnabled: boolean): ViewStyle | undefined {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (!isEnabled) return undefined;
    const steps = [PULSE.minOpacity, 1].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE.durationMs, useNativeDriver: true }),
    );
    const pulse = Animated.loop(Animated.sequence(steps));
    pulse.start();
    return () => pulse.stop();
  }, [isEnabled, opacity]);
  return { opacity };
}
