import type { TextStyle } from 'react-native';

import type { Direction } from '../../domain/text/direction';
import type { Locale } from './locale';

export function applySystemLocale({ language, direction }: Locale): void {
  document.documentElement.lang = language;
  document.documentElement.dir = direction;
}

export function getViewDirectionProps(direction: Direction): { dir: Direction } {
  return { dir: direction };
}

/** The `dir` attribute sets the base direction and isolates, so text needs no control characters. */
export const getTextDirectionProps = getViewDirectionProps;

export function markParagraph(text: string): string {
  return text;
}

export function isolateRun(text: string): string {
  return text;
}

export function getTextAlign(
  edge: 'start' | 'end',
  layoutDirection: Direction,
): TextStyle['textAlign'] {
  return (edge === 'start') === (layoutDirection === 'ltr') ? 'left' : 'right';
}
