import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme';
import { PressableView, type PressableViewProps } from './PressableView';
import { TapView } from './TapView';

/** The base of every control: a thumb-sized target with pressed feedback. */
export function Touchable({ style, ...props }: PressableViewProps): ReactElement {
  const Control = props.onLongPress ? PressableView : TapView;
  return <Control {...props} style={[styles.target, style]} />;
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
});
