import type { QueryResult } from './queryResult';

export type CombinedQuery<Value> = Pick<QueryResult<Value>, 'data' | 'error' | 'refetch'>;

/** The state of `data`, which is derived from all of `queries`. */
export function combineQueries<Value>(
  data: Value | undefined,
  queries: readonly CombinedQuery<unknown>[],
): CombinedQuery<Value> {
  return {
    data,
    error: queries.find(({ error }) => error !== null)?.error ?? null,
    async refetch() {
      await Promise.all(queries.map((query) => query.refetch()));
    },
  };
}
