import { createContext, useContext } from 'react';
import { Platform } from 'react-native';

import { MAX_FONT_SIZE, useFontScale } from '../../theme';

/** Limits the font scale of all text inside it. */
export const MaxFontScaleContext = createContext(Infinity);

interface ScaledFont {
  fontSize: number;
  maxFontSizeMultiplier: number;
}

/** The style and prop that make text follow the user's text size, up to `maxFontSize` points. */
export function useScaledFont(
  baseFontSize: number,
  maxFontSize: number = MAX_FONT_SIZE,
): ScaledFont {
  const fontScale = useFontScale();
  const maxScale = Math.min(useContext(MaxFontScaleContext), maxFontSize / baseFontSize);
  // Phones scale `fontSize` and `lineHeight` themselves.
  const styleScale = Platform.OS === 'web' ? Math.min(fontScale, maxScale) : 1;
  return { fontSize: baseFontSize * styleScale, maxFontSizeMultiplier: maxScale };
}
