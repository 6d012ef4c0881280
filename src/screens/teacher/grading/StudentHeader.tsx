import type { ReactElement } from 'react';

import { listStudentsByStatus, WORK_STATUSES } from '../../../../domain/grading/roster';
import type { StudentWork } from '../../../../domain/grading/studentWork';
import { PagerBar } from '../../../components/grading/PagerBar';
import { Column, Text } from '../../../components/ui';
import { formatDate, joinDetails } from '../../../i18n/format';
import { useLocale } from '../../../i18n/locale';
import { useTranslation } from '../../../i18n/useTranslation';
import type { GradingViewProps } from './gradingViewProps';
import { RetryControl } from './RetryControl';

interface StudentHeaderProps extends Pick<GradingViewProps, 'taughtQuiz' | 'onOpenStudent'> {
  work: StudentWork;
}

/** The student's name and hand-in time between the previous and next buttons. */
export function StudentHeader({
  taughtQuiz,
  work,
  onOpenStudent,
}: StudentHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { quiz, roster, isArchived } = taughtQuiz;
  const { submittedAt, receivedAt, arrivedLate, attempt } = work.submission;
  const students = listStudentsByStatus(quiz.id, roster, WORK_STATUSES);
  return (
    <Column gap="xxs">
      <PagerBar
        items={students}
        index={students.findIndex(({ userId }) => userId === work.userId)}
        previousLabel={t('grading.byStudent.previous')}
        nextLabel={t('grading.byStudent.next')}
        onSelect={({ userId }) => onOpenStudent(userId)}
      >
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {work.name}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {joinDetails(
            t('grading.byStudent.handedIn', {
              date: formatDate(submittedAt, 'dateTime', language),
            }),
            arrivedLate &&
              t('grading.arrivedLate', { date: formatDate(receivedAt, 'dateTime', language) }),
            attempt > 1 && t('grading.byStudent.attempt', { attempt }),
          )}
        </Text>
      </PagerBar>
      {!isArchived && <RetryControl quiz={quiz} work={work} />}
    </Column>
  );
}
