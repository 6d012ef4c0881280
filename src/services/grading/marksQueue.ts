import { mergeMarkChanges, type MarkChange } from '../../../domain/grading/markChanges';
import { AppError } from '../errors';
import type { Operation, OperationOf } from '../outbox/operations';
import type { Outbox, OutboxEntry } from '../outbox/outbox';

export type MarksEntry = OutboxEntry<OperationOf<'markChanges'>>;

/** The newest of the quiz's entries, which holds all of its unacknowledged marks. */
export function findMarksEntry(
  entries: readonly OutboxEntry<Operation>[],
  quizId: string,
): MarksEntry | undefined {
  return entries
    .filter((entry): entry is MarksEntry => entry.operation.kind === 'markChanges')
    .filter(({ operation }) => operation.quizId === quizId)
    .at(-1);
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
