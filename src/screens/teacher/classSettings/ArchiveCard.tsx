import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState, type ReactElement } from 'react';

import type { WithId } from '../../../../domain/api/collections';
import type { ClassDocument } from '../../../../domain/classroom/documents';
import { Button, Card, ConfirmDialog, ErrorNotice, Text } from '../../../components/ui';
import { useClassMutation } from '../../../hooks/classroom/useClassMutation';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTranslation } from '../../../i18n/useTranslation';

/** Archives the class after a confirmation, or restores it. */
export function ArchiveCard({ classroom }: { classroom: WithId<ClassDocument> }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const updateClass = useClassMutation('updateClass');
  const [isConfirming, setIsConfirming] = useState(false);
  const action = classroom.archived ? 'restore' : 'archive';

  async function setArchived(archived: boolean): Promise<void> {
    const result = await updateClass.run({ classId: classroom.id, archived });
    if (result.ok) setIsConfirming(false);
  }

  return (
    <Card>
      <Text color="textBody">{t(`classroom.settings.${action}Hint`)}</Text>
      {!isConfirming && <ErrorNotice error={updateClass.error} />}
      <Button
        variant="secondary"
        size="compact"
        icon={classroom.archived ? ArchiveRestore : Archive}
        label={t(`classroom.settings.${action}`)}
        disabled={!isOnline}
        isBusy={updateClass.isPending}
        onPress={() => (classroom.archived ? setArchived(false) : setIsConfirming(true))}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('classroom.settings.archiveTitle', { className: classroom.name })}
          message={t('classroom.settings.archiveMessage')}
          error={updateClass.error}
          actions={[
            {
              label: t('classroom.settings.archive'),
              isBusy: updateClass.isPending,
              onPress: () => setArchived(true),
            },
          ]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
