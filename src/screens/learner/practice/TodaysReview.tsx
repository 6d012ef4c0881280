import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import { listDuePractice } from '../../../../domain/practice/nextPractice';
import { IconTile, ListRow, RowGroup } from '../../../components/ui';
import { useReviews } from '../../../hooks/practice/useReviews';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../i18n/useTranslation';
import { StartPracticeCard } from './StartPracticeCard';

export function TodaysReview(): ReactNode {
  const { t } = useTranslation();
  const duePractice = listDuePractice(useReviews(), useToday());
  if (duePractice.length === 0) {
    return (
      <RowGroup>
        <ListRow
          leading={<IconTile icon={CalendarCheck} />}
          title={t('practice.review.nothingDue')}
          subtitle={t('practice.review.nothingDueHint')}
        />
      </RowGroup>
    );
  }
  return duePractice.map((practice) => (
    <StartPracticeCard
      key={practice.kind}
      icon={Repeat}
      title={t('practice.quizKinds.review')}
      practice={practice}
    />
  ));
}
