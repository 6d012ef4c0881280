import { listStudentIds } from '../classes/memberships';
import type { ServerContext } from '../core/context';
import type { StoredQuiz, StoredSubmission } from '../core/database';
import { readDocument } from '../core/firestore';
import { notifyUsers } from './notifyUsers';

export interface DocumentUpdate<Document> {
  id: string;
  before: Document;
  after: Document;
}

export async function onQuizPublished(
  server: ServerContext,
  { id: quizId, before, after: quiz }: DocumentUpdate<StoredQuiz>,
): Promise<void> {
  if (before.state !== 'draft' || quiz.state !== 'published') return;
  const { db } = server;
  const classroom = await readDocument(db.firestore, db.classes.doc(quiz.classId));
  if (!classroom || classroom.deleting) return;

  await notifyUsers(server, await listStudentIds(db, quiz.classId), {
    kind: 'quiz_published',
    eventId: quizId,
    classId: quiz.classId,
    target: { targetType: 'quiz', targetId: quizId },
    params: { className: classroom.name, quizTitle: quiz.title },
  });
}

export async function onGradeReleased(
  server: ServerContext,
  { id: submissionId, before, after: submission }: DocumentUpdate<StoredSubmission>,
): Promise<void> {
  if (submission.gradeVersion <= before.gradeVersion) return;
  const { db } = server;
  const { classId, userId } = submission;
  const membership = await readDocument(db.firestore, db.getMembershipRef(classId, userId));
  if (membership?.status !== 'active') return;

  await notifyUsers(server, [userId], {
    kind: 'grade_released',
    eventId: `${submission.quizId}_${submission.gradeVersion}`,
    classId,
    target: { targetType: 'submission', targetId: submissionId },
    params: { className: membership.className, quizTitle: submission.quizTitle },
  });
}
