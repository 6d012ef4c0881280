import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { COLLECTIONS } from '../../../domain/api/collections';
import { mergeMarkChanges, type MarkChange } from '../../../domain/grading/markChanges';
import type { OperationOf } from '../outbox/operations';
import type { Fetched } from '../queries/fetched';
import { invalidateKey } from '../queries/invalidateKey';

/** A `userId` of `null` stands for every student. */
export function getMarksQueryKey(quizId: string, userId: string | null): QueryKey {
  return [COLLECTIONS.marks, quizId, userId];
}

function mergeIntoQuery(queryClient: QueryClient, key: QueryKey, changes: MarkChange[]): void {
  queryClient.setQueryData<Fetched<MarkChange[]>>(
    key,
    (cached) => cached && { ...cached, value: mergeMarkChanges(cached.value, changes) },
  );
}

/** Applies acknowledged `changes` to the query cache, so that saving a mark causes no refetch. */
export function cacheMarksDelivery(
  queryClient: QueryClient,
  { quizId, changes }: OperationOf<'markChanges'>,
): void {
  mergeIntoQuery(queryClient, getMarksQueryKey(quizId, null), changes);
  for (const change of changes) {
    mergeIntoQuery(queryClient, getMarksQueryKey(quizId, change.userId), [change]);
  }

  const queryKey = [COLLECTIONS.marks, quizId];
  if (queryClient.isFetching({ queryKey }) > 0) void invalidateKey(queryClient, queryKey);
}
