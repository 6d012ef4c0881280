import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Check from 'lucide-react-native/icons/check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';

import { calculateScore } from '../../../../domain/classroom/scores';
import {
  countWithoutHelp,
  listMissedCards,
  type FlashcardDeck,
} from '../../../../domain/practice/flashcardDeck';
import { ResultFooter } from '../../../components/quiz/ResultFooter';
import { ScoreSummary } from '../../../components/quiz/ScoreSummary';
import { IconTile, ListRow, RowGroup, Screen } from '../../../components/ui';
import { usePracticeLabels } from '../../../hooks/practice/usePracticeLabels';
import { useStartPractice } from '../../../hooks/practice/useStartPractice';
import { useStreakDays } from '../../../hooks/practice/useStreakDays';
import { useTopicName } from '../../../hooks/topics/useTopicSummary';
import { useSession } from '../../../hooks/useSession';
import { useTranslation } from '../../../i18n/useTranslation';
import { SPACING } from '../../../theme';

export function FlashcardSummary({ deck }: { deck: FlashcardDeck }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useSession();
  const streakDays = useStreakDays();
  const getTopicName = useTopicName();
  const { formatTopics } = usePracticeLabels();
  const { startFlashcards } = useStartPractice();
  const missedTopicIds = listMissedCards(deck);
  const hasMisses = missedTopicIds.length > 0;
  const withoutHelp = countWithoutHelp(deck);
  const total = deck.cardTopicIds.length;
  return (
    <Screen
      leading="close"
      title={t('practice.flashcards.title')}
      subtitle={formatTopics(deck.topicIds)}
      hero={
        <ScoreSummary
          score={calculateScore(withoutHelp, total)}
          headline={t('practice.flashcards.summary', { withoutHelp, total })}
          learnerName={account?.name}
          streakDays={streakDays}
        />
      }
      heroOverlap={SPACING.xxl}
      footer={
        <ResultFooter
          action={{
            icon: RefreshCw,
            label: t(
              hasMisses ? 'practice.flashcards.studyMissed' : 'practice.flashcards.studyAgain',
            ),
            onPress: () => startFlashcards(hasMisses ? missedTopicIds : deck.topicIds),
          }}
        />
      }
    >
      <RowGroup>
        {deck.cardTopicIds.map((topicId) => {
          const isMissed = missedTopicIds.includes(topicId);
          return (
            <ListRow
              key={topicId}
              leading={
                <IconTile
                  size={36}
                  icon={isMissed ? Lightbulb : Check}
                  tone={isMissed ? 'warning' : 'success'}
                />
              }
              title={getTopicName(topicId)}
              subtitle={t(
                isMissed ? 'practice.flashcards.neededHelp' : 'practice.flashcards.knewIt',
              )}
              onPress={() => navigation.navigate('Lesson', { topicId })}
            />
          );
        })}
      </RowGroup>
    </Screen>
  );
}
