import type { Text } from 'react-native';

// On phones the system moves a hardware keyboard's focus when the content changes.

export function focusHeading(_heading: Text | null): void {}

export function recoverLostFocus(): void {}
