import type { ReactElement } from 'react';

import type { WithId } from '../../../domain/api/collections';
import type { MembershipDocument, QuizDocument } from '../../../domain/classroom/documents';
import { getPersonalDeadline } from '../../../domain/classroom/quizState';
import { formatDate, formatPercent, joinDetails } from '../../i18n/format';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import type { LateSubmission } from '../../services/backend';
import { Text } from '../ui';
import { StudentCard } from './StudentCard';
import { WorkStatusBadge } from './WorkStatusBadge';

interface RosterCardProps {
  quiz: WithId<QuizDocument>;
  student: MembershipDocument;
  lateSubmission: LateSubmission | undefined;
  now: number;
  onOpenWork: () => void;
  /** `undefined` if the deadline cannot be extended. */
  onExtendDeadline: (() => void) | undefined;
}

export function RosterCard({
  quiz,
  student,
  lateSubmission,
  now,
  onOpenWork,
  onExtendDeadline,
}: RosterCardProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const status = student.workStatuses[quiz.id];
  const deadline = getPersonalDeadline(quiz, student, now);
  const date = deadline === null ? undefined : formatDate(deadline, 'dateTime', language);
  if (!status) {
    return (
      <StudentCard
        name={student.name}
        subtitle={date && t('grading.extension.granted', { date })}
        trailing={
          onExtendDeadline &&
          !date && (
            <Text variant="label" color="primary">
              {t('grading.extension.label')}
            </Text>
          )
        }
        onPress={onExtendDeadline}
      />
    );
  }

  const score = student.scores[quiz.id];
  const scoreKey = status === 'graded' ? 'grading.score' : 'grading.earlierScore';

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
        date && t('grading.retry.granted', { date }),
      )}
      trailing={<WorkStatusBadge status={status} />}
      onPress={onOpenWork}
    />
  );
}
