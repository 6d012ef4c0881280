import { isQuestionValid } from '../questions/questionSchema';
import { isTopicOrFamilyId } from '../tajweed/syllabus';
import type { DraftQuestion, QuizSettings } from './documents';
import { CLASSROOM_LIMITS } from './limits';
import { isDueDatePast } from './quizState';

export interface PublishBlocker {
  /** Also the error code of `publishQuiz`. */
  code:
    | 'questions_pending'
    | 'no_questions'
    | 'too_many_questions'
    | 'questions_invalid'
    | 'title_required'
    | 'topic_required'
    | 'due_date_past';
  /** How many questions are pending, invalid or over the limit. 1 for the other codes. */
  count: number;
}

/** Returns every reason that the draft cannot be published, in the order to show them. */
export function getPublishBlockers(
  quiz: QuizSettings,
  questions: readonly DraftQuestion[],
  now: number,
): PublishBlocker[] {
  const pending = questions.filter((question) => question.reviewState === 'pending');
  const approved = questions.filter((question) => question.reviewState === 'approved');
  const invalid = approved.filter((question) => !isQuestionValid(question));

  const blockers: PublishBlocker[] = [
    { code: 'questions_pending', count: pending.length },
    { code: 'no_questions', count: Number(pending.length + approved.length === 0) },
    { code: 'too_many_questions', count: approved.length - CLASSROOM_LIMITS.questionsPerQuiz },
    { code: 'questions_invalid', count: invalid.length },
    { code: 'title_required', count: Number(quiz.title.trim() === '') },
    { code: 'topic_required', count: Number(!isTopicOrFamilyId(quiz.topicId)) },
    { code: 'due_date_past', count: Number(isDueDatePast(quiz.dueAt, now)) },
  ];
  return blockers.filter((blocker) => blocker.count > 0);
}
