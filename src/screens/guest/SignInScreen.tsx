import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { emailSchema, passwordSchema } from '../../../domain/account/accountFields';
import { AuthScreen } from '../../components/auth/AuthScreen';
import { EmailField } from '../../components/auth/EmailField';
import { PasswordField } from '../../components/auth/PasswordField';
import { Button, Column } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { usePreloadBackend } from '../../hooks/usePreloadBackend';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/useTranslation';
import { hasRouteAfterSignIn } from '../../navigation/linking';
import type { RouteProps } from '../../navigation/routes';
import { toEmailParams } from './emailParams';

const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export function SignInScreen({ navigation, route }: RouteProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const signIn = useAction(useSession().signIn);
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: standardSchemaResolver(signInSchema),
    defaultValues: { email: route.params?.email ?? '', password: '' },
  });
  const submitForm = handleSubmit((credentials) => signIn.run(credentials));
  usePreloadBackend();

  return (
    <AuthScreen
      heading={t('auth.signInTitle')}
      message={t(hasRouteAfterSignIn() ? 'auth.signInForLink' : 'auth.signInMessage')}
      error={signIn.error}
      action={{ label: t('auth.signIn'), isBusy: signIn.isPending, onPress: submitForm }}
    >
      <EmailField control={control} name="email" onNext={() => setFocus('password')} />
      <PasswordField
        control={control}
        name="password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <Column align="center">
        <Button
          variant="link"
          label={t('auth.forgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword', toEmailParams(getValues('email')))}
        />
        <Button
          variant="link"
          label={t('auth.needAccount')}
          onPress={() => navigation.popTo('SignUp')}
        />
      </Column>
    </AuthScreen>
  );
}
