import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { AyahQuote } from '../../../domain/questions/question';
import { formatAyahCaption } from '../../../domain/quran/ayahRef';
import { splitDisplayWords } from '../../../domain/quran/words';
import { useLocale } from '../../i18n/locale';
import { Column, Text } from '../ui';
import { AyahWords, type AyahWordsProps } from './AyahWords';
import { useQuranText } from './useQuranText';

const MAX_WORD_COUNT = 2;

/** Only adjacent words make an excerpt: joining distant ones would misquote the ayah. */
export function canExcerptQuote({ words }: AyahQuote): boolean {
  const areAdjacent = words.every((wordIndex, index) => wordIndex - index === words[0]);
  return words.length > 0 && words.length <= MAX_WORD_COUNT && areAdjacent;
}

interface AyahExcerptProps extends Pick<AyahWordsProps, 'topicId'> {
  /** Must satisfy `canExcerptQuote`. */
  quote: AyahQuote;
}

/** A quote's highlighted words alone, with the ayah's reference. */
export function AyahExcerpt({ quote, topicId }: AyahExcerptProps): ReactElement {
  const { language } = useLocale();
  const ayahText = useQuranText([quote.ref]).data?.getAyahText(quote.ref);
  return (
    <Column gap="xxs" style={styles.excerpt}>
      {ayahText !== undefined && (
        <AyahWords
          ayahText={splitDisplayWords(ayahText)
            .filter((_, wordIndex) => quote.words.includes(wordIndex))
            .join(' ')}
          highlightedWordIndexes={quote.words.map((_, index) => index)}
          topicId={topicId}
          size="small"
        />
      )}
      <Text variant="micro" weight="regular" color="textMuted" align="center">
        {formatAyahCaption(quote.ref, language)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ excerpt: { maxWidth: '100%' } });
