import { COLLECTIONS } from '../../../domain/api/collections';
import type { LateSubmission } from '../../services/backend';
import type { QueryResult } from '../queryResult';
import { useLiveQuery } from '../useLiveQuery';

/** The quiz's late submissions, held ones included. */
export function useLateSubmissions(classId: string, quizId: string): QueryResult<LateSubmission[]> {
  return useLiveQuery<LateSubmission[]>({
    key: [COLLECTIONS.submissions, 'late', quizId],
    watch: (backend, connection, listener) =>
      backend.watchLateSubmissions(connection, { classId, quizId, userId: null }, listener),
  });
}
