import {
  doc,
  runTransaction,
  Timestamp,
  writeBatch,
  type DocumentReference,
  type Transaction,
} from 'firebase/firestore';
import { COLLECTIONS } from '../../../domain/api/collections';
import type {
  DeletedDraftDocument,
  QuestionDocument,
  QuizDocument,
} from '../../../domain/classroom/documents';
import {
  buildDraftQuiz,
  buildQuestionDocument,
  needsReview,
} from '../../../domain/classroom/draft';
import {
  applyDraftChanges,
  getCreatedDraft,
  listChangedQuestionIds,
  type OrderedQuestion,
  type QuizDraft,
} from '../../../domain/classroom/draftChanges';
import { AppError, toErrorCode } from '../errors';
import type { OperationOf } from '../outbox/operations';
import type { SendResult } from '../outbox/outbox';
import type { AccountConnection } from './connection';
import { readDocument, toDocument } from './reads';

type DraftOperation = OperationOf<'draftChanges'>;

function getQuestionRef(
  { db }: AccountConnection,
  quizId: string,
  questionId: string,
): DocumentReference {
  return doc(db, COLLECTIONS.quizzes, quizId, COLLECTIONS.questions, questionId);
}

function hasQuestion(draft: QuizDraft | null, questionId: string): boolean {
  return draft !== null && draft.questions.some(({ id }) => id === questionId);
}

function getNextRevision(stored: QuizDraft | null): number {
  return stored ? (stored.quiz.revision ?? 0) + 1 : 0;
}

/** The rules deny reading a missing quiz or tombstone. */
function treatDenialAsMissing(error: unknown): null {
  if (toErrorCode(error) !== 'forbidden') throw error;
  return null;
}

async function readAffectedDocuments(
  connection: AccountConnection,
  transaction: Transaction,
  { quizId, changes }: DraftOperation,
): Promise<QuizDraft | null> {
  const quizSnapshot = await transaction.get(doc(connection.db, COLLECTIONS.quizzes, quizId));
  if (!quizSnapshot.exists()) return null;
  const quiz = toDocument<QuizDocument>(quizSnapshot);

  // A first insertion has nothing to merge with, so an import reads no question.
  const unwrittenIds = (changes.createdQuestionIds ?? []).filter(
    (id) => changes.questions?.[id] && !quiz.editTimes?.[id],
  );
  const snapshots = await Promise.all(
    listChangedQuestionIds(changes)
      .filter((id) => !unwrittenIds.includes(id))
      .map((id) => transaction.get(getQuestionRef(connection, quizId, id))),
  );
  connection.onDocumentsRead?.(1 + snapshots.length);
  const questions = snapshots.flatMap((snapshot) =>
    snapshot.exists() ? toDocument<QuestionDocument>(snapshot) : [],
  );
  return { quiz, questions };
}

/**
 * The quiz, with only the questions that `operation` changes. Unlike a transaction, a plain read
 * includes unacknowledged writes, and is answered by the draft's listeners, which can lag.
 */
function readStoredDraft(
  connection: AccountConnection,
  operation: DraftOperation,
): Promise<QuizDraft | null> {
  return runTransaction(connection.db, (transaction) =>
    readAffectedDocuments(connection, transaction, operation),
  ).catch(treatDenialAsMissing);
}

/** Whether the author chose to delete the draft after making all of `changes`. */
async function isSupersededByDeletion(
  connection: AccountConnection,
  { quizId, changes }: DraftOperation,
): Promise<boolean> {
  const reference = doc(connection.db, COLLECTIONS.deletedDrafts, quizId);
  const tombstone = await readDocument<DeletedDraftDocument>(connection, reference).catch(
    treatDenialAsMissing,
  );
  const deletedAt = tombstone?.authorDeletedAt;
  if (!deletedAt) return false;
  return Object.values(changes.editTimes ?? {}).every((editTime) => editTime <= deletedAt);
}

/**
 * Replaces `stored` with `draft`, and returns it with its new `revision`. The draft's listeners
 * reflect a batch at once, unlike a transaction.
 */
async function commitDraft(
  connection: AccountConnection,
  stored: QuizDraft | null,
  draft: QuizDraft,
): Promise<QuizDraft> {
  const { quiz, questions } = draft;
  const { title, topicId, difficulty, editTimes } = quiz;
  const dueAt = quiz.dueAt === null ? null : Timestamp.fromMillis(quiz.dueAt);
  const revision = getNextRevision(stored);
  const quizRef = doc(connection.db, COLLECTIONS.quizzes, quiz.id);
  const batch = writeBatch(connection.db);

  if (stored) {
    batch.update(quizRef, { title, topicId, difficulty, dueAt, editTimes, revision });
  } else {
    const createdAt = Timestamp.fromMillis(quiz.createdAt);
    batch.set(quizRef, { ...buildDraftQuiz({ ...quiz, dueAt, createdAt }), editTimes });
  }
  for (const question of questions) {
    if (stored?.questions.includes(question)) continue;
    const questionRef = getQuestionRef(connection, quiz.id, question.id);
    batch.set(questionRef, buildQuestionDocument(question, quiz.id, question.order));
  }
  for (const { id } of stored?.questions ?? []) {
    if (!hasQuestion(draft, id)) batch.delete(getQuestionRef(connection, quiz.id, id));
  }
  await batch.commit();
  return { quiz: { ...quiz, revision }, questions };
}

/** The rules accept a new drafted question only as pending, so a reviewed one takes two commits. */
async function commitChanges(
  connection: AccountConnection,
  stored: QuizDraft | null,
  { quizId, changes }: DraftOperation,
): Promise<void> {
  const baseDraft = stored ?? getCreatedDraft(quizId, changes);
  if (!baseDraft) throw new AppError('forbidden');
  const draft = applyDraftChanges(baseDraft, changes);

  function isNewAndReviewed({ id, source, reviewState }: OrderedQuestion): boolean {
    return needsReview(source) && reviewState !== 'pending' && !hasQuestion(stored, id);
  }

  let committed = stored;
  if (draft.questions.some(isNewAndReviewed)) {
    const questions = draft.questions.map((question): OrderedQuestion =>
      isNewAndReviewed(question) ? { ...question, reviewState: 'pending' } : question,
    );
    committed = await commitDraft(connection, stored, { ...draft, questions });
  }
  await commitDraft(connection, committed, draft);
}

/** Changes to a deleted draft are refused, unless `isSupersededByDeletion` holds. */
export async function saveDraftChanges(
  connection: AccountConnection,
  operation: DraftOperation,
): Promise<SendResult> {
  const stored = await readStoredDraft(connection, operation);
  try {
    await commitChanges(connection, stored, operation);
  } catch (error) {
    if (toErrorCode(error) !== 'forbidden') throw error;
    const latest = await readStoredDraft(connection, operation);
    const hasConflict = latest !== null && getNextRevision(latest) !== getNextRevision(stored);
    if (hasConflict) return saveDraftChanges(connection, operation);
    if (latest || !(await isSupersededByDeletion(connection, operation))) throw error;
    return 'discarded';
  }
}
