import { useSyncExternalStore } from 'react';

const DEFAULT_ROOT_FONT_SIZE = 16;

/** No event reports a change of the setting, but one of these follows it. */
const EVENT_NAMES = ['focus', 'resize'];

function subscribe(onChange: () => void): () => void {
  EVENT_NAMES.forEach((name) => window.addEventListener(name, onChange));
  return () => EVENT_NAMES.forEach((name) => window.removeEventListener(name, onChange));
}

function getFontScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;
}

/** The browser's text size setting. react-native-web always reports a `fontScale` of 1. */
export function useSystemFontScale(): number {
  return useSyncExternalStore(subscribe, getFontScale);
}
