import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

// Later components start from the known setting, which saves each a second render.
let wasReduced = true;

/** True until the system setting is known, so nothing moves for a user who asked for no motion. */
export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(wasReduced);
  useEffect(() => {
    wasReduced = isReduced;
  }, [isReduced]);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}
