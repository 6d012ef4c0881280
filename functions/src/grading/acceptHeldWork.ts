import { ApiError } from '../../../domain/api/apiErrors';
import type { ParsedInput } from '../../../domain/api/contract';
import { runCallerTransaction } from '../core/caller';
import type { CallContext } from '../core/context';
import { requirePublishedQuiz } from '../quizzes/access';
import { readStudentRecords } from './studentRecords';

export function acceptHeldWork(
  context: CallContext,
  { quizId, userId }: ParsedInput<'acceptHeldWork'>,
): Promise<void> {
  const { db } = context;
  return runCallerTransaction(context, async (transaction) => {
    const quiz = await requirePublishedQuiz(context, transaction, quizId);
    const [record] = await readStudentRecords(db, transaction, quiz, [userId]);
    if (!record) throw new ApiError('submission_not_found');
    if (!record.submission.held) return;

    transaction.update(db.getSubmissionRef(quizId, userId), { held: null });
    transaction.update(db.getMembershipRef(quiz.classId, userId), {
      [`workStatuses.${quizId}`]: 'submitted',
    });
  });
}
