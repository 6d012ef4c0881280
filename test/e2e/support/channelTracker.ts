export interface ChannelTracker {
  trackRequest: (url: URL) => void;
  terminateAll: () => Promise<void>;
}

const TERMINATE_TIMEOUT_MS = 2000;

/**
 * Records a device's Firestore WebChannel sessions. A closed page leaves them open, and the emulator
 * then queues a message on each of them for every later commit, which slows all later tests.
 */
export function createChannelTracker(): ChannelTracker {
  const terminateUrls = new Set<string>();
  return {
    trackRequest({ origin, pathname, searchParams }) {
      const sessionId = searchParams.get('SID');
      if (!sessionId) return;
      const query = new URLSearchParams({ VER: '8', SID: sessionId, RID: '0', TYPE: 'terminate' });
      terminateUrls.add(`${origin}${pathname}?${query}`);
    },
    async terminateAll() {
      const signal = AbortSignal.timeout(TERMINATE_TIMEOUT_MS);
      await Promise.allSettled([...terminateUrls].map((url) => fetch(url, { signal })));
    },
  };
}
