import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import type { GuardianshipDocument } from '../../../../domain/account/documents';
import { CurrentPasswordField } from '../../../components/auth/CurrentPasswordField';
import { ConfirmDialog } from '../../../components/ui';
import { useRecentLoginAction } from '../../../hooks/account/useRecentLoginAction';
import { useSession } from '../../../hooks/useSession';
import { useTranslation } from '../../../i18n/useTranslation';

interface DeleteChildDialogProps {
  child: GuardianshipDocument;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteChildDialog({
  child: { childId, name },
  onDeleted,
  onClose,
}: DeleteChildDialogProps): ReactElement {
  const { t } = useTranslation();
  const { deleteChild } = useSession();
  const deletion = useRecentLoginAction(() => deleteChild(childId));
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(z.object({ currentPassword: deletion.currentPasswordSchema })),
    defaultValues: { currentPassword: '' },
  });
  const submitForm = handleSubmit(async (values) => {
    const result = await deletion.run(values);
    if (result.ok) onDeleted();
  });

  return (
    <ConfirmDialog
      title={t('account.child.deleteTitle', { name })}
      message={t('account.child.deleteMessage')}
      actions={[
        {
          label: t('common.delete'),
          variant: 'destructive',
          isBusy: deletion.isPending,
          onPress: submitForm,
        },
      ]}
      error={deletion.error}
      onCancel={onClose}
    >
      {deletion.isPasswordRequired && (
        <CurrentPasswordField control={control} onSubmit={submitForm} />
      )}
    </ConfirmDialog>
  );
}
