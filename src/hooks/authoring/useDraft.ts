import { useMemo } from 'react';
import {
  applyDraftChanges,
  getCreatedDraft,
  type QuizDraft,
} from '../../../domain/classroom/draftChanges';
import { getDraftQueryKeys } from '../../services/drafts/draftCache';
import { useOwnMembership } from '../classroom/useOwnMembership';
import { createQuizQuery } from '../classroom/useQuiz';
import type { QueryResult } from '../queryResult';
import { useLiveQuery } from '../useLiveQuery';
import { useDraftChanges, type DraftWriter } from './useDraftChanges';

export interface OpenDraft extends QuizDraft, DraftWriter {
  className: string;
  readOnlyReason: 'not_author' | 'class_archived' | null;
}

type DraftResult<Draft> = Pick<QueryResult<Draft>, 'data' | 'error'> & { refetch: () => unknown };

function useSavedDraft(quizId: string, isEnabled: boolean): DraftResult<QuizDraft> {
  const quiz = useLiveQuery(isEnabled ? createQuizQuery(quizId) : null);
  const questions = useLiveQuery<QuizDraft['questions']>(
    isEnabled
      ? {
          key: getDraftQueryKeys(quizId).questions,
          watch: (backend, connection, listener) =>
            backend.watchDraftQuestions(connection, quizId, listener),
        }
      : null,
  );
  const data = useMemo(
    () =>
      quiz.data && questions.data ? { quiz: quiz.data, questions: questions.data } : undefined,
    [quiz.data, questions.data],
  );
  return {
    data,
    error: quiz.data === null ? 'quiz_not_found' : (quiz.error ?? questions.error),
    refetch: () => Promise.all([quiz.refetch(), questions.refetch()]),
  };
}

/** A quiz and its questions, with this device's unsaved changes applied. Teachers only. */
export function useDraft(quizId: string): DraftResult<OpenDraft> {
  const { isLoaded, unsavedChanges, writer } = useDraftChanges(quizId);
  const saved = useSavedDraft(quizId, isLoaded && !unsavedChanges?.creation);
  const draft = useMemo(() => {
    if (!unsavedChanges) return saved.data;
    const baseDraft = getCreatedDraft(quizId, unsavedChanges) ?? saved.data;
    // Changes that missed the publication are not part of the quiz.
    if (baseDraft?.quiz.state !== 'draft') return baseDraft;
    return applyDraftChanges(baseDraft, unsavedChanges);
  }, [quizId, saved.data, unsavedChanges]);
  const membership = useOwnMembership(draft?.quiz.classId);

  if (!draft) return { ...saved, data: undefined };
  if (!membership.data) return { ...membership, data: undefined };

  const { className, classArchived, userId } = membership.data;
  const authorRestriction = draft.quiz.authorId === userId ? null : 'not_author';
  const readOnlyReason = classArchived ? 'class_archived' : authorRestriction;
  return {
    data: { ...draft, ...writer, className, readOnlyReason },
    error: null,
    refetch: saved.refetch,
  };
}
