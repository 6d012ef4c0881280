import { memo, type ReactElement, type Ref } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import {
  detectDirection,
  getOppositeDirection,
  hasLetters,
  hasUthmaniSigns,
  splitDirectionalRuns,
  type Direction,
} from '../../../domain/text/direction';
import { getTextAlign, getTextDirectionProps, isolateRun, markParagraph } from '../../i18n/bidi';
import { useLocale } from '../../i18n/locale';
import {
  FONT_FAMILIES,
  LINE_HEIGHT_RATIOS,
  TEXT_VARIANTS,
  useColors,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../theme';
import { cacheStyle } from './cacheStyle';
import { useScaledFont } from './useScaledFont';

export interface TextProps extends Omit<NativeTextProps, 'children'> {
  children: string;
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'start' | 'center' | 'end';
  /** For a paragraph that a user wrote: direction and alignment follow its own language. */
  autoDirection?: boolean;
  /** Whole words to underline in the warning color. */
  markedWords?: readonly string[];
  /** The size in points at which the text stops following the user's text size setting. */
  maxFontSize?: number;
  ref?: Ref<NativeText>;
}

function getBaseDirection(text: string, layoutDirection: Direction): Direction {
  const opposite = getOppositeDirection(layoutDirection);
  const isForeign = hasLetters(text, opposite) && !hasLetters(text, layoutDirection);
  return isForeign ? opposite : layoutDirection;
}

function getFontFamily(direction: Direction, variant: TextVariant, weight: FontWeight): string {
  if (direction === 'rtl') return FONT_FAMILIES.arabic[weight];
  const isItalic = variant === 'italic' || variant === 'italicSmall';
  return isItalic ? FONT_FAMILIES.italic : FONT_FAMILIES.latin[weight];
}

function getLineHeightRatio(text: string, direction: Direction): number {
  if (hasUthmaniSigns(text)) return LINE_HEIGHT_RATIOS.inlineQuran;
  const hasArabic = direction === 'rtl' || hasLetters(text, 'rtl');
  return hasArabic ? LINE_HEIGHT_RATIOS.arabic : LINE_HEIGHT_RATIOS.latin;
}

function trimPunctuation(word: string): string {
  return word.replace(/^\p{P}+|\p{P}+$/gu, '');
}

/** Sets each word that has an Uthmani sign in the Qur'an font, and `markedWords` in `markStyle`. */
function renderWords(
  text: string,
  markedWords: readonly string[],
  markStyle: TextStyle,
): (string | ReactElement)[] {
  if (markedWords.length === 0 && !hasUthmaniSigns(text)) return [text];
  return text.split(/( )/).map((word, index) => {
    const isQuranic = hasUthmaniSigns(word);
    const isMarked = markedWords.includes(word) || markedWords.includes(trimPunctuation(word));
    return isQuranic || isMarked ? (
      <NativeText key={index} style={[isQuranic && styles.quran, isMarked && markStyle]}>
        {word}
      </NativeText>
    ) : (
      word
    );
  });
}

/** Draws each script of a string in its own font, with embedded phrases bidi-isolated. */
export const Text = memo(function Text({
  children: text,
  variant = 'body',
  weight = TEXT_VARIANTS[variant].weight,
  color = 'text',
  align,
  autoDirection = false,
  markedWords = [],
  maxFontSize,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  const layoutDirection = useLocale().direction;
  const direction = autoDirection
    ? detectDirection(text, layoutDirection)
    : getBaseDirection(text, layoutDirection);
  const edge = align ?? (autoDirection && direction !== layoutDirection ? 'end' : 'start');
  const baseFontSize = TEXT_VARIANTS[variant].fontSize;
  const { fontSize, maxFontSizeMultiplier } = useScaledFont(
    baseFontSize,
    textProps.allowFontScaling === false ? baseFontSize : maxFontSize,
  );
  const textStyle = cacheStyle({
    color: colors[color],
    fontFamily: getFontFamily(direction, variant, weight),
    fontSize,
    lineHeight: Math.round(fontSize * getLineHeightRatio(text, direction)),
    textAlign: edge === 'center' ? edge : getTextAlign(edge, layoutDirection),
  });
  const markStyle: TextStyle = {
    color: colors.tones.warning.foreground,
    backgroundColor: colors.tones.warning.background,
    textDecorationLine: 'underline',
  };

  return (
    <NativeText
      {...textProps}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...getTextDirectionProps(direction)}
      style={[textStyle, style]}
    >
      {splitDirectionalRuns(markParagraph(text, direction), direction).map((run, index) =>
        run.direction === direction ? (
          renderWords(run.text, markedWords, markStyle)
        ) : (
          <NativeText
            key={index}
            {...getTextDirectionProps(run.direction)}
            style={{ fontFamily: getFontFamily(run.direction, variant, weight) }}
          >
            {renderWords(isolateRun(run.text, run.direction), markedWords, markStyle)}
          </NativeText>
        ),
      )}
    </NativeText>
  );
});

const styles = StyleSheet.create({ quran: { fontFamily: FONT_FAMILIES.quran } });
