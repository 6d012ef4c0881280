import type { ReactElement } from 'react';

import { StreakPanel } from '../../../components/home/StreakPanel';
import { Column, Row, Text } from '../../../components/ui/core';
import { useIsShortWindow } from '../../../components/ui/useIsShortWindow';
import { useProfile } from '../../../hooks/useProfile';
import { useAccount } from '../../../hooks/useSession';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../i18n/useTranslation';
import { AccountButton } from './AccountButton';
import { DueQuizButton } from './DueQuizButton';

/** Characters. A longer name is set smaller, so that the cards stay near the top. */
const LONG_NAME_LENGTH = 18;

/** Points. A larger name would break mid-word beside the account button. */
const MAX_NAME_FONT_SIZE = 32;

export function HomeHero(): ReactElement {
  const { t } = useTranslation();
  const { name } = useAccount();
  const practiceDays = useProfile().data?.practiceDays;
  const today = useToday();
  const isShortWindow = useIsShortWindow();
  return (
    <>
      <Row gap="sm">
        <Column fill>
          <Text color="onHeroAccent">{t('common.salaam')}</Text>
          <Text
            role="heading"
            variant={name.length > LONG_NAME_LENGTH ? 'title' : 'display'}
            color="onHero"
            maxFontSize={MAX_NAME_FONT_SIZE}
          >
            {name}
          </Text>
        </Column>
        <AccountButton />
      </Row>
      <StreakPanel practiceDays={practiceDays} today={today} />
      {/* A short window shows no card after the first without scrolling. */}
      {isShortWindow && <DueQuizButton />}
    </>
  );
}
