import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { FONT_FAMILIES, LINE_HEIGHT_RATIOS, useColors } from '../../theme';

export const QURAN_FONT_SIZES = { small: 22, medium: 27, large: 32 };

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
  const fontSize = QURAN_FONT_SIZES[size];
  return (
    <NativeText
      accessibilityLanguage="ar"
      style={{
        color: color ?? colors.text,
        fontFamily: FONT_FAMILIES.quran,
        fontSize,
        lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIOS.quran),
        // Native text views clip glyphs that overhang their advance width, such as a final ra.
        paddingHorizontal: Math.round(fontSize / 6),
        writingDirection: 'rtl',
      }}
    >
      {children}
    </NativeText>
  );
}
