import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { emailSchema } from '../../../domain/account/accountFields';
import { AuthScreen } from '../../components/auth/AuthScreen';
import { EmailField } from '../../components/auth/EmailField';
import { Notice } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { usePreloadBackend } from '../../hooks/usePreloadBackend';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/useTranslation';
import type { RouteProps } from '../../navigation/routes';

const resetSchema = z.object({ email: emailSchema });

export function ForgotPasswordScreen({
  navigation,
  route,
}: RouteProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const resetPassword = useAction(useSession().resetPassword);
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(resetSchema),
    defaultValues: { email: route.params?.email ?? '' },
  });
  const submitForm = handleSubmit(async ({ email }) => {
    const result = await resetPassword.run(email);
    setRecipientEmail(result.ok ? email : null);
  });
  usePreloadBackend();

  return (
    <AuthScreen
      heading={t('auth.resetTitle')}
      message={t('auth.resetMessage')}
      error={resetPassword.error}
      action={{
        label: t('auth.sendResetLink'),
        isBusy: resetPassword.isPending,
        onPress: submitForm,
      }}
    >
      <EmailField control={control} name="email" enterKeyHint="send" onSubmitEditing={submitForm} />
      {recipientEmail !== null && (
        <Notice
          tone="success"
          message={t('auth.resetSent', { email: recipientEmail })}
          action={{ label: t('auth.backToSignIn'), onPress: () => navigation.popTo('SignIn') }}
        />
      )}
    </AuthScreen>
  );
}
