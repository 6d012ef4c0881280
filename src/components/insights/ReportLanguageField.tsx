import type { ReactElement } from 'react';

import { type Language } from '../../../domain/language';
import { LANGUAGE_OPTIONS } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { SegmentedField } from '../authoring/ChoiceFields';

interface ReportLanguageFieldProps {
  value: Language;
  onChange: (language: Language) => void;
}

export function ReportLanguageField(props: ReportLanguageFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedField {...props} label={t('insights.report.language')} options={LANGUAGE_OPTIONS} />
  );
}
