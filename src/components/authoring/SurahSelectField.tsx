import { useState, type ReactElement } from 'react';

import { getSurahName } from '../../../domain/quran/surahs';
import { useLocale } from '../../i18n/locale';
import { SurahPicker } from '../quran/SurahPicker';
import { SelectField } from '../ui';

interface SurahSelectFieldProps {
  label: string;
  placeholder: string;
  value: number | null;
  onChange: (surahNumber: number) => void;
}

export function SurahSelectField({
  value,
  onChange,
  ...fieldProps
}: SurahSelectFieldProps): ReactElement {
  const { language } = useLocale();
  const [isOpen, setIsOpen] = useState(false);

  function selectSurah(surahNumber: number): void {
    setIsOpen(false);
    onChange(surahNumber);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        valueLabel={value === null ? null : getSurahName(value, language)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SurahPicker onPick={selectSurah} onClose={() => setIsOpen(false)} />}
    </>
  );
}
