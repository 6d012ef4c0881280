import { vi } from 'vitest';

import type { Driver } from '../../../dev/driver/driver';

/**
 * Simulates a crash: every batch and bulk write after the first `allowedCount` fails. A transaction
 * counts as one batch.
 */
export function injectWriteFailure({ db: { firestore } }: Driver, allowedCount: number) {
  const createBatch = firestore.batch.bind(firestore);
  const createBulkWriter = firestore.bulkWriter.bind(firestore);
  let writeCount = 0;

  function countWrite() {
    if (++writeCount > allowedCount) throw new Error('Injected failure');
  }

  const spies = [
    vi.spyOn(firestore, 'batch').mockImplementation(() => {
      countWrite();
      return createBatch();
    }),
    vi.spyOn(firestore, 'bulkWriter').mockImplementation((options) => {
      countWrite();
      return createBulkWriter(options);
    }),
  ];
  return {
    restore: () => spies.forEach((spy) => spy.mockRestore()),
    getWriteCount: () => writeCount,
  };
}
