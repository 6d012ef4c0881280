import type { ReactElement } from 'react';

import type { KeyedQuestion } from '../../../domain/classroom/grading';
import { summarizeWork, type StudentWork } from '../../../domain/grading/studentWork';
import { joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { ScoreText } from '../classroom/ScoreText';
import { Badge } from '../ui';
import { StudentCard } from './StudentCard';
import { WorkStatusBadge } from './WorkStatusBadge';

interface GradeSummaryCardProps {
  questions: readonly KeyedQuestion[];
  work: StudentWork;
  onPress: () => void;
}

/** The grade that a release would give, or why the work cannot be released yet. */
export function GradeSummaryCard({
  questions,
  work,
  onPress,
}: GradeSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { held, state } = work.submission;
  const { score, correctCount, total, unmarkedCount } = summarizeWork(questions, work);
  const cardProps = { name: work.name, onPress };

  if (held) {
    return (
      <StudentCard
        {...cardProps}
        subtitle={t(`grading.heldReasons.${held}`)}
        trailing={<WorkStatusBadge status="held" />}
      />
    );
  }
  if (score === null) {
    return (
      <StudentCard
        {...cardProps}
        trailing={<Badge tone="warning" label={t('grading.toMarkCount', { unmarkedCount })} />}
      />
    );
  }
  return (
    <StudentCard
      {...cardProps}
      subtitle={joinDetails(
        t('grading.correctCount', { correctCount, total }),
        state === 'graded' && t('grading.changedSinceRelease'),
        work.comment !== '' && t('grading.review.hasComment'),
      )}
      trailing={<ScoreText score={score} />}
    />
  );
}
