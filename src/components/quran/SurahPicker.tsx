import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';

import { searchSurahs } from '../../../domain/quran/searchSurahs';
import { getSurahName } from '../../../domain/quran/surahs';
import { formatNumber } from '../../i18n/format';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { Badge, Divider, EmptyMessage, ListRow, Sheet, Text, TextField } from '../ui';

interface SurahPickerProps {
  onPick: (surahNumber: number) => void;
  onClose: () => void;
}

/** A sheet of the 114 surahs, searchable by number or by name in either script. */
export function SurahPicker({ onPick, onClose }: SurahPickerProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const [searchText, setSearchText] = useState('');
  return (
    <Sheet isFullHeight title={t('quiz.chooseSurah')} onClose={onClose}>
      <TextField
        label={t('quiz.surahSearch')}
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
        enterKeyHint="search"
      />
      <FlashList
        data={searchSurahs(searchText)}
        keyExtractor={(surah) => String(surah.number)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyMessage icon={SearchX} title={t('quiz.noSurahFound')} />}
        renderItem={({ item: surah }) => (
          <ListRow
            title={getSurahName(surah.number, language)}
            subtitle={t('quiz.ayahCount', { count: surah.ayahCount })}
            leading={<Badge tone="success" label={formatNumber(surah.number, language)} />}
            trailing={language === 'en' && <Text color="textBody">{surah.nameAr}</Text>}
            hasChevron={false}
            onPress={() => onPick(surah.number)}
          />
        )}
      />
    </Sheet>
  );
}
