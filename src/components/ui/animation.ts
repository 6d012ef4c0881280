import { Platform } from 'react-native';

/** The web has no native animation driver and warns when one is requested. */
export const USE_NATIVE_DRIVER = Platform.OS !== 'web';

/** react-native-web withholds a modal's dialog role and focus trap until its animation ends. */
export const MODAL_ANIMATION = Platform.OS === 'web' ? 'none' : 'fade';

export const PULSE = { durationMs: 700, minOpacity: 0.5 };
