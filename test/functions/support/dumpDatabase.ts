import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

/** Every document under `parent`, including those whose own parent document is missing. */
export async function dumpDatabase(
  parent: Firestore | DocumentReference,
): Promise<{ path: string; json: string }[]> {
  const collections = await parent.listCollections();
  const refs = (
    await Promise.all(collections.map((collection) => collection.listDocuments()))
  ).flat();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  const documents = snapshots.flatMap(({ docs }) =>
    docs.map((snapshot) => ({ path: snapshot.ref.path, json: JSON.stringify(snapshot.data()) })),
  );
  return [...documents, ...(await Promise.all(refs.map(dumpDatabase))).flat()];
}

/** The paths of the documents whose path or data contains the user's id, name or email. */
export async function findTraces(
  firestore: Firestore,
  user: { id: string; name: string; email: string | null },
) {
  const identifiers = [user.id, user.name, user.email ?? user.id];
  const documents = await dumpDatabase(firestore);
  return documents
    .filter(({ path, json }) =>
      identifiers.some((identifier) => (path + json).includes(identifier)),
    )
    .map(({ path }) => path);
}
