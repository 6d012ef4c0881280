import { onSnapshot, type DocumentReference, type Query } from 'firebase/firestore';
import type { WithId } from '../../../domain/api/collections';
import type { Unsubscribe, ValueListener } from '../queries/fetched';
import type { Connection } from './connection';
import { toDocument } from './reads';

/** Snapshots from the cache are skipped, so the server's confirmation of one must be reported. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function watchDocument<Document>(
  connection: Connection,
  reference: DocumentReference,
  { onValue, onError }: ValueListener<WithId<Document> | null>,
): Unsubscribe {
  return onSnapshot(reference, LISTEN_OPTIONS, {
    next(snapshot) {
      if (snapshot.metadata.fromCache) return;
      if (!snapshot.metadata.hasPendingWrites) connection.onDocumentsRead?.(1);
      onValue(snapshot.exists() ? toDocument<Document>(snapshot) : null);
    },
    error: onError,
  });
}

export function watchDocuments<Document>(
  connection: Connection,
  documentQuery: Query,
  { onValue, onError }: ValueListener<WithId<Document>[]>,
): Unsubscribe {
  let isFirstSnapshot = true;
  // Only changed documents are converted again, since a large result takes long to convert.
  const documentsById = new Map<string, WithId<Document>>();
  return onSnapshot(documentQuery, LISTEN_OPTIONS, {
    next(snapshot) {
      for (const { type, doc } of snapshot.docChanges()) {
        if (type === 'removed') documentsById.delete(doc.id);
        else documentsById.set(doc.id, toDocument<Document>(doc));
      }
      if (snapshot.metadata.fromCache) return;
      connection.onDocumentsRead?.(
        isFirstSnapshot ? Math.max(snapshot.size, 1) : snapshot.docChanges().length,
      );
      isFirstSnapshot = false;
      onValue(snapshot.docs.flatMap(({ id }) => documentsById.get(id) ?? []));
    },
    error: onError,
  });
}
