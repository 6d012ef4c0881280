import { AccessibilityInfo } from 'react-native';

import { useObservable } from './useObservable';
import { createObservable } from '../services/observable';

// One listener serves the app: given several, react-native-web removes the wrong one on unmount.
const reducedMotion = createObservable(true);
void AccessibilityInfo.isReduceMotionEnabled().then(reducedMotion.setState);
AccessibilityInfo.addEventListener('reduceMotionChanged', reducedMotion.setState);

/** True until the system setting is known, so nothing moves for a user who asked for no motion. */
export function useReducedMotion(): boolean {
  return useObservable(reducedMotion);
}
