import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';

/**
 * Pauses the effects of `children` while the screen is covered. A covered screen has
 * `display: none`, where FlashList would measure each row as 0 high and then render all of them.
 */
export function FocusBoundary({ children }: { children: ReactNode }): ReactNode {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
