import { GrpcStatus, Timestamp } from 'firebase-admin/firestore';

import { SCHEMA_VERSION } from '../../../domain/api/collections';
import { deleteJoinCode } from '../classes/joinCodes';
import { removeTeacher } from '../classes/removeTeacher';
import type { ServerContext } from '../core/context';
import { hasErrorCode, queryDocuments, readDocument } from '../core/firestore';
import { deleteClass } from './deleteClass';
import { deleteDocuments } from './deleteDocuments';

async function ensureTombstone({ db, getNow }: ServerContext, userId: string): Promise<void> {
  const requestedAt = Timestamp.fromMillis(getNow());
  try {
    await db.deletions
      .doc(userId)
      .create({ schemaVersion: SCHEMA_VERSION, requestedAt, authDeletedAt: null });
  } catch (error) {
    if (!hasErrorCode(error, GrpcStatus.ALREADY_EXISTS)) throw error;
  }
}

/** The transaction on `teacherIds` makes exactly one of several departing teachers the last. */
async function deleteMembership(
  server: ServerContext,
  classId: string,
  userId: string,
): Promise<void> {
  const { db } = server;
  const classRef = db.classes.doc(classId);
  const orphanedClass = await db.firestore.runTransaction(async (transaction) => {
    const classroom = await readDocument(transaction, classRef);
    if (classroom?.teacherIds.includes(userId)) {
      if (classroom.teacherIds.length === 1) {
        deleteJoinCode(db, transaction, classroom);
        transaction.update(classRef, { deleting: true, joinCode: null });
        return classroom;
      }
      await removeTeacher(db, transaction, classroom, { classId, userId });
    }
    transaction.delete(db.getMembershipRef(classId, userId));
    return null;
  });
  if (orphanedClass) await deleteClass(server, classId, orphanedClass);
}

/** Deletes a user's children, classes and documents. Every step is idempotent. */
export async function deleteUserData(server: ServerContext, userId: string): Promise<void> {
  const { db } = server;
  await ensureTombstone(server, userId);

  const children = await queryDocuments(db.guardianships.where('guardianId', '==', userId));
  for (const { childId } of children) await deleteChildAccount(server, childId);

  const memberships = await queryDocuments(db.memberships.where('userId', '==', userId));
  for (const { classId } of memberships) await deleteMembership(server, classId, userId);

  await Promise.all([
    deleteDocuments(db.submissions.where('userId', '==', userId)),
    deleteDocuments(db.marks.where('userId', '==', userId)),
    deleteDocuments(db.selfAttempts.where('userId', '==', userId)),
    deleteDocuments(db.flashcardSessions.where('userId', '==', userId)),
    deleteDocuments(db.notifications.where('userId', '==', userId)),
    deleteDocuments(db.notifications.where('actorId', '==', userId)),
    deleteDocuments(db.deviceTokens.where('userId', '==', userId)),
    deleteDocuments(db.rateLimits.where('userId', '==', userId)),
    deleteDocuments(db.getReviewsRef(userId)),
  ]);
  await db.firestore
    .batch()
    .delete(db.users.doc(userId))
    .delete(db.guardianships.doc(userId))
    .commit();
}

export async function deleteAuthUser({ auth }: ServerContext, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (!hasErrorCode(error, 'auth/user-not-found')) throw error;
  }
}

/** No app calls `deleteUser` for a child, so the server deletes the Auth user as well. */
export async function deleteChildAccount(server: ServerContext, childId: string): Promise<void> {
  await deleteUserData(server, childId);
  await deleteAuthUser(server, childId);
}
