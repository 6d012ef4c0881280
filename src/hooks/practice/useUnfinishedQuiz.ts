import { hasResponses, type PracticeQuiz } from '../../../domain/practice/practiceQuiz';
import { CURRENT_QUIZ_STORE } from './practiceStores';
import { useFocusedStoreValue } from './useFocusedStoreValue';

/** The stored quiz, if it has responses. */
export function useUnfinishedQuiz(): PracticeQuiz | null {
  const quiz = useFocusedStoreValue(CURRENT_QUIZ_STORE);
  return quiz && hasResponses(quiz) ? quiz : null;
}
