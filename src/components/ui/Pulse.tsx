import { useEffect, useState, type ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { PULSE } from './animation';

/** A view that fades out and in, unless motion is reduced. */
export function Pulse({ style, ...props }: ViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (isMotionReduced) return undefined;
    const steps = [PULSE.minOpacity, 1].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE.durationMs, useNativeDriver: true }),
    );
    const pulse = Animated.loop(Animated.sequence(steps));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);
  return <Animated.View {...props} style={[style, { opacity }]} />;
}
