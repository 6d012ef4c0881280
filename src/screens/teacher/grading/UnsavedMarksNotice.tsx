import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';

import { Button, Column, ConfirmDialog, Notice } from '../../../components/ui';
import { useQueuedMarks } from '../../../hooks/grading/useQueuedMarks';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOutboxActions } from '../../../hooks/useOutbox';
import { useErrorMessage } from '../../../i18n/useErrorMessage';
import { useTranslation } from '../../../i18n/useTranslation';

/** Says why the quiz's marks have not reached the server. Renders nothing while saving works. */
export function UnsavedMarksNotice({ quizId }: { quizId: string }): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const entry = useQueuedMarks(quizId);
  const { retry, discard } = useOutboxActions();
  const [entryIdToDiscard, setEntryIdToDiscard] = useState<string | null>(null);

  if (!entry) return null;
  if (!isOnline) {
    return <Notice tone="warning" icon={CloudOff} message={t('grading.saving.offline')} />;
  }
  if (!entry.error) return null;
  return (
    <Column>
      <Notice
        tone="danger"
        message={t('grading.saving.failed', { reason: getErrorMessage(entry.error) })}
        action={{ label: t('common.retry'), onPress: () => retry(entry.id) }}
      />
      {entry.status === 'refused' && (
        <Button
          variant="link"
          label={t('grading.saving.discard')}
          onPress={() => setEntryIdToDiscard(entry.id)}
        />
      )}
      {entryIdToDiscard === entry.id && (
        <ConfirmDialog
          title={t('grading.saving.discard')}
          message={t('grading.saving.discardMessage')}
          actions={[
            {
              variant: 'destructive',
              label: t('grading.discard'),
              onPress: () => discard(entry.id),
            },
          ]}
          onCancel={() => setEntryIdToDiscard(null)}
        />
      )}
    </Column>
  );
}
