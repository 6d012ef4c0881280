import { listStudentIds } from '../classes/memberships';
import { splitIntoChunks } from '../core/arrays';
import type { ServerContext } from '../core/context';
import type { Database, StoredClass } from '../core/database';
import { notifyUsers } from '../notifications/notifyUsers';
import { deleteDocuments } from './deleteDocuments';

const CONCURRENT_QUIZ_COUNT = 10;

async function deleteQuiz(db: Database, quizId: string): Promise<void> {
  await deleteDocuments(db.getQuestionsRef(quizId));
  await db.firestore
    .batch()
    .delete(db.getPaperRef(quizId))
    .delete(db.getKeyRef(quizId))
    .delete(db.quizzes.doc(quizId))
    .commit();
}

/**
 * Deletes a class that is marked `deleting`. Students' memberships go first, which stops new
 * submissions. The class and its last teacher's membership go last, so a later call can resume.
 */
export async function deleteClass(
  server: ServerContext,
  classId: string,
  classroom: StoredClass,
): Promise<void> {
  const { db } = server;
  await notifyUsers(server, await listStudentIds(db, classId), {
    kind: 'class_deleted',
    eventId: classId,
    classId,
    target: { targetType: 'classes', targetId: classId },
    params: { className: classroom.name },
  });

  await deleteDocuments(
    db.memberships.where('classId', '==', classId).where('role', '==', 'student'),
  );
  await deleteDocuments(db.submissions.where('classId', '==', classId));
  await deleteDocuments(db.marks.where('classId', '==', classId));
  await deleteDocuments(db.deletedDrafts.where('classId', '==', classId));

  const quizzes = await db.quizzes.where('classId', '==', classId).select().get();
  for (const chunk of splitIntoChunks(quizzes.docs, CONCURRENT_QUIZ_COUNT)) {
    await Promise.all(chunk.map((quiz) => deleteQuiz(db, quiz.id)));
  }

  await db.firestore
    .batch()
    .delete(db.classes.doc(classId))
    .delete(db.getMembershipRef(classId, classroom.ownerId))
    .commit();
}
