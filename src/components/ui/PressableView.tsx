import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type Role, type ViewProps } from 'react-native';

import { PRESSED_OPACITY } from './animation';

export interface PressableViewProps extends ViewProps {
  role: Role;
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
}

export function PressableView({ style, onPress, ...props }: PressableViewProps): ReactElement {
  return (
    <Pressable
      {...props}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: PRESSED_OPACITY } });
