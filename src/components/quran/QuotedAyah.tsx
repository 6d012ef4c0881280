import type { ReactElement } from 'react';

import type { AyahQuote } from '../../../domain/questions/question';
import { formatAyahCaption } from '../../../domain/quran/ayahRef';
import { useLocale } from '../../i18n/locale';
import { Column, ErrorNotice, LoadingPlaceholder, Text } from '../ui';
import { useTranslation } from 'react-i18next';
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
      <Text variant="caption" color="textMuted" align="center">
        {formatAyahCaption(quote.ref, language)}
      </Text>
    </Column>
  );
}
