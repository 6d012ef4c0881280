import { StackActions, useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { Button, ConfirmDialog, Row, Section, Text } from '../../../components/ui';
import { useDeleteDraft } from '../../../hooks/authoring/useDeleteDraft';
import { useTranslation } from '../../../i18n/useTranslation';
import { CopyQuizSheet } from './CopyQuizSheet';
import type { DraftProps } from './DraftLoader';

/** Copies or deletes a draft. Both act on the server's copy, so they wait for unsaved changes. */
export function DraftOptionsSection({ draft }: DraftProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteDraft = useDeleteDraft(draft.quiz.id);
  const [openDialog, setOpenDialog] = useState<'copy' | 'delete' | null>(null);
  const { id: quizId, classId } = draft.quiz;
  const buttonState = { disabled: draft.hasSaveFailed, isBusy: draft.saveStatus === 'saving' };

  async function confirmDeletion(): Promise<void> {
    const result = await deleteDraft.run();
    if (result.ok && navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo('ClassDetail', { classId }));
    }
  }

  return (
    <Section title={t('authoring.builder.options')}>
      <Row wrap gap="sm">
        <Button
          {...buttonState}
          grow
          size="compact"
          variant="secondary"
          icon={Copy}
          label={t('authoring.copy.title')}
          onPress={() => setOpenDialog('copy')}
        />
        <Button
          {...buttonState}
          grow
          size="compact"
          variant="danger"
          icon={Trash2}
          label={t('authoring.builder.deleteDraft')}
          onPress={() => setOpenDialog('delete')}
        />
      </Row>
      {draft.hasSaveFailed && (
        <Text variant="caption" color="textMuted">
          {t('authoring.builder.saveFirst')}
        </Text>
      )}
      {openDialog === 'copy' && (
        <CopyQuizSheet quizId={quizId} classId={classId} onClose={() => setOpenDialog(null)} />
      )}
      {openDialog === 'delete' && (
        <ConfirmDialog
          title={t('authoring.builder.deleteTitle')}
          message={t('authoring.builder.deleteMessage')}
          error={deleteDraft.error}
          actions={[
            {
              variant: 'destructive',
              label: t('common.delete'),
              isBusy: deleteDraft.isPending,
              onPress: confirmDeletion,
            },
          ]}
          onCancel={() => setOpenDialog(null)}
        />
      )}
    </Section>
  );
}
