import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

const ColorsContext = createContext(LIGHT_COLORS);

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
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
