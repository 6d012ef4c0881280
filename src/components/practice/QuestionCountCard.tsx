import type { ReactElement } from 'react';

import { SELF_QUIZ_COUNTS } from '../../../domain/practice/practiceQuiz';
import { formatNumber } from '../../i18n/format';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { Card, SegmentedControl, Stepper } from '../ui';

const PRESET_COUNTS = [5, 10, 15, 20];

interface QuestionCountCardProps {
  value: number;
  onChange: (value: number) => void;
}

export function QuestionCountCard(props: QuestionCountCardProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const label = t('practice.setup.questionCount');
  return (
    <Card>
      <Stepper {...props} label={label} min={SELF_QUIZ_COUNTS.min} max={SELF_QUIZ_COUNTS.max} />
      <SegmentedControl
        {...props}
        label={label}
        options={PRESET_COUNTS.map((value) => ({ value, label: formatNumber(value, language) }))}
      />
    </Card>
  );
}
