import { isDeepStrictEqual } from 'node:util';

import type { Transaction } from 'firebase-admin/firestore';

import { SCHEMA_VERSION } from '../../../domain/api/collections';
import type { QuizKey } from '../../../domain/classroom/documents';
import { attachKeys, correctMarking } from '../../../domain/classroom/grading';
import { getSavedMarking } from '../../../domain/classroom/marking';
import type { ServerContext } from '../core/context';
import { readDocuments } from '../core/firestore';
import type { QuizContent } from '../quizzes/quizContent';

interface KeyChange {
  quizId: string;
  previous: QuizContent;
  keys: QuizKey;
}

/**
 * Without this, a later release would score a response by a mark that followed the old key. Work
 * with no saved marks is corrected too, because such a mark may still be in a device's outbox.
 */
export async function correctUnreleasedMarks(
  { db, getNow }: ServerContext,
  transaction: Transaction,
  { quizId, previous, keys }: KeyChange,
): Promise<void> {
  const changedQuestions = attachKeys(previous.questions, keys).filter(
    ({ id, answerKeys }) => !isDeepStrictEqual(answerKeys, previous.keys[id]?.answerKeys),
  );
  if (changedQuestions.length === 0) return;

  const [savedMarks, ungraded] = await Promise.all([
    transaction.get(db.marks.where('quizId', '==', quizId)),
    transaction.get(db.submissions.where('quizId', '==', quizId).where('state', '==', 'submitted')),
  ]);
  const marksById = new Map(savedMarks.docs.map((snapshot) => [snapshot.id, snapshot.data()]));
  const ungradedIds = new Set(ungraded.docs.map(({ id }) => id));
  const gradedIds = [...marksById.keys()].filter((id) => !ungradedIds.has(id));
  const graded = await readDocuments(
    transaction,
    gradedIds.map((id) => db.submissions.doc(id)),
  );

  for (const submission of [...ungraded.docs.map((snapshot) => snapshot.data()), ...graded]) {
    if (!submission) continue;
    const { classId, userId, attempt, answers } = submission;
    const marksRef = db.getMarksRef(quizId, userId);
    const saved = getSavedMarking(submission, marksById.get(marksRef.id));
    const previousWork = { answers, keys: previous.keys };
    const marking = correctMarking(saved, changedQuestions, previousWork, getNow());
    if (isDeepStrictEqual(marking.editTimes, saved.editTimes ?? {})) continue;
    transaction.set(marksRef, {
      schemaVersion: SCHEMA_VERSION,
      classId,
      quizId,
      userId,
      attempt,
      ...marking,
    });
  }
}
