import type { TopicId } from '../tajweed/syllabus';
import { findNextTopicId, type TopicResults } from './mastery';
import { hasResponses, type Mistake, type PracticeQuiz } from './practiceQuiz';
import { listDueReviews, type Review } from './reviews';

export type NextPractice =
  | { kind: 'unfinishedQuiz'; quiz: PracticeQuiz }
  | { kind: 'dueMistakes'; mistakes: Mistake[] }
  | { kind: 'dueCards'; topicIds: TopicId[] }
  | { kind: 'nextTopic'; topicId: TopicId };

export interface LearnerState {
  quiz: PracticeQuiz | null;
  reviews: readonly Review[];
  topicResults: TopicResults;
  today: string;
}

/** Today's review: missed rules, then flashcards. Each is listed only if some are due. */
export function listDuePractice(reviews: readonly Review[], today: string): NextPractice[] {
  const mistakes = listDueReviews(reviews, 'mistake', today).map(({ topicId, questionId }) => ({
    topicId,
    questionId,
  }));
  const topicIds = listDueReviews(reviews, 'card', today).map(({ topicId }) => topicId);
  const duePractice: NextPractice[] = [];
  if (mistakes.length > 0) duePractice.push({ kind: 'dueMistakes', mistakes });
  if (topicIds.length > 0) duePractice.push({ kind: 'dueCards', topicIds });
  return duePractice;
}

/** What Continue practice opens: an unfinished quiz, else what is due, else the next topic. */
export function pickNextPractice({
  quiz,
  reviews,
  topicResults,
  today,
}: LearnerState): NextPractice {
  if (quiz && hasResponses(quiz)) return { kind: 'unfinishedQuiz', quiz };
  const [duePractice] = listDuePractice(reviews, today);
  return duePractice ?? { kind: 'nextTopic', topicId: findNextTopicId(topicResults) };
}
