import { StackActions, useNavigation } from '@react-navigation/native';

import { buildFlashcardDeck } from '../../../domain/practice/flashcardDeck';
import type { NextPractice } from '../../../domain/practice/nextPractice';
import { createTopicRequest, type QuizRequest } from '../../../domain/practice/practiceQuiz';
import type { TopicOrFamilyId } from '../../../domain/tajweed/syllabus';
import { logError } from '../../services/errors';
import { createId } from '../../services/ids';
import { useStore } from '../useStoredValue';
import { FLASHCARD_DECK_STORE } from './practiceStores';

export interface PracticeActions {
  /** Without `request`, resumes the unfinished quiz. */
  startQuiz: (request?: QuizRequest) => void;
  startFlashcards: (topicIds: readonly TopicOrFamilyId[]) => void;
  startPractice: (practice: NextPractice) => void;
}

/** With `replace`, closing the practice skips the calling screen. */
export function useStartPractice(transition: 'navigate' | 'replace' = 'navigate'): PracticeActions {
  const navigation = useNavigation();
  const deckStore = useStore(FLASHCARD_DECK_STORE);

  function startQuiz(request?: QuizRequest): void {
    if (transition === 'navigate') navigation.navigate('PracticeQuiz', { request });
    else navigation.dispatch(StackActions.replace('PracticeQuiz', { request }));
  }

  function startFlashcards(topicIds: readonly TopicOrFamilyId[]): void {
    // After a failed write the deck stays in memory, and marking a card reports the failure.
    deckStore
      .update(() => buildFlashcardDeck(createId(), topicIds))
      .catch((error: unknown) => logError('Failed to store the flashcard deck', error));
    if (transition === 'navigate') navigation.navigate('Flashcards');
    else navigation.dispatch(StackActions.replace('Flashcards'));
  }

  function startPractice(practice: NextPractice): void {
    switch (practice.kind) {
      case 'unfinishedQuiz':
        return startQuiz();
      case 'dueMistakes':
        return startQuiz({ kind: 'review', mistakes: practice.mistakes });
      case 'dueCards':
        return startFlashcards(practice.topicIds);
      case 'nextTopic':
        return startQuiz(createTopicRequest(practice.topicId));
    }
  }

  return { startQuiz, startFlashcards, startPractice };
}
