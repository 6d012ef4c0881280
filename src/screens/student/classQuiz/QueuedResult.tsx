import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';

import { Button, ConfirmDialog, ErrorNotice, Notice } from '../../../components/ui';
import type { ActionResult } from '../../../hooks/actionResult';
import type { QueuedSubmission } from '../../../hooks/classroom/useQueuedSubmissions';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOutboxActions } from '../../../hooks/useOutbox';
import { useErrorMessage } from '../../../i18n/useErrorMessage';
import { useTranslation } from '../../../i18n/useTranslation';
import type { ErrorCode } from '../../../services/errors';
import { ResultFooter } from '../../../components/quiz/ResultFooter';
import { SubmissionReceipt } from './SubmissionReceipt';

/** A submission that is waiting in the outbox or was refused, with the reason and Retry. */
export function QueuedResult({ submission }: { submission: QueuedSubmission }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { retry, discard } = useOutboxActions();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [actionError, setActionError] = useState<ErrorCode | null>(null);
  const { status, entryId } = submission;
  const isRefused = status === 'refused';
  // Offline, the receipt already says that sending is automatic, and an error would ask for a retry.
  const reason = isRefused || isOnline ? submission.error : null;

  function reportResult(result: ActionResult): void {
    setActionError(result.ok ? null : result.error);
    setIsConfirmingDiscard(false);
  }

  return (
    <SubmissionReceipt
      status={status}
      submission={submission}
      footer={
        <ResultFooter
          action={{
            icon: RefreshCw,
            label: t('classroom.result.resend'),
            variant: isRefused ? undefined : 'secondary',
            onPress: () => retry(entryId).then(reportResult),
          }}
        />
      }
      discardButton={
        isRefused && (
          <Button
            variant="danger"
            size="compact"
            label={t('classroom.result.discard')}
            onPress={() => setIsConfirmingDiscard(true)}
          />
        )
      }
    >
      {reason && (
        <Notice tone={isRefused ? 'danger' : 'warning'} message={getErrorMessage(reason)} />
      )}
      <ErrorNotice error={actionError} />
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={t('classroom.result.discardTitle')}
          message={t('classroom.result.discardMessage')}
          actions={[
            {
              variant: 'destructive',
              label: t('common.delete'),
              onPress: () => discard(entryId).then(reportResult),
            },
          ]}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </SubmissionReceipt>
  );
}
