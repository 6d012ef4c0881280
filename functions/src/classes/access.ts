import { ApiError } from '../../../domain/api/apiErrors';
import type { CallContext } from '../core/context';
import type { StoredClass } from '../core/database';
import { readDocument, type Reader } from '../core/firestore';

/** Returns a class that the caller teaches, even if it is archived. */
export async function requireTaughtClass(
  { db, caller }: CallContext,
  reader: Reader,
  classId: string,
): Promise<StoredClass> {
  const classroom = await readDocument(reader, db.classes.doc(classId));
  if (!classroom?.teacherIds.includes(caller.userId) || classroom.deleting) {
    throw new ApiError('not_teacher');
  }
  return classroom;
}

export async function requireWritableClass(
  context: CallContext,
  reader: Reader,
  classId: string,
): Promise<StoredClass> {
  const classroom = await requireTaughtClass(context, reader, classId);
  if (classroom.archived) throw new ApiError('class_archived');
  return classroom;
}
