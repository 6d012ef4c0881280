import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MembershipDocument } from '../../../domain/classroom/documents';
import { getActiveRetryDeadline } from '../../../domain/classroom/quizState';
import { formatDate, formatPercent, joinDetails } from '../../i18n/format';
import { useLocale } from '../../i18n/locale';
import type { LateSubmission } from '../../services/backend';
import { StudentCard } from './StudentCard';
import { WorkStatusBadge } from './WorkStatusBadge';

interface RosterCardProps {
  quizId: string;
  student: MembershipDocument;
  lateSubmission: LateSubmission | undefined;
  now: number;
  onPress: () => void;
}

export function RosterCard({
  quizId,
  student,
  lateSubmission,
  now,
  onPress,
}: RosterCardProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const status = student.workStatuses[quizId];
  if (!status) return <StudentCard name={student.name} />;

  const score = student.scores[quizId];
  const scoreKey = status === 'graded' ? 'grading.score' : 'grading.earlierScore';
  const retryDeadline = getActiveRetryDeadline(quizId, student, now);

  function describeArrival({ held, receivedAt }: LateSubmission): string {
    if (held) return t(`grading.heldReasons.${held}`);
    return t('grading.arrivedLate', { date: formatDate(receivedAt, 'dateTime', language) });
  }

  return (
    <StudentCard
      name={student.name}
      subtitle={joinDetails(
        score !== undefined && t(scoreKey, { score: formatPercent(score, language) }),
        lateSubmission && describeArrival(lateSubmission),
        retryDeadline !== null &&
          t('grading.retry.granted', { date: formatDate(retryDeadline, 'dateTime', language) }),
      )}
      trailing={<WorkStatusBadge status={status} />}
      onPress={onPress}
    />
  );
}
