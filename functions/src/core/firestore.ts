import {
  Timestamp,
  type DocumentReference,
  type Query,
  type DocumentData,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';

/** A `Transaction` or the `Firestore` instance. */
export interface Reader {
  getAll(...refs: DocumentReference[]): Promise<DocumentSnapshot[]>;
}

type InMillis<Value> = Value extends Timestamp
  ? number
  : Value extends object
    ? { [Key in keyof Value]: InMillis<Value[Key]> }
    : Value;

/** Replaces every `Timestamp` in `value` with epoch milliseconds, as domain/ expects. */
export function convertTimestamps<Value>(value: Value): InMillis<Value>;
export function convertTimestamps(value: unknown): unknown {
  if (value instanceof Timestamp) return value.toMillis();
  if (Array.isArray(value)) return value.map(convertTimestamps);
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, convertTimestamps(field)]),
  );
}

/** Reads `refs` in one request. A missing document gives `undefined`. */
export async function readDocuments<Document extends DocumentData>(
  reader: Reader,
  refs: readonly DocumentReference<Document>[],
): Promise<(Document | undefined)[]> {
  if (refs.length === 0) return [];
  const snapshots = await reader.getAll(...refs);
  return snapshots.map((snapshot) => snapshot.data() as Document | undefined);
}

export async function readDocument<Document extends DocumentData>(
  reader: Reader,
  ref: DocumentReference<Document>,
): Promise<Document | undefined> {
  const [document] = await readDocuments(reader, [ref]);
  return document;
}

export async function queryDocuments<Document>(query: Query<Document>): Promise<Document[]> {
  const { docs } = await query.get();
  return docs.map((snapshot) => snapshot.data());
}

export async function countDocuments<Document>(query: Query<Document>): Promise<number> {
  const snapshot = await query.count().get();
  return snapshot.data().count;
}

export function hasErrorCode(error: unknown, ...codes: (string | number)[]): boolean {
  return error instanceof Error && 'code' in error && codes.some((code) => code === error.code);
}
