import type { FlexStyle } from 'react-native';

import { useFontScale, useIsLargeText } from '../../theme';
import { cacheStyle } from './cacheStyle';

/** For text in a wrapping `Row`: siblings wrap away once it has under `minWidth` × the font scale. */
export function useWrappingStyle(minWidth: number): FlexStyle {
  return cacheStyle({ flexGrow: 1, flexShrink: 1, flexBasis: minWidth * useFontScale() });
}

/** For tiles in a wrapping `Row`: two to a line, or one with large text. */
export function useTileStyle(): FlexStyle {
  return cacheStyle({ flexGrow: 1, flexBasis: useIsLargeText() ? '100%' : '40%' });
}
