import type { Operation, OperationOf } from './operations';
import type { OutboxEntry } from './outbox';

/** The quiz's newest entry of `kind`, which includes the changes of those that it supersedes. */
export function findQuizEntry<Kind extends 'draftChanges' | 'markChanges'>(
  entries: readonly OutboxEntry<Operation>[],
  kind: Kind,
  quizId: string,
): OutboxEntry<OperationOf<Kind>> | undefined {
  return entries
    .filter(
      (entry): entry is OutboxEntry<OperationOf<Kind>> =>
        entry.operation.kind === kind && entry.operation.quizId === quizId,
    )
    .at(-1);
}
