import { COLLECTIONS } from '../../../domain/api/collections';
import { HOUR_MS } from '../../../domain/api/time';
import type { OperationOf } from '../../services/outbox/operations';
import { useUnsyncedOperations } from '../useOutbox';
import { useServerQuery } from '../useServerQuery';

const OPERATION_KINDS = ['flashcardSession'] as const;

export function useLastFlashcardSession(): OperationOf<'flashcardSession'>['session'] | undefined {
  const { data, fetchedAt } = useServerQuery({
    key: [COLLECTIONS.flashcardSessions, 'last'],
    staleTimeMs: HOUR_MS,
    fetch: (backend, connection) => backend.fetchLastFlashcardSession(connection),
  });
  const sessions = useUnsyncedOperations(OPERATION_KINDS, fetchedAt).map(({ session }) => session);
  if (data) sessions.push(data);
  return sessions.sort((first, second) => second.endedAt - first.endedAt)[0];
}
