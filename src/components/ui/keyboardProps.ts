import type { Role } from 'react-native';

/** On phones the system activates a focused control of any role from a hardware keyboard. */
export function getKeyboardProps(_role: Role, _onPress: () => void): object {
  return {};
}

export const SCROLL_REGION_PROPS = {};
