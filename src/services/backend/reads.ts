import {
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  queryEqual,
  refEqual,
  startAfter,
  Timestamp,
  type DocumentReference,
  type OrderByDirection,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import type { WithId } from '../../../domain/api/collections';
import type { Page, PageCursor } from '../queries/fetched';
import type { Connection } from './connection';
import { createFreshReader } from './freshReader';
import { convertTimestamps } from './timestamps';

export interface PageOptions<Document> {
  orderField: keyof Document & string;
  direction: OrderByDirection;
  pageSize: number;
  cursor: PageCursor | null;
}

const readQuerySnapshot = createFreshReader(
  (target: Query) => getDocsFromServer(target),
  queryEqual,
);
const readDocumentSnapshot = createFreshReader(
  (target: DocumentReference) => getDocFromServer(target),
  refEqual,
);

export function toDocument<Document>(snapshot: QueryDocumentSnapshot): WithId<Document> {
  const fields = convertTimestamps(snapshot.data({ serverTimestamps: 'estimate' })) as Document;
  return { ...fields, id: snapshot.id };
}

/** Rejects when offline, where `getDocs` would resolve with an empty list from the cache. */
async function readSnapshots(
  connection: Connection,
  documentQuery: Query,
): Promise<QueryDocumentSnapshot[]> {
  const { docs } = await readQuerySnapshot(documentQuery);
  connection.onDocumentsRead?.(Math.max(docs.length, 1));
  return docs;
}

export async function readDocument<Document>(
  connection: Connection,
  reference: DocumentReference,
): Promise<WithId<Document> | null> {
  const snapshot = await readDocumentSnapshot(reference);
  connection.onDocumentsRead?.(1);
  return snapshot.exists() ? toDocument<Document>(snapshot) : null;
}

export async function readDocuments<Document>(
  connection: Connection,
  documentQuery: Query,
): Promise<WithId<Document>[]> {
  return (await readSnapshots(connection, documentQuery)).map(toDocument<Document>);
}

function toCursor(snapshot: QueryDocumentSnapshot, orderField: string): PageCursor {
  const value = snapshot.get(orderField) as Timestamp | string | number | null;
  return {
    id: snapshot.id,
    value: value instanceof Timestamp ? [value.seconds, value.nanoseconds] : value,
  };
}

/** `filteredQuery` has filters only. Ties on `orderField` are ordered by document id. */
export async function readPage<Document>(
  connection: Connection,
  filteredQuery: Query,
  { orderField, direction, pageSize, cursor }: PageOptions<Document>,
): Promise<Page<WithId<Document>>> {
  let pageQuery = query(
    filteredQuery,
    orderBy(orderField, direction),
    orderBy(documentId(), direction),
    limit(pageSize),
  );
  if (cursor) {
    const value = Array.isArray(cursor.value) ? new Timestamp(...cursor.value) : cursor.value;
    pageQuery = query(pageQuery, startAfter(value, cursor.id));
  }
  const snapshots = await readSnapshots(connection, pageQuery);
  const lastSnapshot = snapshots[pageSize - 1];
  return {
    items: snapshots.map(toDocument<Document>),
    nextCursor: lastSnapshot ? toCursor(lastSnapshot, orderField) : null,
  };
}
