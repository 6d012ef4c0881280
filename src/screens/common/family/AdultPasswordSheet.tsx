import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { passwordSchema } from '../../../../domain/account/accountFields';
import { FormSheet } from '../../../components/account/FormSheet';
import { PasswordField } from '../../../components/auth/PasswordField';
import { Button, ErrorNotice, Notice, Text } from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useAdultAccount, useSession } from '../../../hooks/useSession';
import { useTranslation } from '../../../i18n/useTranslation';

const passwordFormSchema = z.object({ password: passwordSchema });

function PasswordResetButton({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const resetPassword = useAction(useSession().resetPassword);
  const [isSent, setIsSent] = useState(false);

  async function sendResetLink(): Promise<void> {
    const result = await resetPassword.run(email);
    if (result.ok) setIsSent(true);
  }

  if (isSent) return <Notice tone="success" message={t('auth.resetSent', { email })} />;
  return (
    <>
      <Button
        variant="link"
        label={t('auth.forgotPassword')}
        isBusy={resetPassword.isPending}
        onPress={sendResetLink}
      />
      <ErrorNotice error={resetPassword.error} />
    </>
  );
}

/** Switches from a child to the adult. The switch remounts the app, which closes this sheet. */
export function AdultPasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { name, email } = useAdultAccount();
  const isOnline = useIsOnline();
  const returnToAdult = useAction(useSession().returnToAdult);
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });
  const submitForm = handleSubmit(({ password }) => returnToAdult.run(password));

  return (
    <FormSheet
      title={t('account.switcher.passwordTitle', { name })}
      error={returnToAdult.error}
      onClose={onClose}
      action={{
        label: t('account.switcher.unlock'),
        disabled: !isOnline,
        isBusy: returnToAdult.isPending,
        onPress: submitForm,
      }}
    >
      <Text color="textBody">{t('account.switcher.passwordMessage', { name })}</Text>
      <PasswordField
        autoFocus
        control={control}
        name="password"
        // Autofill would offer the saved password to the child.
        autoComplete="off"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      {!isOnline && <Notice tone="warning" message={t('common.needsConnection')} />}
      {isOnline && email !== null && <PasswordResetButton email={email} />}
    </FormSheet>
  );
}
