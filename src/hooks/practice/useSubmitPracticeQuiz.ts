import type { PracticeQuiz } from '../../../domain/practice/practiceQuiz';
import { scoreAnswers } from '../../../domain/practice/scoring';
import type { BankQuestion } from '../../../domain/questions/question';
import { listQuizOperations } from '../../services/outbox/practiceOperations';
import { useAction, type Action } from '../useAction';
import { useAccountRuntime } from '../useServices';
import { useStore } from '../useStoredValue';
import { CURRENT_QUIZ_STORE, SUBMITTED_QUIZ_STORE } from './practiceStores';
import { useReviews } from './useReviews';

/** Scores `quiz` and stores its result. Nothing is queued for a guest. It needs no connection. */
export function useSubmitPracticeQuiz(
  quiz: PracticeQuiz,
  questions: readonly BankQuestion[],
): Action<void, void> {
  const outbox = useAccountRuntime()?.outbox;
  const reviews = useReviews();
  const currentQuizStore = useStore(CURRENT_QUIZ_STORE);
  const submittedQuizStore = useStore(SUBMITTED_QUIZ_STORE);

  return useAction(async () => {
    const submittedAt = quiz.submittedAt ?? Date.now();
    const submittedQuiz = { ...quiz, submittedAt };
    await currentQuizStore.update(() => submittedQuiz);
    await submittedQuizStore.update(() => submittedQuiz);
    if (!outbox) return;
    const answers = scoreAnswers(questions, quiz.responses);
    for (const operation of listQuizOperations(quiz, answers, reviews, submittedAt)) {
      await outbox.enqueue(operation);
    }
  });
}
