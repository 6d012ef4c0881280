import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';

import { HomeCard, type MovableCardProps } from '../../../components/home/HomeCard';
import { FLASHCARD_DECK_STORE } from '../../../hooks/practice/practiceStores';
import { useFocusedStoreValue } from '../../../hooks/practice/useFocusedStoreValue';
import { useLastFlashcardSession } from '../../../hooks/practice/useLastFlashcardSession';
import { useTranslation } from '../../../i18n/useTranslation';

/** Resumes an unfinished deck, or opens the choice of topics. */
export function FlashcardsCard({ onLongPress }: MovableCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deck = useFocusedStoreValue(FLASHCARD_DECK_STORE);
  const lastSession = useLastFlashcardSession();
  const isUnfinished = deck !== null && deck.marks.length > 0 && deck.endedAt === null;

  function getSubtitle(): string {
    if (isUnfinished) {
      const position = { number: deck.marks.length + 1, total: deck.cardTopicIds.length };
      return t('practice.flashcards.position', position);
    }
    if (!lastSession) return t('practice.flashcards.instruction');
    const { withoutHelp, total } = lastSession;
    return t('home.lastFlashcards', { withoutHelp, total });
  }

  return (
    <HomeCard
      icon={Layers}
      title={t('home.cards.flashcards')}
      subtitle={getSubtitle()}
      onPress={() => navigation.navigate(isUnfinished ? 'Flashcards' : 'FlashcardSetup')}
      onLongPress={onLongPress}
    />
  );
}
