import type { Query } from 'firebase-admin/firestore';

const PAGE_SIZE = 500;

/** Deletes every document that `query` matches, a page at a time. Subcollections are untouched. */
export async function deleteDocuments<Document>(query: Query<Document>): Promise<void> {
  let deletedCount: number;
  do {
    const { docs } = await query.select().limit(PAGE_SIZE).get();
    if (docs.length === 0) return;
    const batch = query.firestore.batch();
    for (const snapshot of docs) batch.delete(snapshot.ref);
    await batch.commit();
    deletedCount = docs.length;
  } while (deletedCount === PAGE_SIZE);
}
