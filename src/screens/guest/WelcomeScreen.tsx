import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, Screen } from '../../components/ui';
import { Wordmark } from '../../components/Wordmark';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      hero={<Wordmark />}
      footer={
        <Row wrap gap="sm">
          <Button
            grow
            variant="secondary"
            label={t('auth.signUp')}
            onPress={() => navigation.navigate('SignUp')}
          />
          <Button
            grow
            variant="secondary"
            label={t('auth.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </Row>
      }
    />
  );
}
