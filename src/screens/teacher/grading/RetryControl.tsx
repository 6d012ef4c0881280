import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';

import { suggestDeadline } from '../../../../domain/grading/deadlines';
import type { StudentWork } from '../../../../domain/grading/studentWork';
import { DeadlineSheet } from '../../../components/grading/DeadlineSheet';
import { Button, Notice } from '../../../components/ui';
import type { TaughtQuiz } from '../../../hooks/grading/useTaughtQuiz';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFunctionMutation } from '../../../hooks/useFunctionMutation';
import { formatDate } from '../../../i18n/format';
import { useLocale } from '../../../i18n/locale';
import { useTranslation } from '../../../i18n/useTranslation';

interface RetryControlProps {
  quiz: TaughtQuiz['quiz'];
  work: StudentWork;
}

/** Grants the student another attempt, or shows the deadline of the one that is granted. */
export function RetryControl({ quiz, work }: RetryControlProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { retryDueAt, releasedAt } = work.submission;
  const now = useCurrentTime([retryDueAt]);
  const grantRetry = useFunctionMutation('grantRetry');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    grantRetry.reset();
    setIsSheetOpen(true);
  }

  async function saveDeadline(dueAt: number): Promise<void> {
    const result = await grantRetry.run({ quizId: quiz.id, userId: work.userId, dueAt });
    if (result.ok) setIsSheetOpen(false);
  }

  return (
    <>
      {retryDueAt !== null && now <= retryDueAt ? (
        <Notice
          icon={RotateCcw}
          message={t('grading.retry.granted', {
            date: formatDate(retryDueAt, 'dateTime', language),
          })}
          action={{ label: t('common.edit'), onPress: openSheet }}
        />
      ) : (
        <Button
          variant="link"
          icon={RotateCcw}
          label={t('grading.retry.label')}
          onPress={openSheet}
        />
      )}
      {isSheetOpen && (
        <DeadlineSheet
          title={t('grading.retry.title', { name: work.name })}
          message={t('grading.retry.message')}
          warning={releasedAt === null ? undefined : t('grading.retry.keysWarning')}
          initialDeadline={suggestDeadline(retryDueAt ?? quiz.dueAt, now)}
          saveLabel={t('grading.retry.confirm')}
          isSaving={grantRetry.isPending}
          error={grantRetry.error}
          onSave={saveDeadline}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
