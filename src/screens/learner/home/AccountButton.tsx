import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Touchable } from '../../../components/ui';
import { useAccount } from '../../../hooks/useSession';
import { MIN_TOUCH_SIZE } from '../../../theme';

/** The avatar in Home's hero. */
export function AccountButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useAccount();
  return (
    <Touchable
      role="button"
      aria-label={t('common.tabs.Profile')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Profile' })}
    >
      <Avatar isOnHero name={name} size={MIN_TOUCH_SIZE} />
    </Touchable>
  );
}
