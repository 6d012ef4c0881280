import type { ReactElement } from 'react';

import type { MembershipDocument } from '../../../../domain/classroom/documents';
import { getPersonalDeadline } from '../../../../domain/classroom/quizState';
import { suggestExtension } from '../../../../domain/grading/deadlines';
import { DeadlineSheet } from '../../../components/grading/DeadlineSheet';
import type { TaughtQuiz } from '../../../hooks/grading/useTaughtQuiz';
import { useFunctionMutation } from '../../../hooks/useFunctionMutation';
import { useTranslation } from '../../../i18n/useTranslation';

interface ExtensionSheetProps {
  quiz: TaughtQuiz['quiz'];
  student: MembershipDocument;
  now: number;
  onClose: () => void;
}

/** Sets a later deadline for one student who has not handed in. */
export function ExtensionSheet({ quiz, student, now, onClose }: ExtensionSheetProps): ReactElement {
  const { t } = useTranslation();
  const grantRetry = useFunctionMutation('grantRetry');

  async function saveDeadline(dueAt: number): Promise<void> {
    const result = await grantRetry.run({ quizId: quiz.id, userId: student.userId, dueAt });
    if (result.ok) onClose();
  }

  return (
    <DeadlineSheet
      title={t('grading.extension.title', { name: student.name })}
      message={t('grading.extension.message')}
      warning={quiz.firstReleasedAt === null ? undefined : t('grading.schedule.keysWarning')}
      initialDeadline={getPersonalDeadline(quiz, student, now) ?? suggestExtension(quiz, now)}
      saveLabel={t('grading.extension.confirm')}
      isSaving={grantRetry.isPending}
      error={grantRetry.error}
      onSave={saveDeadline}
      onClose={onClose}
    />
  );
}
