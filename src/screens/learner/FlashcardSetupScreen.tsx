import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactElement } from 'react';

import { expandTopicIds, type TopicOrFamilyId } from '../../../domain/tajweed/syllabus';
import { Screen, StatusFooter } from '../../components/ui';
import { useStartPractice } from '../../hooks/practice/useStartPractice';
import { useTranslation } from '../../i18n/useTranslation';
import { TopicPicker } from './practice/TopicPicker';

export function FlashcardSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { startFlashcards } = useStartPractice('replace');
  const [topicIds, setTopicIds] = useState<TopicOrFamilyId[]>([]);
  const cardCount = expandTopicIds(topicIds).length;
  return (
    <Screen
      title={t('practice.flashcards.title')}
      subtitle={t('practice.flashcards.instruction')}
      footer={
        <StatusFooter
          status={
            cardCount > 0
              ? t('practice.flashcards.cardCount', { count: cardCount })
              : t('practice.setup.noTopic')
          }
          action={{
            label: t('practice.flashcards.start'),
            endIcon: ArrowRight,
            disabled: cardCount === 0,
            onPress: () => startFlashcards(topicIds),
          }}
        />
      }
    >
      <TopicPicker selection={topicIds} onChange={setTopicIds} />
    </Screen>
  );
}
