import { COLLECTIONS } from '../../../domain/api/collections';
import type { SubmissionDocument } from '../../../domain/classroom/documents';
import type { QueryResult } from '../queryResult';
import { useInvalidateOnChange } from '../useInvalidateOnChange';
import { useLiveQuery } from '../useLiveQuery';
import { useLocalSubmissions, type LocalSubmission } from './useQueuedSubmissions';

interface OwnSubmission {
  submissionQuery: QueryResult<SubmissionDocument | null>;
  /** This device's latest attempt, until `submissionQuery` includes it. */
  localSubmission: LocalSubmission | undefined;
}

export function useOwnSubmission(quizId: string): OwnSubmission {
  const submissionQuery = useLiveQuery<SubmissionDocument | null>({
    key: [COLLECTIONS.submissions, 'own', quizId],
    watch: (backend, connection, listener) =>
      backend.watchOwnSubmission(connection, quizId, listener),
  });
  // Quiz lists take the status and score from the membership, which is not live.
  useInvalidateOnChange(submissionQuery.data ?? undefined, [COLLECTIONS.memberships]);
  // The listener can lag behind the acknowledgement, so attempts are compared by id, not by time.
  const localSubmission = useLocalSubmissions(0).get(quizId);
  const { attemptId, previousAttemptIds = [] } = submissionQuery.data ?? {};
  const isSynced = [attemptId, ...previousAttemptIds].includes(localSubmission?.attemptId);
  return { submissionQuery, localSubmission: isSynced ? undefined : localSubmission };
}
