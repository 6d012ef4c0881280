import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { COLLECTIONS } from '../../../domain/api/collections';
import type { SubmissionDocument } from '../../../domain/classroom/documents';
import type { SubmissionSummary } from '../../../domain/classroom/memberActivity';
import type { Unsubscribe, ValueListener } from '../queries/fetched';
import type { AccountConnection } from './connection';
import { watchDocuments } from './listeners';
import { readDocuments } from './reads';

const RECENT_SUBMISSION_COUNT = 3;

export function watchOwnSubmission(
  connection: AccountConnection,
  quizId: string,
  { onValue, onError }: ValueListener<SubmissionDocument | null>,
): Unsubscribe {
  return watchDocuments<SubmissionDocument>(
    connection,
    query(
      collection(connection.db, COLLECTIONS.submissions),
      where('userId', '==', connection.userId),
      where('quizId', '==', quizId),
    ),
    { onValue: ([submission]) => onValue(submission ?? null), onError },
  );
}

export async function fetchRecentSubmissions(
  connection: AccountConnection,
  classId: string,
  userId: string,
): Promise<SubmissionSummary[]> {
  const submissions = await readDocuments<SubmissionDocument>(
    connection,
    query(
      collection(connection.db, COLLECTIONS.submissions),
      where('classId', '==', classId),
      where('userId', '==', userId),
      orderBy('submittedAt', 'desc'),
      limit(RECENT_SUBMISSION_COUNT),
    ),
  );
  return submissions.map(({ quizId, quizTitle, submittedAt, releasedAt }) => ({
    quizId,
    quizTitle,
    submittedAt,
    releasedAt,
  }));
}
