import type { ChildProgress } from '../../../domain/api/accountEndpoints';
import { MINUTE_MS } from '../../../domain/api/time';
import type { QueryResult } from '../queryResult';
import { useServerQuery } from '../useServerQuery';
import { getChildProgressKey } from '../../services/queries/accountQueries';

export function useChildProgress(childId: string): QueryResult<ChildProgress> {
  return useServerQuery({
    key: getChildProgressKey(childId),
    fetch: (backend, connection) =>
      backend.callFunction(connection, 'getChildProgress', { childId }),
    // The Family screen and the child's page share one result.
    staleTimeMs: MINUTE_MS,
  });
}
