import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';

import { EmptyMessage, Screen } from '../../components/ui';
import { useTranslation } from '../../i18n/useTranslation';
import { goHome } from '../../navigation/goBackOrHome';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyMessage
        icon={Compass}
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.action'), onPress: () => goHome(navigation) }}
      />
    </Screen>
  );
}
