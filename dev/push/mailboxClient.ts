import type { EmulatorSettings } from '../../src/config/dependencies';
import { PUSH_COLLECTION, PUSH_PROJECT_ID, type PushMessage } from '../pushMailbox';

type RestFields = Record<string, RestValue>;

interface RestValue {
  stringValue?: string;
  integerValue?: string;
  mapValue?: { fields: RestFields };
}

interface QueryRow {
  document?: { name: string; fields: RestFields };
}

/** The emulator's documented header for requests that security rules do not apply to. */
const HEADERS = { Authorization: 'Bearer owner', 'Content-Type': 'application/json' };

function decodeFields(fields: RestFields): unknown {
  return Object.fromEntries(
    Object.entries(fields).map(([name, { stringValue, integerValue, mapValue }]) => [
      name,
      mapValue ? decodeFields(mapValue.fields) : (stringValue ?? Number(integerValue)),
    ]),
  );
}

/**
 * Reads and deletes the messages for `token`, oldest first. It uses the emulator's REST API,
 * because importing the Firebase SDK here would move it into the first bundle.
 */
export async function takeMessages(
  { host, firestorePort }: EmulatorSettings,
  token: string,
): Promise<PushMessage[]> {
  const apiUrl = `http://${host}:${firestorePort}/v1`;
  const structuredQuery = {
    from: [{ collectionId: PUSH_COLLECTION }],
    where: {
      fieldFilter: { field: { fieldPath: 'token' }, op: 'EQUAL', value: { stringValue: token } },
    },
  };
  const response = await fetch(
    `${apiUrl}/projects/${PUSH_PROJECT_ID}/databases/(default)/documents:runQuery`,
    { method: 'POST', headers: HEADERS, body: JSON.stringify({ structuredQuery }) },
  );
  const documents = ((await response.json()) as QueryRow[]).flatMap((row) => row.document ?? []);
  await Promise.all(
    documents.map(({ name }) => fetch(`${apiUrl}/${name}`, { method: 'DELETE', headers: HEADERS })),
  );
  return documents
    .map(({ fields }) => decodeFields(fields) as PushMessage)
    .sort((first, second) => first.sentAt - second.sentAt);
}
