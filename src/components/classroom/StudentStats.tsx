import type { ReactElement } from 'react';

import type { MembershipDocument } from '../../../domain/classroom/documents';
import { calculateAverage } from '../../../domain/classroom/scores';
import { formatNumber, formatPercent } from '../../i18n/format';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { HeroStats } from '../ui/HeroStats';

/** One student's totals in a class, for use on the hero. */
export function StudentStats({ member }: { member: MembershipDocument }): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const scores = Object.values(member.scores);
  const handedInCount = Object.keys(member.workStatuses).length;
  return (
    <HeroStats
      stats={[
        {
          label: t('classroom.stats.average'),
          value: formatPercent(calculateAverage(scores), language),
        },
        { label: t('classroom.stats.handedIn'), value: formatNumber(handedInCount, language) },
        { label: t('classroom.stats.graded'), value: formatNumber(scores.length, language) },
      ]}
    />
  );
}
