import { useState, type ReactElement } from 'react';

import { Button, Column, ConfirmDialog, ErrorNotice, Notice } from '../../../components/ui';
import type { DraftWriter } from '../../../hooks/authoring/useDraftChanges';
import { useTranslation } from '../../../i18n/useTranslation';

/** Renders nothing unless the device failed to store a change or the server refused one. */
export function SaveFailureNotice({ writer }: { writer: DraftWriter }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function discardChanges(): void {
    setIsConfirming(false);
    writer.discardRefusedChanges();
  }

  if (writer.saveStatus !== 'refused') return <ErrorNotice error={writer.storageError} />;
  return (
    <Column>
      <Notice
        tone="danger"
        message={t('authoring.saving.refusedMessage')}
        action={{ label: t('common.retry'), onPress: writer.retrySave }}
      />
      <Button
        variant="link"
        label={t('authoring.saving.discard')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('authoring.saving.discardTitle')}
          message={t('authoring.saving.discardMessage')}
          actions={[
            {
              variant: 'destructive',
              label: t('authoring.editor.discard'),
              onPress: discardChanges,
            },
          ]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Column>
  );
}
