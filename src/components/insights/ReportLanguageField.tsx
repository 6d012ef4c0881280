import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES, type Language } from '../../../domain/language';
import { LANGUAGE_NAMES } from '../../i18n/locale';
import { SegmentedField } from '../authoring/ChoiceFields';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

interface ReportLanguageFieldProps {
  value: Language;
  onChange: (language: Language) => void;
}

export function ReportLanguageField(props: ReportLanguageFieldProps): ReactElement {
  const { t } = useTranslation();
  return <SegmentedField {...props} label={t('insights.report.language')} options={OPTIONS} />;
}
