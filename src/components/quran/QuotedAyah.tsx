import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AyahQuote } from '../../../domain/questions/question';
import { formatAyahCaption } from '../../../domain/quran/ayahRef';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { createStyles } from '../../theme';
import { Column, ErrorNotice, LoadingPlaceholder, Row, Text } from '../ui';
import { AyahWords, type AyahWordsProps } from './AyahWords';
import { useQuranText } from './useQuranText';

/** Code points. A longer ayah takes more than two lines on a phone, so it is set smaller. */
const LONG_AYAH_LENGTH = 70;

interface QuotedAyahProps extends Omit<AyahWordsProps, 'ayahText' | 'highlightedWordIndexes'> {
  quote: AyahQuote;
}

/** A whole ayah from the bundled text, with its highlighted words and its reference. */
export function QuotedAyah({ quote, size, ...wordProps }: QuotedAyahProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { data: quranText, error, refetch } = useQuranText([quote.ref]);
  const ayahText = quranText?.getAyahText(quote.ref);
  const styles = useStyles();
  const ornament = size === 'large' && <View style={styles.ornament} />;
  return (
    <Column gap="xxs">
      {ayahText !== undefined && (
        <AyahWords
          {...wordProps}
          ayahText={ayahText}
          highlightedWordIndexes={quote.words}
          size={ayahText.length > LONG_AYAH_LENGTH ? 'small' : size}
        />
      )}
      {!quranText && (
        <ErrorNotice error={error} action={{ label: t('common.retry'), onPress: refetch }} />
      )}
      {!quranText && !error && <LoadingPlaceholder rowCount={1} />}
      <Row gap="sm" justify="center">
        {ornament}
        <Text variant="caption" color="textMuted" align="center" style={styles.caption}>
          {formatAyahCaption(quote.ref, language)}
        </Text>
        {ornament}
      </Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  caption: { flexShrink: 1 },
  ornament: { width: 28, height: 1, backgroundColor: colors.gold },
}));
