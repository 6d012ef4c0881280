import { Timestamp } from 'firebase-admin/firestore';

import type { WithId } from '../../../domain/api/collections';
import type { FunctionOutput, ParsedInput } from '../../../domain/api/contract';
import type { DraftQuestion, QuizKey } from '../../../domain/classroom/documents';
import { buildDraftQuiz, buildQuestionDocument } from '../../../domain/classroom/draft';
import { requireTaughtClass, requireWritableClass } from '../classes/access';
import { runCallerTransaction } from '../core/caller';
import type { CallContext } from '../core/context';
import { readDocument } from '../core/firestore';
import { deriveId } from '../core/ids';
import { requireQuiz } from './access';
import { readUnrejectedQuestions } from './quizContent';

function applyCorrections(
  questions: readonly WithId<DraftQuestion>[],
  keys: QuizKey,
): WithId<DraftQuestion>[] {
  return questions.flatMap((question) => {
    const key = keys[question.id];
    if (!key) return question;
    return key.voided
      ? []
      : { ...question, answerKeys: key.answerKeys, explanation: key.explanation };
  });
}

/** The source may be in an archived class. The copy has no due date. */
export async function copyQuiz(
  context: CallContext,
  { requestId, quizId: sourceId, classId }: ParsedInput<'copyQuiz'>,
): Promise<FunctionOutput<'copyQuiz'>> {
  const { db, caller } = context;
  const quizId = deriveId(context, 'quiz', requestId, sourceId, classId);

  await runCallerTransaction(context, async (transaction) => {
    const source = await requireQuiz(db, transaction, sourceId);
    await requireTaughtClass(context, transaction, source.classId);
    await requireWritableClass(context, transaction, classId);
    if (await readDocument(transaction, db.quizzes.doc(quizId))) return;

    const questions = await readUnrejectedQuestions(db, transaction, sourceId);
    const key = await readDocument(transaction, db.getKeyRef(sourceId));
    const { title, topicId, difficulty } = source;
    const createdAt = Timestamp.fromMillis(context.getNow());
    transaction.create(
      db.quizzes.doc(quizId),
      buildDraftQuiz({ classId, authorId: caller.userId, title, topicId, difficulty, createdAt }),
    );
    applyCorrections(questions, key?.keys ?? {}).forEach((question, order) => {
      const questionRef = db.getQuestionsRef(quizId).doc(question.id);
      transaction.create(questionRef, buildQuestionDocument(question, quizId, order));
    });
  });
  return { quizId };
}
