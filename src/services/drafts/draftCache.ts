import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { COLLECTIONS } from '../../../domain/api/collections';
import {
  applyDraftChanges,
  getCreatedDraft,
  type QuizDraft,
} from '../../../domain/classroom/draftChanges';
import type { OperationOf } from '../outbox/operations';
import type { SendResult } from '../outbox/outbox';
import type { Fetched } from '../queries/fetched';
import { invalidateKey } from '../queries/invalidateKey';

export function getDraftQueryKeys(quizId: string): Record<keyof QuizDraft, QueryKey> {
  return {
    quiz: [COLLECTIONS.quizzes, quizId],
    questions: [COLLECTIONS.questions, quizId, 'ordered'],
  };
}

export function readCachedDraft(queryClient: QueryClient, quizId: string): QuizDraft | undefined {
  const keys = getDraftQueryKeys(quizId);
  const quiz = queryClient.getQueryData<Fetched<QuizDraft['quiz'] | null>>(keys.quiz)?.value;
  const questions = queryClient.getQueryData<Fetched<QuizDraft['questions']>>(
    keys.questions,
  )?.value;
  return quiz && questions ? { quiz, questions } : undefined;
}

/** Applies acknowledged `changes` to the query cache, so that an autosave causes no refetch. */
export function cacheDraftDelivery(
  queryClient: QueryClient,
  { quizId, changes }: OperationOf<'draftChanges'>,
  result: SendResult,
): void {
  const keys = getDraftQueryKeys(quizId);
  const baseDraft = getCreatedDraft(quizId, changes) ?? readCachedDraft(queryClient, quizId);
  const fetchedAt = Date.now();
  if (result === 'discarded') {
    queryClient.setQueryData(keys.quiz, { value: null, fetchedAt });
  } else if (baseDraft) {
    const { quiz, questions } = applyDraftChanges(baseDraft, changes);
    queryClient.setQueryData(keys.quiz, { value: quiz, fetchedAt });
    queryClient.setQueryData(keys.questions, { value: questions, fetchedAt });
  }

  // While the draft is open, the quiz lists are hidden, and they refetch when they regain focus.
  const isDraftOpen = queryClient.getQueryCache().find({ queryKey: keys.questions })?.isActive();
  if (isDraftOpen) return;
  void invalidateKey(queryClient, [COLLECTIONS.quizzes]);
  void invalidateKey(queryClient, [COLLECTIONS.questions]);
}
