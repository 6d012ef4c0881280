import { COLLECTIONS, type WithId } from '../../../domain/api/collections';
import type { ClassDocument } from '../../../domain/classroom/documents';
import type { QueryResult } from '../queryResult';
import { useServerQuery } from '../useServerQuery';

/** Teachers only. `useOwnMembership` has the name and archive state for every member. */
export function useClass(classId: string): QueryResult<WithId<ClassDocument> | null> {
  return useServerQuery({
    key: [COLLECTIONS.classes, classId],
    fetch: (backend, connection) => backend.fetchClass(connection, classId),
  });
}
