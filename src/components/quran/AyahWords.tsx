import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { splitDisplayWords } from '../../../domain/quran/words';
import { getFamilyId, type TopicOrFamilyId } from '../../../domain/tajweed/syllabus';
import { getViewDirectionProps } from '../../i18n/bidi';
import { useTranslation } from '../../i18n/useTranslation';
import { RADIUS, useColors } from '../../theme';
import { Touchable } from '../ui/core';
import { QuranicText, type QuranTextSize } from './QuranicText';

export interface AyahWordsProps {
  ayahText: string;
  highlightedWordIndexes: readonly number[];
  /** Colors the highlight by family. Omit it for an unanswered question: the color is a clue. */
  topicId?: TopicOrFamilyId | null;
  size?: QuranTextSize;
  /** Makes each word a control with `wordRole`. */
  onWordPress?: (wordIndex: number) => void;
  wordRole?: 'button' | 'checkbox';
}

/** Each word is its own text view: styling part of a word would break its joining on Android. */
export const AyahWords = memo(function AyahWords({
  ayahText,
  highlightedWordIndexes,
  topicId,
  size = 'medium',
  onWordPress,
  wordRole = 'button',
}: AyahWordsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { foreground, background } = topicId
    ? colors.families[getFamilyId(topicId)]
    : colors.tones.success;
  const words = splitDisplayWords(ayahText);
  const directionProps = getViewDirectionProps('rtl');
  const highlightedWords = highlightedWordIndexes.map((wordIndex) => words[wordIndex]).join(' ');
  const label = highlightedWords
    ? t('quiz.ayahWithHighlight', { ayahText, highlightedWords })
    : ayahText;

  function renderWord(word: string, wordIndex: number): ReactElement {
    const isHighlighted = highlightedWordIndexes.includes(wordIndex);
    const text = (
      <QuranicText key={wordIndex} size={size} color={isHighlighted ? foreground : undefined}>
        {word}
      </QuranicText>
    );
    const highlight = isHighlighted && (
      <View style={[styles.highlight, { backgroundColor: background, borderColor: foreground }]} />
    );
    if (onWordPress) {
      return (
        <Touchable
          key={wordIndex}
          role={wordRole}
          aria-checked={wordRole === 'checkbox' ? isHighlighted : undefined}
          onPress={() => onWordPress(wordIndex)}
          style={styles.word}
        >
          {highlight}
          {text}
        </Touchable>
      );
    }
    return isHighlighted ? (
      <View key={wordIndex}>
        {highlight}
        {text}
      </View>
    ) : (
      text
    );
  }

  return (
    <View
      {...directionProps}
      {...(onWordPress ? {} : { accessible: true, role: 'img', 'aria-label': label })}
      style={[styles.ayah, directionProps.style]}
    >
      {words.map(renderWord)}
    </View>
  );
});

const styles = StyleSheet.create({
  ayah: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 5 },
  word: { alignItems: 'center' },
  highlight: {
    position: 'absolute',
    top: '11%',
    bottom: '2%',
    width: '100%',
    borderRadius: RADIUS.xs,
    borderBottomStartRadius: 4,
    borderBottomEndRadius: 4,
    borderBottomWidth: 2,
  },
});
