import { pickNextPractice, type NextPractice } from '../../../domain/practice/nextPractice';
import { useProfile } from '../useProfile';
import { useToday } from '../useToday';
import { CURRENT_QUIZ_STORE } from './practiceStores';
import { useFocusedStoreValue } from './useFocusedStoreValue';
import { useReviews } from './useReviews';

/** Uses what the device knows so far, and never waits for the server. */
export function useNextPractice(): NextPractice {
  return pickNextPractice({
    quiz: useFocusedStoreValue(CURRENT_QUIZ_STORE),
    reviews: useReviews(),
    topicResults: useProfile().data?.topicResults ?? {},
    today: useToday(),
  });
}
