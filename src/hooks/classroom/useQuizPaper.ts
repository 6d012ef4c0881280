import { COLLECTIONS, PAPER_DOCUMENT_ID } from '../../../domain/api/collections';
import { DAY_MS } from '../../../domain/api/time';
import type { PaperDocument } from '../../../domain/classroom/documents';
import type { QueryResult } from '../queryResult';
import { useServerQuery } from '../useServerQuery';

/** A paper never changes. It is refetched only so that its stored copy does not expire. */
const PAPER_STALE_TIME_MS = 30 * DAY_MS;

/** The published questions, without solutions. A draft gives the error `forbidden`. */
export function useQuizPaper(quizId: string): QueryResult<PaperDocument | null> {
  return useServerQuery({
    key: [COLLECTIONS.content, quizId, PAPER_DOCUMENT_ID],
    fetch: (backend, connection) => backend.fetchQuizPaper(connection, quizId),
    staleTimeMs: PAPER_STALE_TIME_MS,
  });
}
