import { useState, type ReactElement } from 'react';

import { formatAyahCaption } from '../../../domain/quran/ayahRef';
import { getJuzStartRef, JUZ_COUNT, type Passage } from '../../../domain/quran/passage';
import { getSurah, getSurahName } from '../../../domain/quran/surahs';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { SurahPicker } from '../quran/SurahPicker';
import { Card, ListRow, RowGroup, SegmentedControl, SelectField, Sheet } from '../ui';

const PASSAGE_KINDS = ['surah', 'juz'] as const;
const JUZ_NUMBERS = Array.from({ length: JUZ_COUNT }, (_, index) => index + 1);

/** Most learners begin with al-Fatihah and the last juz. */
const DEFAULT_NUMBERS: Record<Passage['kind'], number> = { surah: 1, juz: JUZ_COUNT };

interface JuzPickerProps {
  onPick: (juzNumber: number) => void;
  onClose: () => void;
}

function JuzPicker({ onPick, onClose }: JuzPickerProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  return (
    <Sheet title={t('practice.passage.chooseJuz')} onClose={onClose}>
      <RowGroup>
        {JUZ_NUMBERS.map((number) => (
          <ListRow
            key={number}
            title={t('practice.passage.juzName', { number })}
            subtitle={formatAyahCaption(getJuzStartRef(number), language)}
            hasChevron={false}
            onPress={() => onPick(number)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

interface PassageFieldProps {
  passage: Passage;
  onChange: (passage: Passage) => void;
}

export function PassageField({
  passage: { kind, number },
  onChange,
}: PassageFieldProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isSurah = kind === 'surah';
  const Picker = isSurah ? SurahPicker : JuzPicker;

  function changeKind(nextKind: Passage['kind']): void {
    if (nextKind !== kind) onChange({ kind: nextKind, number: DEFAULT_NUMBERS[nextKind] });
  }

  function changeNumber(nextNumber: number): void {
    setIsPickerOpen(false);
    onChange({ kind, number: nextNumber });
  }

  return (
    <Card>
      <SegmentedControl
        label={t('practice.passage.kind')}
        options={PASSAGE_KINDS.map((value) => ({ value, label: t(`practice.passage.${value}`) }))}
        value={kind}
        onChange={changeKind}
      />
      <SelectField
        label={t(isSurah ? 'quiz.chooseSurah' : 'practice.passage.chooseJuz')}
        placeholder=""
        valueLabel={
          isSurah ? getSurahName(number, language) : t('practice.passage.juzName', { number })
        }
        hint={
          isSurah
            ? t('quiz.ayahCount', { count: getSurah(number).ayahCount })
            : t('practice.passage.juzStart', {
                ayah: formatAyahCaption(getJuzStartRef(number), language),
              })
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && <Picker onPick={changeNumber} onClose={() => setIsPickerOpen(false)} />}
    </Card>
  );
}
