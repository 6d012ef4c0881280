import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StreakPanel } from '../../../components/home/StreakPanel';
import { Column, Row, Text } from '../../../components/ui/core';
import { useProfile } from '../../../hooks/useProfile';
import { useAccount } from '../../../hooks/useSession';
import { useToday } from '../../../hooks/useToday';
import { AccountButton } from './AccountButton';

/** Characters. A longer name is set smaller, so that the cards stay near the top. */
const LONG_NAME_LENGTH = 18;

export function HomeHero(): ReactElement {
  const { t } = useTranslation();
  const { name } = useAccount();
  const practiceDays = useProfile().data?.practiceDays;
  const today = useToday();
  return (
    <>
      <Row gap="sm">
        <Column fill>
          <Text color="onHeroAccent">{t('common.salaam')}</Text>
          <Text
            role="heading"
            variant={name.length > LONG_NAME_LENGTH ? 'title' : 'display'}
            color="onHero"
          >
            {name}
          </Text>
        </Column>
        <AccountButton />
      </Row>
      <StreakPanel practiceDays={practiceDays} today={today} />
    </>
  );
}
