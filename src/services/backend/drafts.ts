import {
  collection,
  doc,
  orderBy,
  query,
  Timestamp,
  writeBatch,
  type DocumentReference,
} from 'firebase/firestore';
import { COLLECTIONS } from '../../../domain/api/collections';
import type { QuestionDocument, QuizSettings } from '../../../domain/classroom/documents';
import {
  buildDraftQuiz,
  buildQuestionDocument,
  needsReview,
} from '../../../domain/classroom/draft';
import type { DraftChanges, OrderedQuestion } from '../../../domain/classroom/draftChanges';
import { buildUpdateChanges } from '../../../domain/classroom/draftEdits';
import type { OperationOf } from '../outbox/operations';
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

function toStoredSettings({
  dueAt,
  ...settings
}: Partial<QuizSettings>): Partial<QuizSettings<Timestamp>> {
  if (dueAt === undefined) return settings;
  return { ...settings, dueAt: dueAt === null ? null : Timestamp.fromMillis(dueAt) };
}

function commitChanges(
  quizRef: DocumentReference,
  { creation, settings = {}, questions = {} }: DraftChanges,
): Promise<void> {
  const batch = writeBatch(quizRef.firestore);
  if (creation) {
    const createdAt = Timestamp.fromMillis(creation.createdAt);
    batch.set(quizRef, buildDraftQuiz({ ...creation, ...toStoredSettings(settings), createdAt }));
  } else if (Object.keys(settings).length > 0) {
    batch.update(quizRef, toStoredSettings(settings));
  }
  for (const [questionId, question] of Object.entries(questions)) {
    const questionRef = doc(quizRef, COLLECTIONS.questions, questionId);
    if (question)
      batch.set(questionRef, buildQuestionDocument(question, quizRef.id, question.order));
    else batch.delete(questionRef);
  }
  return batch.commit();
}

export async function saveDraftChanges(
  { db }: AccountConnection,
  { quizId, changes }: OperationOf<'draftChanges'>,
): Promise<void> {
  const quizRef = doc(db, COLLECTIONS.quizzes, quizId);
  // The rules accept a new drafted question only as pending, so one that was reviewed before its
  // first delivery takes two commits.
  const pendingVersions = (changes.createdQuestionIds ?? [])
    .flatMap((questionId) => changes.questions?.[questionId] ?? [])
    .filter(({ source, reviewState }) => needsReview(source) && reviewState !== 'pending')
    .map((question): OrderedQuestion => ({ ...question, reviewState: 'pending' }));
  if (pendingVersions.length > 0) {
    await commitChanges(quizRef, { ...changes, ...buildUpdateChanges(pendingVersions) });
  }
  await commitChanges(quizRef, changes);
}
