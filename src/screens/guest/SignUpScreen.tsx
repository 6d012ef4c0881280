import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import {
  emailSchema,
  institutionNameSchema,
  nameSchema,
  newPasswordSchema,
} from '../../../domain/account/accountFields';
import { AuthScreen } from '../../components/auth/AuthScreen';
import { EmailField } from '../../components/auth/EmailField';
import { PasswordField } from '../../components/auth/PasswordField';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { Button } from '../../components/ui';
import { FormTextField } from '../../components/ui/FormTextField';
import { useAction } from '../../hooks/useAction';
import { usePreloadBackend } from '../../hooks/usePreloadBackend';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/useTranslation';
import type { RouteProps } from '../../navigation/routes';
import { toEmailParams } from './emailParams';

const signUpSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  institutionName: institutionNameSchema,
});

export function SignUpScreen({ navigation }: RouteProps<'SignUp'>): ReactElement {
  const { t } = useTranslation();
  const signUp = useAction(useSession().signUp);
  const { control, handleSubmit, setFocus, getValues, formState } = useForm({
    resolver: standardSchemaResolver(signUpSchema),
    defaultValues: { name: '', email: '', password: '', institutionName: '' },
  });
  const submitForm = handleSubmit((values) => signUp.run(values));
  usePreloadBackend();

  return (
    <AuthScreen
      heading={t('auth.signUpTitle')}
      message={t('auth.signUpMessage')}
      error={signUp.error}
      action={{ label: t('auth.signUp'), isBusy: signUp.isPending, onPress: submitForm }}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
        onNext={() => setFocus('email')}
      />
      <EmailField control={control} name="email" onNext={() => setFocus('password')} />
      <PasswordField
        isNew
        control={control}
        name="password"
        onNext={() => setFocus('institutionName')}
      />
      <FormTextField
        control={control}
        name="institutionName"
        label={t('auth.institution')}
        autoCapitalize="words"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <Button
        variant="link"
        label={t('auth.haveAccount')}
        onPress={() => navigation.navigate('SignIn', toEmailParams(getValues('email')))}
      />
      <UnsavedChangesGuard hasChanges={formState.isDirty} />
    </AuthScreen>
  );
}
