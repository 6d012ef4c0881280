import { StyleSheet, type TextStyle } from 'react-native';

const stylesByKey = new Map<string, TextStyle>();

/**
 * Returns one style sheet entry for all equal styles. On the web an entry is a CSS class, which is
 * far cheaper to render than an inline style. Use it only for a small, fixed set of values.
 */
export function cacheStyle(style: TextStyle): TextStyle {
  const key = JSON.stringify(style);
  const cachedStyle = stylesByKey.get(key) ?? StyleSheet.create({ style }).style;
  stylesByKey.set(key, cachedStyle);
  return cachedStyle;
}
