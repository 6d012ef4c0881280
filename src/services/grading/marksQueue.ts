import { MINUTE_MS } from '../../../domain/api/time';
import { mergeMarkChanges, type MarkChange } from '../../../domain/grading/markChanges';
import { AppError } from '../errors';
import { findQuizEntry } from '../outbox/findQuizEntry';
import type { Operation, OperationOf } from '../outbox/operations';
import type { Outbox, OutboxEntry } from '../outbox/outbox';

/** Saving or scoring the marks of a large class takes many transactions. */
export const GRADING_TIMEOUT_MS = 2 * MINUTE_MS;
const LARGE_SAVE_STUDENT_COUNT = 50;

export type MarksEntry = OutboxEntry<OperationOf<'markChanges'>>;

export function findMarksEntry(
  entries: readonly OutboxEntry<Operation>[],
  quizId: string,
): MarksEntry | undefined {
  return findQuizEntry(entries, 'markChanges', quizId);
}

/** Replaces the quiz's entry with a merged one, so an older mark is never sent after a newer one. */
export function enqueueMarkChanges(
  outbox: Outbox<Operation>,
  quizId: string,
  changes: readonly MarkChange[],
): Promise<void> {
  const queuedChanges = findMarksEntry(outbox.getState(), quizId)?.operation.changes ?? [];
  return outbox.enqueue({
    kind: 'markChanges',
    quizId,
    changes: mergeMarkChanges(queuedChanges, changes),
  });
}

/** Resolves once the server has all of the quiz's queued marks, and rejects if a save fails. */
export async function flushMarkChanges(outbox: Outbox<Operation>, quizId: string): Promise<void> {
  if (!findMarksEntry(outbox.getState(), quizId)) return;
  await outbox.flush();
  const unsentEntry = findMarksEntry(outbox.getState(), quizId);
  // The outbox makes no attempt, and so records no error, while the device is offline.
  if (unsentEntry) throw new AppError(unsentEntry.error ?? 'offline');
}

/** `undefined` selects the default timeout, under which a dead connection is reported sooner. */
export function getSendTimeout(operation: Operation): number | undefined {
  const isLargeSave =
    operation.kind === 'markChanges' && operation.changes.length > LARGE_SAVE_STUDENT_COUNT;
  return isLargeSave ? GRADING_TIMEOUT_MS : undefined;
}
