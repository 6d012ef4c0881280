import { collection, doc, query, where, type Query } from 'firebase/firestore';
import { COLLECTIONS, KEY_DOCUMENT_ID } from '../../../domain/api/collections';
import type {
  KeyDocument,
  MarksDocument,
  SubmissionDocument,
} from '../../../domain/classroom/documents';
import type { MarkChange } from '../../../domain/grading/markChanges';
import type { OperationOf } from '../outbox/operations';
import type { Unsubscribe, ValueListener } from '../queries/fetched';
import { callFunction } from './callFunction';
import type { AccountConnection } from './connection';
import { watchDocument, watchDocuments } from './listeners';
import { readDocuments } from './reads';

export interface WorkFilter {
  classId: string;
  quizId: string;
  /** `null` selects every student. */
  userId: string | null;
}

export type LateSubmission = Pick<SubmissionDocument, 'userId' | 'receivedAt' | 'held'>;

function queryWork(
  { db }: AccountConnection,
  collectionName: string,
  { classId, quizId, userId }: WorkFilter,
): Query {
  const quizQuery = query(
    collection(db, collectionName),
    where('classId', '==', classId),
    where('quizId', '==', quizId),
  );
  return userId === null ? quizQuery : query(quizQuery, where('userId', '==', userId));
}

export function watchQuizKey(
  connection: AccountConnection,
  quizId: string,
  listener: ValueListener<KeyDocument | null>,
): Unsubscribe {
  const quizRef = doc(connection.db, COLLECTIONS.quizzes, quizId);
  const keyRef = doc(quizRef, COLLECTIONS.content, KEY_DOCUMENT_ID);
  return watchDocument<KeyDocument>(connection, keyRef, listener);
}

export function watchQuizSubmissions(
  connection: AccountConnection,
  filter: WorkFilter,
  listener: ValueListener<SubmissionDocument[]>,
): Unsubscribe {
  const submissions = queryWork(connection, COLLECTIONS.submissions, filter);
  return watchDocuments<SubmissionDocument>(connection, submissions, listener);
}

/** Includes all held work, since only late work is held. */
export function watchLateSubmissions(
  connection: AccountConnection,
  filter: WorkFilter,
  { onValue, onError }: ValueListener<LateSubmission[]>,
): Unsubscribe {
  return watchDocuments<SubmissionDocument>(
    connection,
    query(queryWork(connection, COLLECTIONS.submissions, filter), where('arrivedLate', '==', true)),
    {
      onValue: (submissions) =>
        onValue(submissions.map(({ userId, receivedAt, held }) => ({ userId, receivedAt, held }))),
      onError,
    },
  );
}

export function fetchUnreleasedMarks(
  connection: AccountConnection,
  filter: WorkFilter,
): Promise<MarkChange[]> {
  return readDocuments<MarksDocument>(connection, queryWork(connection, COLLECTIONS.marks, filter));
}

export async function saveMarkChanges(
  connection: AccountConnection,
  { quizId, changes }: OperationOf<'markChanges'>,
): Promise<void> {
  await callFunction(connection, 'gradeSubmissions', { quizId, grades: changes });
}
