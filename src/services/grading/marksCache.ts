import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { COLLECTIONS } from '../../../domain/api/collections';
import { mergeMarkChanges, type MarkChange } from '../../../domain/grading/markChanges';
import type { OperationOf } from '../outbox/operations';
import type { Fetched } from '../queries/fetched';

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
export async function cacheMarksDelivery(
  queryClient: QueryClient,
  { quizId, changes }: OperationOf<'markChanges'>,
): Promise<void> {
  // A running fetch may have read the marks before this write, so it is restarted.
  const filters = { queryKey: [COLLECTIONS.marks, quizId] };
  const wasFetching = queryClient.isFetching(filters) > 0;
  await queryClient.cancelQueries(filters);

  mergeIntoQuery(queryClient, getMarksQueryKey(quizId, null), changes);
  for (const change of changes) {
    mergeIntoQuery(queryClient, getMarksQueryKey(quizId, change.userId), [change]);
  }
  if (wasFetching) void queryClient.invalidateQueries(filters);
}
