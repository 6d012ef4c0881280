import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Screen, Text } from '../../components/ui';
import { useAccount } from '../../hooks/useSession';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { name } = useAccount();
  return (
    <Screen
      hero={
        <Column>
          <Text color="onHeroAccent">{t('common.salaam')}</Text>
          <Text role="heading" variant="display" color="onHero">
            {name}
          </Text>
        </Column>
      }
    />
  );
}
