import { AccessibilityInfo, type Text } from 'react-native';

// On phones the system moves a hardware keyboard's focus when the content changes.

/** Moves the screen reader's focus, which would otherwise stay on the pressed button. */
export function focusHeading(heading: Text | null): void {
  if (heading) AccessibilityInfo.sendAccessibilityEvent(heading, 'focus');
}

export function recoverLostFocus(): void {}
