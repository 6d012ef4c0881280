import { Timestamp } from 'firebase-admin/firestore';

import { ApiError } from '../../../domain/api/apiErrors';
import type { ParsedInput } from '../../../domain/api/contract';
import { isActiveStudent } from '../../../domain/classroom/quizProgress';
import { isDueDatePast } from '../../../domain/classroom/quizState';
import { runCallerTransaction } from '../core/caller';
import type { CallContext } from '../core/context';
import { notifyUsers } from '../notifications/notifyUsers';
import { requirePublishedQuiz } from '../quizzes/access';
import { readStudentRecords } from './studentRecords';

/** `attempt` rises only when the new answers arrive, so an unused retry changes nothing. */
export async function grantRetry(
  context: CallContext,
  { quizId, userId, dueAt }: ParsedInput<'grantRetry'>,
): Promise<void> {
  const { db } = context;
  if (isDueDatePast(dueAt, context.getNow())) throw new ApiError('due_date_past');

  const { submission, membership } = await runCallerTransaction(context, async (transaction) => {
    const quiz = await requirePublishedQuiz(context, transaction, quizId);
    const [record] = await readStudentRecords(db, transaction, quiz, [userId]);
    if (!record) throw new ApiError('submission_not_found');
    if (!isActiveStudent(record.membership)) throw new ApiError('member_not_found');

    const retryDueAt = Timestamp.fromMillis(dueAt);
    transaction.update(db.getSubmissionRef(quizId, userId), { retryDueAt });
    transaction.update(db.getMembershipRef(quiz.classId, userId), {
      [`retryDeadlines.${quizId}`]: retryDueAt,
    });
    return record;
  });

  await notifyUsers(context, [userId], {
    kind: 'retry_granted',
    eventId: `${quizId}_${submission.attempt}_${dueAt}`,
    classId: submission.classId,
    target: { targetType: 'quiz', targetId: quizId },
    params: { className: membership.className, quizTitle: submission.quizTitle },
  });
}
