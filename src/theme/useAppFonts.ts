import { useFonts } from 'expo-font';

import { FONT_ASSETS } from './fontAssets';

/** Whether text can be drawn. A native text view does not redraw when its font arrives. */
export function useAppFonts(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  return areFontsLoaded || fontError !== null;
}
