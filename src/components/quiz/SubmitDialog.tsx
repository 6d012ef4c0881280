import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { ConfirmDialog, Notice } from '../ui';
import { useQuizPosition } from './QuizPosition';

export interface SubmissionProps {
  /** Whose work this is. Omitted for a guest. */
  learnerName?: string;
  /** Called after the confirmation step. */
  onSubmit: () => void;
  isSubmitting?: boolean;
  submitError?: unknown;
}

interface SubmitDialogProps extends SubmissionProps {
  unansweredIndexes: readonly number[];
  onCancel: () => void;
}

export function SubmitDialog({
  learnerName,
  onSubmit,
  isSubmitting,
  submitError,
  unansweredIndexes,
  onCancel,
}: SubmitDialogProps): ReactElement {
  const { t } = useTranslation();
  const { showQuestion } = useQuizPosition();
  const [firstUnansweredIndex] = unansweredIndexes;
  return (
    <ConfirmDialog
      title={
        learnerName ? t('quiz.confirmTitleFor', { name: learnerName }) : t('quiz.confirmTitle')
      }
      message={t('quiz.confirmMessage')}
      error={submitError}
      actions={[{ label: t('quiz.confirmSubmit'), onPress: onSubmit, isBusy: isSubmitting }]}
      cancelLabel={t('quiz.keepChecking')}
      onCancel={onCancel}
    >
      {firstUnansweredIndex !== undefined && (
        <Notice
          tone="warning"
          message={t('quiz.unansweredCount', { count: unansweredIndexes.length })}
          action={{
            label: t('quiz.showUnanswered'),
            onPress: () => showQuestion(firstUnansweredIndex),
          }}
        />
      )}
    </ConfirmDialog>
  );
}
