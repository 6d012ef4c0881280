import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING, type SpacingName } from '../../theme';
import { cacheStyle } from './cacheStyle';

interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...props }: StackProps): ReactElement {
  const layout = cacheStyle({
    gap: gap && SPACING[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
  });
  return <View {...props} style={[layout, style]} />;
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactElement {
  const layout = cacheStyle({ flexDirection: 'row', flexWrap: wrap ? 'wrap' : undefined });
  return <Column {...props} align={align} style={[layout, style]} />;
}
