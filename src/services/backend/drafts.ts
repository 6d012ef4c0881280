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
import type {
  QuestionDocument,
  QuizDocument,
  QuizSettings,
} from '../../../domain/classroom/documents';
import {
  buildDraftQuiz,
  buildQuestionDocument,
  needsReview,
} from '../../../domain/classroom/draft';
import {
  omitStaleDraftChanges,
  type DraftChanges,
  type OrderedQuestion,
} from '../../../domain/classroom/draftChanges';
import { buildUpdateChanges } from '../../../domain/classroom/draftEdits';
import { toErrorCode } from '../errors';
import type { OperationOf } from '../outbox/operations';
import type { Unsubscribe, ValueListener } from '../queries/fetched';
import type { AccountConnection } from './connection';
import { getLinkedDocumentRef } from './linkedDocument';
import { watchDocuments } from './listeners';
import { readDocument } from './reads';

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
  { creation, settings = {}, questions = {}, editTimes = {} }: DraftChanges,
): Promise<void> {
  const batch = writeBatch(quizRef.firestore);
  if (creation) {
    const createdAt = Timestamp.fromMillis(creation.createdAt);
    const quiz = buildDraftQuiz({ ...creation, ...toStoredSettings(settings), createdAt });
    batch.set(quizRef, { ...quiz, editTimes });
  } else {
    batch.update(quizRef, { ...toStoredSettings(settings), editTimes });
  }
  for (const [questionId, question] of Object.entries(questions)) {
    const questionRef = doc(quizRef, COLLECTIONS.questions, questionId);
    if (question)
      batch.set(questionRef, buildQuestionDocument(question, quizRef.id, question.order));
    else batch.delete(questionRef);
  }
  return batch.commit();
}

/** The rules accept a new drafted question only as pending, so a reviewed one takes two commits. */
async function commitWithNewQuestions(
  quizRef: DocumentReference,
  changes: DraftChanges,
  newQuestionIds: readonly string[],
): Promise<void> {
  const pendingVersions = newQuestionIds
    .flatMap((questionId) => changes.questions?.[questionId] ?? [])
    .filter(({ source, reviewState }) => needsReview(source) && reviewState !== 'pending')
    .map((question): OrderedQuestion => ({ ...question, reviewState: 'pending' }));
  if (pendingVersions.length > 0) {
    await commitChanges(quizRef, { ...changes, ...buildUpdateChanges(pendingVersions) });
  }
  await commitChanges(quizRef, changes);
}

/** Omits the edits that another device has superseded. */
async function resolveChanges(
  connection: AccountConnection,
  quizRef: DocumentReference,
  changes: DraftChanges,
): Promise<DraftChanges> {
  try {
    const quiz = await readDocument<QuizDocument>(connection, quizRef);
    return quiz ? omitStaleDraftChanges(changes, quiz) : changes;
  } catch (error) {
    // The rules deny reading a quiz that does not exist yet.
    if (changes.creation && toErrorCode(error) === 'forbidden') return changes;
    throw error;
  }
}

/** Uses batches, which the draft's listeners reflect at once, unlike a transaction. */
export async function saveDraftChanges(
  connection: AccountConnection,
  operation: OperationOf<'draftChanges'>,
): Promise<void> {
  const quizRef = doc(connection.db, COLLECTIONS.quizzes, operation.quizId);
  const changes = await resolveChanges(connection, quizRef, operation.changes);
  try {
    await commitWithNewQuestions(quizRef, changes, changes.createdQuestionIds ?? []);
  } catch (error) {
    if (toErrorCode(error) !== 'forbidden') throw error;
    // A question that another device deleted before this edit is new to the server.
    await commitWithNewQuestions(quizRef, changes, Object.keys(changes.questions ?? {}));
  }
}
