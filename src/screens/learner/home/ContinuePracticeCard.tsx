import type { ReactElement } from 'react';

import type { MovableCardProps } from '../../../components/home/HomeCard';
import { useNextPractice } from '../../../hooks/practice/useNextPractice';
import { useTranslation } from '../../../i18n/useTranslation';
import { StartPracticeCard } from '../practice/StartPracticeCard';

export function ContinuePracticeCard({ onLongPress }: MovableCardProps): ReactElement {
  const { t } = useTranslation();
  const practice = useNextPractice();
  return (
    <StartPracticeCard
      title={t('home.cards.continuePractice')}
      practice={practice}
      onLongPress={onLongPress}
    />
  );
}
