export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in order. A rejected task does not affect later ones. */
export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}

/** Calls made while `task` is running share its promise. */
export function deduplicateCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let pending: Promise<Result> | null = null;
  return () => {
    pending ??= task().finally(() => {
      pending = null;
    });
    return pending;
  };
}

/** Caches the first fulfilled result of `task`. After a rejection, the next call runs it again. */
export function memoizeAsync<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let cached: Promise<Result> | null = null;
  return () => {
    cached ??= task().catch((error: unknown) => {
      cached = null;
      throw error;
    });
    return cached;
  };
}

/** Resolves when `promise` settles or after `timeoutMs`, whichever is first. Never rejects. */
export function waitAtMost(promise: Promise<unknown>, timeoutMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs);
    function finishWaiting(): void {
      clearTimeout(timer);
      resolve();
    }
    promise.then(finishWaiting, finishWaiting);
  });
}

/** Exponential backoff: `initialMs` after the first failure, doubling up to `maxMs`. */
export function getBackoffDelay(failureCount: number, initialMs: number, maxMs: number): number {
  return Math.min(initialMs * 2 ** (failureCount - 1), maxMs);
}

/** Resolves in a later task, so that a pending frame is drawn first. */
export function yieldToRenderer(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
