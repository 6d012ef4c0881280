import { StackActions, useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, ConfirmDialog, Notice, Sheet } from '../../../components/ui';
import { useDeleteDraft } from '../../../hooks/authoring/useDeleteDraft';
import { CopyQuizSheet } from './CopyQuizSheet';
import type { DraftProps } from './DraftLoader';

/** Copies or deletes a draft. Both act on the server's copy, so they wait for unsaved changes. */
export function DraftOptionsSheet({
  draft,
  onClose,
}: DraftProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteDraft = useDeleteDraft();
  const [step, setStep] = useState<'menu' | 'copy' | 'delete'>('menu');
  const { id: quizId, classId } = draft.quiz;
  const isSaved = draft.saveStatus === 'saved';

  async function confirmDeletion(): Promise<void> {
    const result = await deleteDraft.run({ action: 'deleteDraft', quizId });
    if (result.ok && navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo('ClassDetail', { classId }));
    }
  }

  if (step === 'copy') return <CopyQuizSheet quizId={quizId} classId={classId} onClose={onClose} />;
  if (step === 'delete') {
    return (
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
        onCancel={onClose}
      />
    );
  }
  return (
    <Sheet title={t('authoring.builder.options')} onClose={onClose}>
      <Column gap="xs">
        {!isSaved && <Notice message={t('authoring.builder.saveFirst')} />}
        <Button
          variant="secondary"
          icon={Copy}
          label={t('authoring.copy.title')}
          disabled={!isSaved}
          onPress={() => setStep('copy')}
        />
        <Button
          variant="danger"
          icon={Trash2}
          label={t('authoring.builder.deleteDraft')}
          disabled={!isSaved}
          onPress={() => setStep('delete')}
        />
      </Column>
    </Sheet>
  );
}
