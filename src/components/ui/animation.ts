import { Platform } from 'react-native';

/** react-native-web withholds a modal's dialog role and focus trap until its animation ends. */
export const MODAL_ANIMATION = Platform.OS === 'web' ? 'none' : 'fade';

export const PULSE = { durationMs: 700, minOpacity: 0.5 };

export const PARALLAX_RATIO = 0.5;

export const PRESSED_OPACITY = 0.72;
