import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';

import { getCurrentCard } from '../../../domain/practice/flashcardDeck';
import { PendingScreen } from '../../components/practice/PendingScreen';
import { EmptyMessage, Screen } from '../../components/ui';
import { FLASHCARD_DECK_STORE } from '../../hooks/practice/practiceStores';
import { useStoredValue } from '../../hooks/useStoredValue';
import { useTranslation } from '../../i18n/useTranslation';
import type { RouteProps } from '../../navigation/routes';
import { FlashcardPlayer } from './flashcards/FlashcardPlayer';
import { FlashcardSummary } from './flashcards/FlashcardSummary';

export function FlashcardsScreen({ navigation }: RouteProps<'Flashcards'>): ReactElement {
  const { t } = useTranslation();
  const storedDeck = useStoredValue(FLASHCARD_DECK_STORE);
  const deck = storedDeck.data;
  const title = t('practice.flashcards.title');

  if (deck === undefined) return <PendingScreen title={title} query={storedDeck} />;
  if (deck === null) {
    return (
      <Screen leading="close" title={title}>
        <EmptyMessage
          icon={Layers}
          title={t('practice.flashcards.noDeck')}
          action={{
            label: t('practice.player.chooseTopics'),
            onPress: () => navigation.replace('FlashcardSetup'),
          }}
        />
      </Screen>
    );
  }
  const topicId = getCurrentCard(deck);
  return topicId ? (
    <FlashcardPlayer key={deck.id} deck={deck} topicId={topicId} />
  ) : (
    <FlashcardSummary deck={deck} />
  );
}
