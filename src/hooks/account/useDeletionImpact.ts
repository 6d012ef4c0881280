import { COLLECTIONS } from '../../../domain/api/collections';
import type { DeletionImpact } from '../../services/backend';
import type { QueryResult } from '../queryResult';
import { useServerQuery } from '../useServerQuery';

export function useDeletionImpact(): QueryResult<DeletionImpact> {
  return useServerQuery({
    key: [COLLECTIONS.deletions, 'impact'],
    fetch: (backend, connection) => backend.fetchDeletionImpact(connection),
    isPersisted: false,
  });
}
