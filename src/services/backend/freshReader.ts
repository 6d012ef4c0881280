/**
 * Firestore answers a read with the snapshot of an equal read in flight, which may predate a write
 * made since. The returned function waits for such reads, so its result is no older than its call.
 */
export function createFreshReader<Target, Result>(
  read: (target: Target) => Promise<Result>,
  isEqual: (first: Target, second: Target) => boolean,
): (target: Target) => Promise<Result> {
  const targetsByPendingRead = new Map<Promise<Result>, Target>();
  return async function readFresh(target: Target): Promise<Result> {
    const equalReads = [...targetsByPendingRead]
      .filter(([, pendingTarget]) => isEqual(pendingTarget, target))
      .map(([pendingRead]) => pendingRead);
    if (equalReads.length > 0) await Promise.allSettled(equalReads);

    const pendingRead = read(target);
    targetsByPendingRead.set(pendingRead, target);
    try {
      return await pendingRead;
    } finally {
      targetsByPendingRead.delete(pendingRead);
    }
  };
}
