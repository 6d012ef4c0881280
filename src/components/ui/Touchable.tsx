import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme';
import { getKeyboardProps } from './keyboardProps';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  role: Role;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a thumb-sized target with pressed feedback. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      {...props}
      {...(props.disabled ? {} : getKeyboardProps(props.role, onPress))}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.72 },
});
