import { I18nManager, type TextProps, type TextStyle, type ViewProps } from 'react-native';

import type { Direction } from '../../domain/text/direction';
import type { Locale } from './locale';

const DIRECTION_MARKS: Record<Direction, string> = { ltr: '\u200E', rtl: '\u200F' };
const ISOLATE_INITIATORS: Record<Direction, string> = { ltr: '\u2066', rtl: '\u2067' };
const ISOLATE_TERMINATOR = '\u2069';

/**
 * I18nManager takes effect at the next launch, where it sets the direction of system views. The
 * app's own views change at once, through `getViewDirectionProps`.
 */
export function applySystemLocale({ direction }: Locale): void {
  I18nManager.allowRTL(direction === 'rtl');
  I18nManager.forceRTL(direction === 'rtl');
}

export function getViewDirectionProps(direction: Direction): ViewProps {
  return { style: { direction } };
}

/** Android has no prop for the base direction, so phones get it from `markParagraph`. */
export function getTextDirectionProps(_direction: Direction): TextProps {
  return {};
}

export function markParagraph(text: string, direction: Direction): string {
  const mark = DIRECTION_MARKS[direction];
  return mark + text.replaceAll('\n', `\n${mark}`);
}

export function isolateRun(text: string, direction: Direction): string {
  return ISOLATE_INITIATORS[direction] + text + ISOLATE_TERMINATOR;
}

/** Native `Text` mirrors `left` and `right` in a right-to-left layout. */
export function getTextAlign(
  edge: 'start' | 'end',
  _layoutDirection: Direction,
): TextStyle['textAlign'] {
  return edge === 'start' ? 'left' : 'right';
}
