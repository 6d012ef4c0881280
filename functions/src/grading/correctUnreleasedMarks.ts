import { isDeepStrictEqual } from 'node:util';

import type { Transaction } from 'firebase-admin/firestore';

import type { QuizKey } from '../../../domain/classroom/documents';
import { attachKeys, correctMarking } from '../../../domain/classroom/grading';
import type { ServerContext } from '../core/context';
import { readDocuments } from '../core/firestore';
import type { QuizContent } from '../quizzes/quizContent';

interface KeyChange {
  quizId: string;
  previous: QuizContent;
  keys: QuizKey;
}

/** Without this, a later release would score a response by a mark that followed the old key. */
export async function correctUnreleasedMarks(
  { db, getNow }: ServerContext,
  transaction: Transaction,
  { quizId, previous, keys }: KeyChange,
): Promise<void> {
  const changedQuestions = attachKeys(previous.questions, keys).filter(
    ({ id, answerKeys }) => !isDeepStrictEqual(answerKeys, previous.keys[id]?.answerKeys),
  );
  if (changedQuestions.length === 0) return;

  const { docs } = await transaction.get(db.marks.where('quizId', '==', quizId));
  const submissions = await readDocuments(
    transaction,
    docs.map((snapshot) => db.getSubmissionRef(quizId, snapshot.data().userId)),
  );
  docs.forEach((snapshot, index) => {
    const unreleased = snapshot.data();
    const submission = submissions[index];
    if (submission?.attempt !== unreleased.attempt) return;
    const previousWork = { answers: submission.answers, keys: previous.keys };
    const { marks, editTimes } = correctMarking(
      unreleased,
      changedQuestions,
      previousWork,
      getNow(),
    );
    if (!isDeepStrictEqual(editTimes, unreleased.editTimes))
      transaction.update(snapshot.ref, { marks, editTimes });
  });
}
