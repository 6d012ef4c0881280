import { markCurrentCard, type FlashcardDeck } from '../../../domain/practice/flashcardDeck';
import { listFlashcardOperations } from '../../services/outbox/practiceOperations';
import { useAction, type Action } from '../useAction';
import { useAccountRuntime } from '../useServices';
import { useStore } from '../useStoredValue';
import { FLASHCARD_DECK_STORE } from './practiceStores';
import { useReviews } from './useReviews';

/** `run(isRecalled)` queues the current card's review, then advances `deck`. */
export function useMarkFlashcard(deck: FlashcardDeck): Action<boolean, void> {
  const outbox = useAccountRuntime()?.outbox;
  const reviews = useReviews();
  const deckStore = useStore(FLASHCARD_DECK_STORE);

  return useAction(async (isRecalled: boolean) => {
    const now = Date.now();
    const markedDeck = markCurrentCard(deck, isRecalled, now);
    for (const operation of listFlashcardOperations(markedDeck, reviews, now)) {
      await outbox?.enqueue(operation);
    }
    await deckStore.update(() => markedDeck);
  });
}
