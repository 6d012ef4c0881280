import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';
import { useSystemFontScale } from './useSystemFontScale';

const MIN_LARGE_FONT_SCALE = 1.5;

const ColorsContext = createContext(LIGHT_COLORS);
const FontScaleContext = createContext(1);

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  const fontScale = useSystemFontScale();
  return (
    <ColorsContext value={colors}>
      <FontScaleContext value={fontScale}>{children}</FontScaleContext>
    </ColorsContext>
  );
}

/** The user's text size setting, as a multiple of the default. */
export function useFontScale(): number {
  return useContext(FontScaleContext);
}

/** Whether text is so large that layouts should stack and drop their decoration. */
export function useIsLargeText(): boolean {
  return useFontScale() >= MIN_LARGE_FONT_SCALE;
}

export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** Returns a hook whose style sheet is created once for each color scheme, on first use. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByColors = new Map<Colors, Styles>();
  return function useStyles(): Styles {
    const colors = useColors();
    const styles = stylesByColors.get(colors) ?? StyleSheet.create<Styles>(defineStyles(colors));
    stylesByColors.set(colors, styles);
    return styles;
  };
}
