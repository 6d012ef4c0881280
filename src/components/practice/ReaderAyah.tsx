import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatAyahCaption, parseAyahRef } from '../../../domain/quran/ayahRef';
import { coreQuranText, requireAyahText } from '../../../domain/quran/quranText';
import { getSurahName } from '../../../domain/quran/surahs';
import { I18N } from '../../i18n/i18n';
import { useLocale } from '../../i18n/locale';
import { SPACING } from '../../theme';
import { AyahWords } from '../quran/AyahWords';
import { Card, Column, Text } from '../ui';

const BASMALA_REF = '1:1';
/** In al-Fatihah the basmala is ayah 1, and at-Tawbah has none. */
const SURAHS_WITHOUT_UNNUMBERED_BASMALA = [1, 9];

export interface WordLocation {
  ref: string;
  wordIndex: number;
}

/** In Arabic whatever the interface language, as in a mushaf. */
function SurahOpening({ surahNumber }: { surahNumber: number }): ReactElement {
  return (
    <Column>
      <Text role="heading" aria-level={2} variant="heading" color="primary" align="center">
        {I18N.ar.t('practice.passage.surahName', { name: getSurahName(surahNumber, 'ar') })}
      </Text>
      {!SURAHS_WITHOUT_UNNUMBERED_BASMALA.includes(surahNumber) && (
        <AyahWords
          size="small"
          ayahText={requireAyahText(coreQuranText, BASMALA_REF)}
          highlightedWordIndexes={[]}
        />
      )}
    </Column>
  );
}

interface ReaderAyahProps {
  ayahRef: string;
  ayahText: string;
  selectedWordIndex: number | null;
  onWordPress: (location: WordLocation) => void;
}

/** One ayah whose words are buttons, under its surah's heading if it is the first. */
export const ReaderAyah = memo(function ReaderAyah({
  ayahRef,
  ayahText,
  selectedWordIndex,
  onWordPress,
}: ReaderAyahProps): ReactElement {
  const { language } = useLocale();
  const location = parseAyahRef(ayahRef);
  return (
    <Column gap="xs">
      {location?.ayah === 1 && <SurahOpening surahNumber={location.surah} />}
      <Card style={styles.card}>
        <AyahWords
          ayahText={ayahText}
          highlightedWordIndexes={selectedWordIndex === null ? [] : [selectedWordIndex]}
          onWordPress={(wordIndex) => onWordPress({ ref: ayahRef, wordIndex })}
        />
        <Text variant="caption" color="textMuted" align="center">
          {formatAyahCaption(ayahRef, language)}
        </Text>
      </Card>
    </Column>
  );
});

const styles = StyleSheet.create({ card: { gap: SPACING.xxs, paddingTop: SPACING.xs } });
