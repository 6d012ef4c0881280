import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { MaxFontScaleContext } from './useScaledFont';

const MAX_BAR_FONT_SCALE = 1.4;

/** A header or footer. Its text grows less than the content's, which needs the room. */
export function Bar(props: ViewProps): ReactElement {
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <View {...props} />
    </MaxFontScaleContext>
  );
}
