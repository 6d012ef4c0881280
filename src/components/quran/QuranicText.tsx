import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { FONT_FAMILIES, LINE_HEIGHT_RATIOS, useColors } from '../../theme';
import { cacheStyle } from '../ui/cacheStyle';
import { useScaledFont } from '../ui/useScaledFont';

export const QURAN_FONT_SIZES = { small: 22, medium: 27, large: 32 };

/** Points. Above this size, the longest words would not fit a card on the narrowest phone. */
const MAX_QURAN_FONT_SIZE = 48;

export type QuranTextSize = keyof typeof QURAN_FONT_SIZES;

interface QuranicTextProps {
  /** Verbatim words from the bundled Qur'an. */
  children: string;
  size: QuranTextSize;
  /** A value from `useColors`. */
  color?: string;
}

/** Never bold, letter-spaced or truncated. */
export function QuranicText({ children, size, color }: QuranicTextProps): ReactElement {
  const colors = useColors();
  const { fontSize, maxFontSizeMultiplier } = useScaledFont(
    QURAN_FONT_SIZES[size],
    MAX_QURAN_FONT_SIZE,
  );
  return (
    <NativeText
      accessibilityLanguage="ar"
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={cacheStyle({
        color: color ?? colors.text,
        fontFamily: FONT_FAMILIES.quran,
        fontSize,
        lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIOS.quran),
        // Native text views clip glyphs that overhang their advance width, such as a final ra.
        paddingHorizontal: Math.round(fontSize / 6),
        writingDirection: 'rtl',
      })}
    >
      {children}
    </NativeText>
  );
}
