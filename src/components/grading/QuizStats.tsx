import type { ReactElement } from 'react';

import type { QuizProgress } from '../../../domain/classroom/quizProgress';
import { formatNumber, formatPercent } from '../../i18n/format';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { HeroStats } from '../ui/HeroStats';

export function QuizStats({ progress }: { progress: QuizProgress<unknown> }): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { handedInCount, waitingCount, average, missingStudents } = progress;
  const total = handedInCount + missingStudents.length;
  return (
    <HeroStats
      stats={[
        {
          label: t('classroom.stats.handedIn'),
          value: t('grading.submissions.handedInShare', { handedInCount, total }),
        },
        {
          label: t('grading.submissions.waiting'),
          value: formatNumber(waitingCount, language),
          color: waitingCount > 0 ? 'goldText' : 'onHero',
        },
        { label: t('classroom.stats.average'), value: formatPercent(average, language) },
      ]}
    />
  );
}
