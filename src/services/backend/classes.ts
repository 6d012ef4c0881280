import { COLLECTIONS, type WithId } from '../../../domain/api/collections';
import type { ClassDocument } from '../../../domain/classroom/documents';
import type { AccountConnection } from './connection';
import { getLinkedDocumentRef } from './linkedDocument';
import { readDocument } from './reads';

export function fetchClass(
  connection: AccountConnection,
  classId: string,
): Promise<WithId<ClassDocument> | null> {
  const classRef = getLinkedDocumentRef(connection, COLLECTIONS.classes, classId);
  return readDocument<ClassDocument>(connection, classRef);
}
