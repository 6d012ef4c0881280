import type { ReactElement } from 'react';

import type { HeldReason } from '../../../../domain/classroom/documents';
import { ErrorNotice, Notice, StatusFooter } from '../../../components/ui';
import { useFunctionMutation } from '../../../hooks/useFunctionMutation';
import { useTranslation } from '../../../i18n/useTranslation';

interface HeldWorkFooterProps {
  quizId: string;
  userId: string;
  reason: HeldReason;
}

export function HeldWorkFooter({ quizId, userId, reason }: HeldWorkFooterProps): ReactElement {
  const { t } = useTranslation();
  const acceptHeldWork = useFunctionMutation('acceptHeldWork');
  return (
    <>
      <Notice tone="warning" message={t(`grading.heldReasons.${reason}`)} />
      <ErrorNotice error={acceptHeldWork.error} />
      <StatusFooter
        status={t('grading.statuses.held')}
        hint={t('grading.byStudent.heldHint')}
        action={{
          label: t('grading.byStudent.accept'),
          isBusy: acceptHeldWork.isPending,
          onPress: () => acceptHeldWork.run({ quizId, userId }),
        }}
      />
    </>
  );
}
