import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { COLLECTIONS, type WithId } from '../../../domain/api/collections';
import type { QuizDocument } from '../../../domain/classroom/documents';
import type { AccountConnection } from './connection';
import { readDocuments } from './reads';

/** Up to `maxCount` published and closed quizzes, newest first. */
export function fetchNewestQuizzes(
  connection: AccountConnection,
  classId: string,
  maxCount: number,
): Promise<WithId<QuizDocument>[]> {
  return readDocuments<QuizDocument>(
    connection,
    query(
      collection(connection.db, COLLECTIONS.quizzes),
      where('classId', '==', classId),
      where('state', 'in', ['published', 'closed']),
      orderBy('publishedAt', 'desc'),
      limit(maxCount),
    ),
  );
}
