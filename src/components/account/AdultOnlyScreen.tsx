import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { EmptyMessage, Screen } from '../ui';

/** Replaces an adult's screen that a child opened through a link. */
export function AdultOnlyScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <EmptyMessage
        icon={Lock}
        tone="neutral"
        title={t('errors.child_account')}
        action={{
          label: t('home.switchAccount'),
          onPress: () => navigation.navigate('SwitchAccount'),
        }}
      />
    </Screen>
  );
}
