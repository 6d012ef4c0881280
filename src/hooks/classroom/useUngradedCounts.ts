import { COLLECTIONS } from '../../../domain/api/collections';
import { useServerQueries } from '../useServerQuery';

/** The number of submissions to grade in each of `classIds`, or `undefined` until it is known. */
export function useUngradedCounts(classIds: readonly string[]): (number | undefined)[] {
  const queries = useServerQueries<number>(
    classIds.map((classId) => ({
      key: [COLLECTIONS.submissions, 'ungradedCount', classId],
      fetch: (backend, connection) => backend.countUngradedSubmissions(connection, classId),
    })),
  );
  return queries.map(({ data }) => data);
}
