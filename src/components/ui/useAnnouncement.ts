import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Makes VoiceOver and TalkBack read `message` when it appears or changes. Phones announce neither
 * the `alert` nor the `status` role, and iOS ignores `aria-live`. It has no effect on the web.
 */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
