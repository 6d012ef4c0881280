import {
  and,
  collection,
  getCountFromServer,
  limit,
  or,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import { COLLECTIONS } from '../../../domain/api/collections';
import type { MembershipDocument, SubmissionDocument } from '../../../domain/classroom/documents';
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

/** Ungraded submissions of active students, counted without reading the roster. */
export async function countUngradedSubmissions(
  connection: AccountConnection,
  classId: string,
): Promise<number> {
  const { db } = connection;
  const classFilter = where('classId', '==', classId);
  const result = await getCountFromServer(
    query(collection(db, COLLECTIONS.submissions), classFilter, where('state', '==', 'submitted')),
  );
  connection.onDocumentsRead?.(1);
  const totalCount = result.data().count;
  if (totalCount === 0) return 0;

  const nonStudentFilter = or(
    where('status', 'in', ['left', 'removed']),
    where('role', '==', 'teacher'),
  );
  const nonStudents = await readDocuments<MembershipDocument>(
    connection,
    query(collection(db, COLLECTIONS.memberships), and(classFilter, nonStudentFilter)),
  );
  const excludedCount = nonStudents
    .flatMap(({ workStatuses }) => Object.values(workStatuses))
    .filter((status) => status !== 'graded').length;
  return totalCount - excludedCount;
}
