import { useState } from 'react';
import { z } from 'zod/v3';
import type { Assignment } from '../../../domain/classroom/assignments';
import { CLASSROOM_LIMITS } from '../../../domain/classroom/limits';
import { toLocalDay } from '../../../domain/practice/days';
import type { QuestionResponse } from '../../../domain/questions/question';
import type { ErrorCode } from '../../services/errors';
import { createId } from '../../services/ids';
import type { ActionResult } from '../actionResult';
import { useOutboxActions } from '../useOutbox';
import { useAccount } from '../useSession';
import { useStoredValue, type StoredValue } from '../useStoredValue';

const progressSchema = z.object({
  questionIndex: z.number().int().min(0),
  responses: z.record(z.union([z.string(), z.array(z.string())])),
});

type AttemptProgress = z.infer<typeof progressSchema>;

const INITIAL_PROGRESS: AttemptProgress = { questionIndex: 0, responses: {} };

export interface ClassAttempt {
  progress: Pick<StoredValue<AttemptProgress>, 'data' | 'error' | 'refetch'>;
  /** Set while the latest change exists only in memory. */
  saveError: ErrorCode | null;
  setQuestionIndex: (questionIndex: number) => void;
  setResponse: (questionId: string, response: QuestionResponse) => void;
  /** Resolves once the stamped submission is stored in the outbox. */
  submitAttempt: () => Promise<ActionResult>;
}

/** The active account's unfinished attempt at `assignment`. Each change is stored as it is made. */
export function useClassAttempt({ quiz, status, retryAttempt }: Assignment): ClassAttempt {
  const { userId } = useAccount();
  const { enqueue } = useOutboxActions();
  // Not stored: the server ignores a known id, so a retry must never inherit one.
  const [attemptId] = useState(createId);
  const [saveError, setSaveError] = useState<ErrorCode | null>(null);
  const isFirstAttempt = status !== 'retry';
  const progress = useStoredValue({
    name: `classAttempt/${quiz.id}/${isFirstAttempt ? 'first' : 'retry'}`,
    scope: 'durable',
    version: 1,
    schema: progressSchema,
    defaultValue: INITIAL_PROGRESS,
  });

  async function saveProgress(updater: (value: AttemptProgress) => AttemptProgress): Promise<void> {
    const result = await progress.update(updater);
    setSaveError(result.ok ? null : result.error);
  }

  async function submitAttempt(): Promise<ActionResult> {
    const submittedAt = Date.now();
    const { responses } = progress.data ?? INITIAL_PROGRESS;
    const submission = {
      quizId: quiz.id,
      attemptId,
      isFirstAttempt,
      attempt: retryAttempt,
      submittedAt,
      responses,
    };
    // Checked before queueing, while the student can still shorten the responses.
    const byteCount = new TextEncoder().encode(JSON.stringify({ ...submission, userId })).length;
    if (byteCount > CLASSROOM_LIMITS.submissionBytes) {
      return { ok: false, error: 'submission_too_large' };
    }

    const result = await enqueue({
      ...submission,
      kind: 'submission',
      classId: quiz.classId,
      quizTitle: quiz.title,
    });
    if (!result.ok) return result;
    await enqueue({ kind: 'practiceDay', day: toLocalDay(submittedAt) });
    void progress.remove();
    return result;
  }

  return {
    progress,
    saveError,
    setQuestionIndex: (questionIndex) => saveProgress((value) => ({ ...value, questionIndex })),
    setResponse: (questionId, response) =>
      saveProgress((value) => ({
        ...value,
        responses: { ...value.responses, [questionId]: response },
      })),
    submitAttempt,
  };
}
