import type { ReactElement, ReactNode } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { Button, Column, ErrorNotice, Screen, Text, type ButtonProps } from '../ui';

interface AuthScreenProps {
  heading: string;
  message: string;
  error: unknown;
  action: ButtonProps;
  children: ReactNode;
}

/** The layout of the Sign up, Sign in and Forgot password forms. */
export function AuthScreen({
  heading,
  message,
  error,
  action,
  children,
}: AuthScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('common.appName')}
      gap="md"
      hero={
        <Column gap="xxs">
          <Text role="heading" variant="display" color="onHero">
            {heading}
          </Text>
          <Text color="onHeroMuted">{message}</Text>
        </Column>
      }
      footer={
        <>
          <ErrorNotice error={error} />
          <Button {...action} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
