import { Timestamp } from 'firebase-admin/firestore';

import { ApiError } from '../../../domain/api/apiErrors';
import type { FunctionOutput, ParsedInput } from '../../../domain/api/contract';
import { getQuizProgress } from '../../../domain/classroom/quizProgress';
import { getEffectiveQuizState, wasRemindedRecently } from '../../../domain/classroom/quizState';
import { queryActiveMembers } from '../classes/memberships';
import type { CallContext } from '../core/context';
import { queryDocuments } from '../core/firestore';
import { notifyUsers } from '../notifications/notifyUsers';
import { requirePublishedQuiz } from './access';

export async function sendReminders(
  context: CallContext,
  { quizId }: ParsedInput<'sendReminders'>,
): Promise<FunctionOutput<'sendReminders'>> {
  const { db } = context;
  const now = context.getNow();
  const quiz = await requirePublishedQuiz(context, db.firestore, quizId);
  if (getEffectiveQuizState(quiz, now) === 'closed') throw new ApiError('quiz_closed');
  if (wasRemindedRecently(quiz, now)) throw new ApiError('already_reminded');

  const members = await queryDocuments(queryActiveMembers(db, quiz.classId));
  const { missingStudents } = getQuizProgress(quizId, members);
  if (!missingStudents[0]) return { remindedCount: 0 };

  const studentIds = missingStudents.map((student) => student.userId);
  await notifyUsers(context, studentIds, {
    kind: 'quiz_reminder',
    // Keyed by the previous reminder, so that simultaneous and interrupted calls share one id.
    eventId: `${quizId}_${quiz.remindedAt ?? 0}`,
    classId: quiz.classId,
    target: { targetType: 'quiz', targetId: quizId },
    params: { className: missingStudents[0].className, quizTitle: quiz.title },
  });
  await db.quizzes.doc(quizId).update({ remindedAt: Timestamp.fromMillis(now) });
  return { remindedCount: studentIds.length };
}
