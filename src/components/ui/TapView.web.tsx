import type { KeyboardEvent, MouseEvent, ReactElement } from 'react';
import { StyleSheet, View, type Role, type ViewStyle } from 'react-native';

import { PRESSED_OPACITY } from './animation';
import type { PressableViewProps } from './PressableView';

// react-native-web's styles have no pseudo-classes.
const pressedStyle = document.createElement('style');
pressedStyle.textContent = `[data-tappable]:active { opacity: ${PRESSED_OPACITY}; }`;
document.head.append(pressedStyle);

/** The browser itself activates a button. */
function listActivationKeys(role: Role): string[] {
  if (role === 'button') return [];
  return role === 'link' ? ['Enter'] : ['Enter', ' '];
}

/** Leaves the pressed state to CSS. `Pressable` would render on each hover, press and focus. */
export function TapView({ onPress, disabled, style, ...props }: PressableViewProps): ReactElement {
  function handleClick(event: MouseEvent): void {
    event.stopPropagation();
    onPress();
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (!listActivationKeys(props.role).includes(event.key)) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  if (disabled) return <View {...props} aria-disabled tabIndex={-1} style={style} />;
  const webProps = { onClick: handleClick, onKeyDown: handleKeyDown, dataSet: { tappable: '' } };
  return <View {...props} {...(webProps as object)} tabIndex={0} style={[styles.enabled, style]} />;
}

const styles = StyleSheet.create({
  enabled: { cursor: 'pointer', touchAction: 'manipulation' } as ViewStyle,
});
