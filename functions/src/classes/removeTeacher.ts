import type { Transaction } from 'firebase-admin/firestore';

import type { Database, StoredClass, StoredMembership } from '../core/database';

/**
 * Passes a departing teacher's quizzes and ownership to a remaining teacher. It reads, so it must
 * precede the transaction's other writes.
 */
export async function removeTeacher(
  db: Database,
  transaction: Transaction,
  classroom: StoredClass,
  { classId, userId }: Pick<StoredMembership, 'classId' | 'userId'>,
): Promise<void> {
  const teacherIds = classroom.teacherIds.filter((teacherId) => teacherId !== userId);
  const ownerId = classroom.ownerId === userId ? teacherIds[0] : classroom.ownerId;
  if (!ownerId) throw new Error(`Cannot remove the last teacher of class ${classId}.`);

  const authoredQuizzes = await transaction.get(
    db.quizzes.where('classId', '==', classId).where('authorId', '==', userId).select(),
  );
  transaction.update(db.classes.doc(classId), { teacherIds, ownerId });
  for (const quiz of authoredQuizzes.docs) transaction.update(quiz.ref, { authorId: ownerId });
}
