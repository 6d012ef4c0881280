import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  Timestamp,
  where,
  type Query,
} from 'firebase/firestore';
import type {
  FlashcardSessionDocument,
  ReviewDocument,
  SelfAttemptDocument,
} from '../../../domain/account/documents';
import { COLLECTIONS, SCHEMA_VERSION, type WithId } from '../../../domain/api/collections';
import { addTopicResults } from '../../../domain/practice/mastery';
import type { OperationOf } from '../outbox/operations';
import type { Page, PageCursor } from '../queries/fetched';
import type { AccountConnection, Connection } from './connection';
import { getLinkedDocumentRef } from './linkedDocument';
import { runProfileTransaction } from './profile';
import { readDocument, readDocuments, readPage } from './reads';

function queryOwnDocuments({ db, userId }: AccountConnection, collectionName: string): Query {
  return query(collection(db, collectionName), where('userId', '==', userId));
}

/** Stores the attempt and adds its tallies to the profile's `topicResults`, atomically. */
export function saveSelfAttempt(
  connection: AccountConnection,
  { id, attempt, topicTallies }: OperationOf<'selfAttempt'>,
): Promise<void> {
  const { db, userId } = connection;
  return runProfileTransaction(connection, ({ topicResults = {} }, transaction) => {
    transaction.set(doc(db, COLLECTIONS.selfAttempts, id), {
      ...attempt,
      schemaVersion: SCHEMA_VERSION,
      userId,
      takenAt: Timestamp.fromMillis(attempt.takenAt),
    } satisfies SelfAttemptDocument<Timestamp>);
    return { topicResults: addTopicResults(topicResults, topicTallies, attempt.takenAt) };
  });
}

/** Newest first. */
export function fetchSelfAttemptPage(
  connection: AccountConnection,
  pageSize: number,
  cursor: PageCursor | null,
): Promise<Page<WithId<SelfAttemptDocument>>> {
  return readPage<SelfAttemptDocument>(
    connection,
    queryOwnDocuments(connection, COLLECTIONS.selfAttempts),
    { orderField: 'takenAt', direction: 'desc', pageSize, cursor },
  );
}

export function fetchSelfAttempt(
  connection: AccountConnection,
  attemptId: string,
): Promise<WithId<SelfAttemptDocument> | null> {
  const reference = getLinkedDocumentRef(connection, COLLECTIONS.selfAttempts, attemptId);
  return readDocument<SelfAttemptDocument>(connection, reference);
}

export async function fetchLastFlashcardSession(
  connection: AccountConnection,
): Promise<FlashcardSessionDocument | null> {
  const sessions = queryOwnDocuments(connection, COLLECTIONS.flashcardSessions);
  const [lastSession] = await readDocuments<FlashcardSessionDocument>(
    connection,
    query(sessions, orderBy('endedAt', 'desc'), limit(1)),
  );
  return lastSession ?? null;
}

export function fetchReviewsSyncedSince(
  connection: AccountConnection,
  syncedAt: number,
): Promise<WithId<ReviewDocument>[]> {
  const { db, userId } = connection;
  return readDocuments<ReviewDocument>(
    connection,
    query(
      collection(db, COLLECTIONS.users, userId, COLLECTIONS.reviews),
      where('syncedAt', '>=', Timestamp.fromMillis(syncedAt)),
    ),
  );
}

/** The `topics` documents published after `revision`, not yet validated. */
export function fetchTopicsAfter(connection: Connection, revision: number): Promise<unknown[]> {
  const topics = collection(connection.db, COLLECTIONS.topics);
  return readDocuments(connection, query(topics, where('revision', '>', revision)));
}
