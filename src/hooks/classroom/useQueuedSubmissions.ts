import type { DeliveryStatus } from '../../../domain/classroom/assignments';
import type { ErrorCode } from '../../services/errors';
import type { OperationOf } from '../../services/outbox/operations';
import { useOutboxEntriesOfKind, useUnsyncedOperations } from '../useOutbox';

/** A submission in the outbox. */
export type QueuedSubmission = OperationOf<'submission'> & {
  status: Exclude<DeliveryStatus, 'received'>;
  entryId: string;
  /** Why it was refused, or why the last request failed. */
  error: ErrorCode | null;
};

export type LocalSubmission =
  QueuedSubmission | (OperationOf<'submission'> & { status: 'received' });

const SUBMISSION_KINDS = ['submission'] as const;

/** Oldest first. */
export function useQueuedSubmissions(): QueuedSubmission[] {
  return useOutboxEntriesOfKind('submission').flatMap(
    ({ id, operation, status, error }): QueuedSubmission[] =>
      operation.kind === 'submission'
        ? [
            {
              ...operation,
              status: status === 'refused' ? 'refused' : 'waiting',
              entryId: id,
              error,
            },
          ]
        : [],
  );
}

/** By quiz id, this device's latest submission that a result from `fetchedAt` may not include. */
export function useLocalSubmissions(fetchedAt: number): Map<string, LocalSubmission> {
  const unsyncedOperations = useUnsyncedOperations(SUBMISSION_KINDS, fetchedAt);
  const queuedSubmissions = useQueuedSubmissions();
  const submissions = new Map<string, LocalSubmission>();
  for (const operation of unsyncedOperations) {
    submissions.set(operation.quizId, { ...operation, status: 'received' });
  }
  // `unsyncedOperations` includes the waiting ones, whose status this corrects.
  for (const submission of queuedSubmissions) submissions.set(submission.quizId, submission);
  return submissions;
}
