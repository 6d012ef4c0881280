import { useInsertionEffect } from 'react';

import { FONT_ASSETS } from './fontAssets';
import { UNICODE_RANGES } from './typography';

/**
 * Unlike expo-font, which downloads every font at once, this leaves each download to the first text
 * that needs it. The exported page declares small Latin subsets of some families itself.
 */
function declareFonts(): void {
  const subsetFamilies = new Set<string>();
  // Firefox reports the family in quotes.
  document.fonts.forEach(({ family }) => subsetFamilies.add(family.replaceAll('"', '')));
  for (const [family, url] of Object.entries(FONT_ASSETS)) {
    const descriptors = subsetFamilies.has(family) ? { unicodeRange: UNICODE_RANGES.nonLatin } : {};
    document.fonts.add(new FontFace(family, `url("${url}")`, descriptors));
  }
}

/** Whether text can be drawn. A browser redraws text when its font arrives. */
export function useAppFonts(): boolean {
  useInsertionEffect(declareFonts, []);
  return true;
}
