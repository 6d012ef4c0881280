import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

/** react-native-web handles Space only for buttons; ARIA expects it for these roles too. */
const SPACE_ACTIVATED_ROLES: readonly Role[] = ['radio', 'checkbox', 'switch', 'tab'];

export function getKeyboardProps(role: Role, onPress: () => void): object {
  if (!SPACE_ACTIVATED_ROLES.includes(role)) return {};
  return {
    onKeyDown: (event: KeyboardEvent): void => {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}

/** A scrollable region without controls must take focus to be scrolled by keyboard. */
export const SCROLL_REGION_PROPS = { tabIndex: 0 };
