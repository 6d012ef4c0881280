import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { AyahQuote } from '../../../domain/questions/question';
import { formatAyahRef, parseTypedAyahRef } from '../../../domain/quran/ayahRef';
import { getSurah } from '../../../domain/quran/surahs';
import { toAsciiDigits } from '../../../domain/text/digits';
import { formatNumber } from '../../i18n/format';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { SPACING } from '../../theme';
import { toggleItem } from '../../utils/toggleItem';
import { QuotedAyah } from '../quran/QuotedAyah';
import { Button, Card, IconButton, Sheet, Text, TextField } from '../ui';
import { FormScrollView } from '../ui/FormScrollView';
import { HighlightedRules } from './HighlightedRules';
import { SurahSelectField } from './SurahSelectField';

interface AyahPickerProps {
  initialQuote: AyahQuote | null;
  onPick: (quote: AyahQuote) => void;
  onClose: () => void;
}

/** Chooses an ayah by reference, and its highlighted words by tapping. */
export function AyahPicker({ initialQuote, onPick, onClose }: AyahPickerProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const initialLocation = initialQuote && parseTypedAyahRef(initialQuote.ref);
  const [surah, setSurah] = useState(initialLocation?.surah ?? null);
  const [typedText, setTypedText] = useState(
    initialLocation ? formatNumber(initialLocation.ayah, language) : '',
  );
  const [highlight, setHighlight] = useState(initialQuote);

  const locationInSurah = surah === null ? undefined : parseTypedAyahRef(`${surah}:${typedText}`);
  const location = parseTypedAyahRef(typedText) ?? locationInSurah;
  const ref = location && formatAyahRef(location);
  // Word indexes apply only to the ayah that they were tapped in.
  const quote = ref ? { ref, words: highlight?.ref === ref ? highlight.words : [] } : null;
  const ayahCount = surah === null ? 0 : getSurah(surah).ayahCount;

  function changeTypedText(text: string): void {
    setTypedText(text);
    setSurah(parseTypedAyahRef(text)?.surah ?? surah);
  }

  function selectSurah(surahNumber: number): void {
    setSurah(surahNumber);
    setTypedText(formatNumber(1, language));
  }

  function stepAyah(offset: number): void {
    if (location) setTypedText(formatNumber(location.ayah + offset, language));
  }

  function toggleWord(wordIndex: number): void {
    if (!quote) return;
    const words = toggleItem(quote.words, wordIndex).sort((first, second) => first - second);
    setHighlight({ ...quote, words });
  }

  function getErrorMessage(): string | undefined {
    const text = toAsciiDigits(typedText).trim();
    if (location || text === '') return undefined;
    if (surah !== null && /^\d+$/.test(text)) return t('authoring.ayah.outOfRange', { ayahCount });
    const isReferencePrefix = /^\d{1,3}\D?$/.test(text);
    return isReferencePrefix ? undefined : t('authoring.ayah.notFound');
  }

  return (
    // At full height, the words do not move as the list of rules grows.
    <Sheet
      isFullHeight
      title={t('authoring.ayah.quote')}
      onClose={onClose}
      footer={quote && <Button label={t('authoring.ayah.use')} onPress={() => onPick(quote)} />}
    >
      <FormScrollView contentContainerStyle={styles.content}>
        <SurahSelectField
          label={t('authoring.ayah.surah')}
          placeholder={t('quiz.chooseSurah')}
          value={surah}
          onChange={selectSurah}
        />
        <TextField
          label={t('authoring.ayah.number')}
          hint={t('authoring.ayah.numberHint')}
          error={getErrorMessage()}
          value={typedText}
          onChangeText={changeTypedText}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          selectTextOnFocus
          enterKeyHint="done"
          trailing={
            location && (
              <>
                <IconButton
                  variant="plain"
                  icon={ChevronLeft}
                  label={t('authoring.ayah.previous')}
                  disabled={location.ayah === 1}
                  onPress={() => stepAyah(-1)}
                />
                <IconButton
                  variant="plain"
                  icon={ChevronRight}
                  label={t('authoring.ayah.next')}
                  disabled={location.ayah === ayahCount}
                  onPress={() => stepAyah(1)}
                />
              </>
            )
          }
        />
        {quote && (
          <Card>
            <Text variant="label" color="textBody" align="center">
              {t('authoring.ayah.tapWords')}
            </Text>
            <QuotedAyah quote={quote} wordRole="checkbox" onWordPress={toggleWord} />
          </Card>
        )}
        {quote && quote.words.length > 0 && <HighlightedRules quote={quote} />}
      </FormScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
