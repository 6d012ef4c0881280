import { doc, type DocumentReference } from 'firebase/firestore';
import { idSchema } from '../../../domain/api/commonFields';
import { AppError } from '../errors';
import type { Connection } from './connection';

/** For an `id` that may come from a link. Throws `not_found` if `id` is malformed. */
export function getLinkedDocumentRef(
  { db }: Connection,
  collectionName: string,
  id: string,
): DocumentReference {
  if (!idSchema.safeParse(id).success) throw new AppError('not_found');
  return doc(db, collectionName, id);
}
