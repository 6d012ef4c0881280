import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { logError } from './errors';

export function playLongPressHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch((error: unknown) =>
    logError('Haptic feedback failed', error),
  );
}
