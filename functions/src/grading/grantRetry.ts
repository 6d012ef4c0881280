import { Timestamp } from 'firebase-admin/firestore';

import { ApiError } from '../../../domain/api/apiErrors';
import type { ParsedInput } from '../../../domain/api/contract';
import { isActiveStudent } from '../../../domain/classroom/quizProgress';
import { isDueDatePast } from '../../../domain/classroom/quizState';
import { runCallerTransaction } from '../core/caller';
import type { CallContext } from '../core/context';
import { readDocument } from '../core/firestore';
import { notifyUsers } from '../notifications/notifyUsers';
import { requirePublishedQuiz } from '../quizzes/access';

/**
 * Gives one student a personal deadline: for a retry, or for the first attempt if nothing is handed
 * in. `attempt` rises only when the new answers arrive, so an unused retry changes nothing.
 */
export async function grantRetry(
  context: CallContext,
  { quizId, userId, dueAt }: ParsedInput<'grantRetry'>,
): Promise<void> {
  const { db } = context;
  if (isDueDatePast(dueAt, context.getNow())) throw new ApiError('due_date_past');

  const { quiz, submission, membership } = await runCallerTransaction(
    context,
    async (transaction) => {
      const quiz = await requirePublishedQuiz(context, transaction, quizId);
      const submissionRef = db.getSubmissionRef(quizId, userId);
      const membershipRef = db.getMembershipRef(quiz.classId, userId);
      const [submission, membership] = await Promise.all([
        readDocument(transaction, submissionRef),
        readDocument(transaction, membershipRef),
      ]);
      if (!membership || !isActiveStudent(membership)) throw new ApiError('member_not_found');

      const retryDueAt = Timestamp.fromMillis(dueAt);
      if (submission) transaction.update(submissionRef, { retryDueAt });
      transaction.update(membershipRef, {
        [`retryDeadlines.${quizId}`]: retryDueAt,
        ...(submission && { [`retryAttempts.${quizId}`]: submission.attempt + 1 }),
      });
      return { quiz, submission, membership };
    },
  );

  await notifyUsers(context, [userId], {
    kind: submission ? 'retry_granted' : 'deadline_extended',
    eventId: `${quizId}_${submission?.attempt ?? 0}_${dueAt}`,
    classId: quiz.classId,
    target: { targetType: 'quiz', targetId: quizId },
    params: { className: membership.className, quizTitle: quiz.title },
  });
}
