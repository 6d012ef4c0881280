import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { emailSchema, newPasswordSchema } from '../../../../domain/account/accountFields';
import type { GuardianshipDocument } from '../../../../domain/account/documents';
import { FormSheet } from '../../../components/account/FormSheet';
import { CurrentPasswordField } from '../../../components/auth/CurrentPasswordField';
import { EmailField } from '../../../components/auth/EmailField';
import { PasswordField } from '../../../components/auth/PasswordField';
import { Text } from '../../../components/ui';
import { useRecentLoginAction } from '../../../hooks/account/useRecentLoginAction';
import { useSession } from '../../../hooks/useSession';
import { useTranslation } from '../../../i18n/useTranslation';

interface HandOverValues {
  email: string;
  password: string;
  currentPassword: string;
}

interface HandOverSheetProps {
  child: GuardianshipDocument;
  onHandedOver: (email: string) => void;
  onClose: () => void;
}

export function HandOverSheet({
  child: { childId, name },
  onHandedOver,
  onClose,
}: HandOverSheetProps): ReactElement {
  const { t } = useTranslation();
  const { handOverChild } = useSession();
  const handover = useRecentLoginAction(({ email, password }: HandOverValues) =>
    handOverChild({ childId, email, password }),
  );
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: standardSchemaResolver(
      z.object({
        email: emailSchema,
        password: newPasswordSchema,
        currentPassword: handover.currentPasswordSchema,
      }),
    ),
    defaultValues: { email: '', password: '', currentPassword: '' },
  });
  const submitForm = handleSubmit(async (values) => {
    const result = await handover.run(values);
    if (result.ok) onHandedOver(values.email);
  });

  return (
    <FormSheet
      title={t('account.child.handOver')}
      error={handover.error}
      isDirty={formState.isDirty}
      onClose={onClose}
      action={{
        label: t('account.child.handOverAction'),
        isBusy: handover.isPending,
        onPress: submitForm,
      }}
    >
      <Text color="textBody">{t('account.child.handOverMessage', { name })}</Text>
      <EmailField
        control={control}
        name="email"
        label={t('account.child.email')}
        autoComplete="off"
        onNext={() => setFocus('password')}
      />
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t('account.child.password')}
        enterKeyHint="done"
      />
      {handover.isPasswordRequired && (
        <CurrentPasswordField control={control} onSubmit={submitForm} />
      )}
    </FormSheet>
  );
}
