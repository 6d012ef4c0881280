import {
  collection,
  doc,
  getCountFromServer,
  limit,
  orderBy,
  query,
  Timestamp,
  where,
  type DocumentReference,
  type Query,
} from 'firebase/firestore';
import { COLLECTIONS, PAPER_DOCUMENT_ID, type WithId } from '../../../domain/api/collections';
import type { PaperDocument, QuizDocument } from '../../../domain/classroom/documents';
import type { Page, PageCursor, Unsubscribe, ValueListener } from '../queries/fetched';
import type { AccountConnection } from './connection';
import { getLinkedDocumentRef } from './linkedDocument';
import { watchDocument, watchDocuments } from './listeners';
import { readDocument, readDocuments, readPage } from './reads';

type Quiz = WithId<QuizDocument>;

const PAGE_SIZE = 15;
/** A short first page keeps the members, which follow the quizzes, within reach. */
const TEACHER_FIRST_PAGE_SIZE = 6;
const MAX_OPEN_QUIZ_COUNT = 20;

function getQuizRef(connection: AccountConnection, quizId: string): DocumentReference {
  return getLinkedDocumentRef(connection, COLLECTIONS.quizzes, quizId);
}

function queryClassQuizzes({ db }: AccountConnection, classId: string): Query {
  return query(collection(db, COLLECTIONS.quizzes), where('classId', '==', classId));
}

function queryPublishedQuizzes(connection: AccountConnection, classId: string): Query {
  return query(
    queryClassQuizzes(connection, classId),
    where('state', 'in', ['published', 'closed']),
  );
}

export function watchQuiz(
  connection: AccountConnection,
  quizId: string,
  listener: ValueListener<Quiz | null>,
): Unsubscribe {
  return watchDocument<QuizDocument>(connection, getQuizRef(connection, quizId), listener);
}

export function fetchQuizPaper(
  connection: AccountConnection,
  quizId: string,
): Promise<PaperDocument | null> {
  const paperRef = doc(getQuizRef(connection, quizId), COLLECTIONS.content, PAPER_DOCUMENT_ID);
  return readDocument<PaperDocument>(connection, paperRef);
}

/** Quizzes in every state, newest first. Teachers only. */
export function fetchClassQuizPage(
  connection: AccountConnection,
  classId: string,
  cursor: PageCursor | null,
): Promise<Page<Quiz>> {
  return readPage<QuizDocument>(connection, queryClassQuizzes(connection, classId), {
    orderField: 'createdAt',
    direction: 'desc',
    pageSize: cursor ? PAGE_SIZE : TEACHER_FIRST_PAGE_SIZE,
    cursor,
  });
}

/** Published and closed quizzes, newest first. */
export function fetchPublishedQuizPage(
  connection: AccountConnection,
  classId: string,
  cursor: PageCursor | null,
): Promise<Page<Quiz>> {
  return readPage<QuizDocument>(connection, queryPublishedQuizzes(connection, classId), {
    orderField: 'publishedAt',
    direction: 'desc',
    pageSize: PAGE_SIZE,
    cursor,
  });
}

/** Up to `maxCount` published and closed quizzes, newest first. */
export function fetchNewestQuizzes(
  connection: AccountConnection,
  classId: string,
  maxCount: number,
): Promise<Quiz[]> {
  return readDocuments<QuizDocument>(
    connection,
    query(
      queryPublishedQuizzes(connection, classId),
      orderBy('publishedAt', 'desc'),
      limit(maxCount),
    ),
  );
}

/** Soonest due first. Quizzes with no `dueAt` never close, so the newest of them come first. */
function queryOpenQuizzes(connection: AccountConnection, classId: string): Query {
  return query(
    queryClassQuizzes(connection, classId),
    where('state', '==', 'published'),
    where('closesAt', '>=', Timestamp.now()),
    orderBy('closesAt'),
    orderBy('publishedAt', 'desc'),
    limit(MAX_OPEN_QUIZ_COUNT),
  );
}

/** A quiz whose `closesAt` passes while the listener runs stays in the result. */
export function watchOpenQuizzes(
  connection: AccountConnection,
  classId: string,
  listener: ValueListener<Quiz[]>,
): Unsubscribe {
  return watchDocuments<QuizDocument>(connection, queryOpenQuizzes(connection, classId), listener);
}

export async function countPendingQuestions(
  connection: AccountConnection,
  quizId: string,
): Promise<number> {
  const questions = collection(getQuizRef(connection, quizId), COLLECTIONS.questions);
  const result = await getCountFromServer(query(questions, where('reviewState', '==', 'pending')));
  connection.onDocumentsRead?.(1);
  return result.data().count;
}
