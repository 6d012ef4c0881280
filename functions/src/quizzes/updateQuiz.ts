import { Timestamp } from 'firebase-admin/firestore';

import { ApiError } from '../../../domain/api/apiErrors';
import { SCHEMA_VERSION } from '../../../domain/api/collections';
import type { ParsedInput } from '../../../domain/api/contract';
import { MAX_TIME } from '../../../domain/api/time';
import { isDraftEmpty } from '../../../domain/classroom/draftEdits';
import { isDueDatePast } from '../../../domain/classroom/quizState';
import { requireWritableClass } from '../classes/access';
import { runCallerTransaction } from '../core/caller';
import type { CallContext } from '../core/context';
import { readDocument } from '../core/firestore';
import { requirePublishedQuiz } from './access';

export function closeQuiz(context: CallContext, quizId: string): Promise<void> {
  return runCallerTransaction(context, async (transaction) => {
    const quiz = await requirePublishedQuiz(context, transaction, quizId);
    const closesAt = Timestamp.fromMillis(Math.min(context.getNow(), quiz.closesAt ?? MAX_TIME));
    transaction.update(context.db.quizzes.doc(quizId), { state: 'closed', closesAt });
  });
}

function setDueAt(context: CallContext, quizId: string, dueAt: number | null): Promise<void> {
  return runCallerTransaction(context, async (transaction) => {
    const quiz = await requirePublishedQuiz(context, transaction, quizId);
    if (isDueDatePast(dueAt, context.getNow())) throw new ApiError('due_date_past');

    const closesAt = dueAt ?? MAX_TIME;
    transaction.update(context.db.quizzes.doc(quizId), {
      state: 'published',
      dueAt: dueAt === null ? null : Timestamp.fromMillis(dueAt),
      closesAt: Timestamp.fromMillis(closesAt),
      latestDueAt: Timestamp.fromMillis(Math.max(closesAt, quiz.latestDueAt ?? 0)),
    });
  });
}

/** One transaction, so that a simultaneous publish never sees only some of the questions. */
function deleteDraft(
  context: CallContext,
  { action, quizId }: ParsedInput<'updateQuiz'>,
): Promise<void> {
  const quizRef = context.db.quizzes.doc(quizId);
  return runCallerTransaction(context, async (transaction) => {
    const quiz = await readDocument(transaction, quizRef);
    if (!quiz) return;
    await requireWritableClass(context, transaction, quiz.classId);
    if (quiz.state !== 'draft') throw new ApiError('quiz_not_draft');

    const questions = await transaction.get(context.db.getQuestionsRef(quizId).select());
    const isAutomatic = action === 'deleteDraftIfEmpty';
    if (isAutomatic && !isDraftEmpty({ quiz, questions: questions.docs })) return;

    const isChosenByAuthor = !isAutomatic && quiz.authorId === context.caller.userId;
    for (const question of questions.docs) transaction.delete(question.ref);
    transaction.delete(quizRef);
    transaction.set(context.db.deletedDrafts.doc(quizId), {
      schemaVersion: SCHEMA_VERSION,
      classId: quiz.classId,
      authorDeletedAt: isChosenByAuthor ? Timestamp.fromMillis(context.getNow()) : null,
    });
  });
}

export function updateQuiz(context: CallContext, input: ParsedInput<'updateQuiz'>): Promise<void> {
  switch (input.action) {
    case 'close':
      return closeQuiz(context, input.quizId);
    case 'setDueAt':
      return setDueAt(context, input.quizId, input.dueAt);
    case 'deleteDraft':
    case 'deleteDraftIfEmpty':
      return deleteDraft(context, input);
  }
}
