import type { Metrics } from 'react-native-safe-area-context';

/** The library has none for the web, and renders nothing until it has measured the insets. */
export const initialWindowMetrics: Metrics = {
  frame: { x: 0, y: 0, width: window.innerWidth, height: window.innerHeight },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};
