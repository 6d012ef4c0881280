import {
  doc,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  type FieldValue,
} from 'firebase/firestore';
import type { FlashcardSessionDocument, ReviewDocument } from '../../../domain/account/documents';
import { COLLECTIONS, SCHEMA_VERSION } from '../../../domain/api/collections';
import { isAccessLost, toErrorCode } from '../errors';
import type { Operation, OperationOf } from '../outbox/operations';
import type { SendResult } from '../outbox/outbox';
import { callFunction } from './callFunction';
import type { AccountConnection } from './connection';
import { saveSelfAttempt } from './practice';
import { saveMarkChanges } from './grading';
import { addPracticeDay, changeProfile, createProfile } from './profile';
import { readDocument } from './reads';
import { saveDraftChanges } from './saveDraftChanges';

async function submitQuiz(
  connection: AccountConnection,
  { quizId, attemptId, isFirstAttempt, attempt, submittedAt, responses }: OperationOf<'submission'>,
): Promise<void> {
  const { userId } = connection;
  const input = { quizId, userId, attemptId, isFirstAttempt, attempt, submittedAt, responses };
  await callFunction(connection, 'submitQuiz', input);
}

function saveFlashcardSession(
  { db, userId }: AccountConnection,
  { id, session }: OperationOf<'flashcardSession'>,
): Promise<void> {
  return setDoc(doc(db, COLLECTIONS.flashcardSessions, id), {
    ...session,
    schemaVersion: SCHEMA_VERSION,
    userId,
    endedAt: Timestamp.fromMillis(session.endedAt),
  } satisfies FlashcardSessionDocument<Timestamp>);
}

async function saveReview(
  connection: AccountConnection,
  { itemId, review }: OperationOf<'review'>,
): Promise<void> {
  const { db, userId } = connection;
  const reference = doc(db, COLLECTIONS.users, userId, COLLECTIONS.reviews, itemId);
  try {
    await setDoc(reference, {
      ...review,
      schemaVersion: SCHEMA_VERSION,
      reviewedAt: Timestamp.fromMillis(review.reviewedAt),
      syncedAt: serverTimestamp(),
    } satisfies ReviewDocument<Timestamp | FieldValue>);
  } catch (error) {
    if (toErrorCode(error) !== 'forbidden') throw error;
    // The rules deny a review that is older than the stored one, which counts as delivered.
    const storedReview = await readDocument<ReviewDocument>(connection, reference);
    if (!storedReview || storedReview.reviewedAt < review.reviewedAt) throw error;
  }
}

async function markNotificationRead(
  { db }: AccountConnection,
  notificationId: string,
): Promise<void> {
  try {
    await updateDoc(doc(db, COLLECTIONS.notifications, notificationId), { read: true });
  } catch (error) {
    // A notification that has expired or was deleted needs no mark.
    if (!isAccessLost(error)) throw error;
  }
}

/** Every operation is safe to send again. */
export function sendOperation(
  connection: AccountConnection,
  operation: Operation,
): Promise<SendResult> {
  switch (operation.kind) {
    case 'profileCreation':
      return createProfile(connection, operation.user);
    case 'profileChange':
      return changeProfile(connection, operation);
    case 'practiceDay':
      return addPracticeDay(connection, operation.day);
    case 'submission':
      return submitQuiz(connection, operation);
    case 'selfAttempt':
      return saveSelfAttempt(connection, operation);
    case 'flashcardSession':
      return saveFlashcardSession(connection, operation);
    case 'review':
      return saveReview(connection, operation);
    case 'notificationRead':
      return markNotificationRead(connection, operation.notificationId);
    case 'draftChanges':
      return saveDraftChanges(connection, operation);
    case 'markChanges':
      return saveMarkChanges(connection, operation);
  }
}
