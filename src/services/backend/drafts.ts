import { collection, orderBy, query } from 'firebase/firestore';
import { COLLECTIONS } from '../../../domain/api/collections';
import type { QuestionDocument } from '../../../domain/classroom/documents';
import type { OrderedQuestion } from '../../../domain/classroom/draftChanges';
import type { Unsubscribe, ValueListener } from '../queries/fetched';
import type { AccountConnection } from './connection';
import { getLinkedDocumentRef } from './linkedDocument';
import { watchDocuments } from './listeners';

export function watchDraftQuestions(
  connection: AccountConnection,
  quizId: string,
  listener: ValueListener<OrderedQuestion[]>,
): Unsubscribe {
  const quizRef = getLinkedDocumentRef(connection, COLLECTIONS.quizzes, quizId);
  const questions = query(collection(quizRef, COLLECTIONS.questions), orderBy('order'));
  return watchDocuments<QuestionDocument>(connection, questions, listener);
}
