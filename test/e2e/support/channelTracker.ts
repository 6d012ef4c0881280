import type { BrowserContext, Response } from '@playwright/test';

export interface ChannelTracker {
  /** Call it after the browser context has closed. */
  removeAllTargets: () => Promise<void>;
}

/** One Firestore Listen WebChannel, as of its latest answered request. */
interface ListenChannel {
  sessionId: string;
  url: URL;
  messageCount: number;
  targetIds: Set<number>;
}

const REMOVAL_TIMEOUT_MS = 5000;
const HANDSHAKE_SESSION_ID_PATTERN = /\["c",("[^"]+")/;

export function isListenChannelUrl(url: URL): boolean {
  return url.pathname.endsWith('/Listen/channel');
}

/** Gives `null` if the page closed before the body was read. */
async function readHandshakeSessionId(response: Response): Promise<string | null> {
  const body = await response.text().catch(() => '');
  return JSON.parse(HANDSHAKE_SESSION_ID_PATTERN.exec(body)?.[1] ?? 'null');
}

async function removeTargets({
  sessionId,
  url,
  messageCount,
  targetIds,
}: ListenChannel): Promise<void> {
  if (targetIds.size === 0) return;
  const database = url.searchParams.get('database');
  const body = new URLSearchParams({ count: String(targetIds.size), ofs: String(messageCount) });
  [...targetIds].forEach((targetId, index) => {
    body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget: targetId }));
  });
  const query = new URLSearchParams({
    VER: '8',
    SID: sessionId,
    RID: String(Number(url.searchParams.get('RID')) + 1),
    AID: url.searchParams.get('AID') ?? '0',
  });
  const signal = AbortSignal.timeout(REMOVAL_TIMEOUT_MS);
  await fetch(`${url.origin}${url.pathname}?${query}`, { method: 'POST', body, signal });
}

/**
 * Tracks the Firestore listen targets of `context`. The emulator keeps a closed page's targets and
 * runs their queries again on every commit, so a suite's cost would grow quadratically.
 */
export function createChannelTracker(context: BrowserContext): ChannelTracker {
  const channelsBySessionId = new Map<string, ListenChannel>();

  async function recordMessages(response: Response): Promise<void> {
    const url = new URL(response.url());
    if (!isListenChannelUrl(url)) return;
    const body = new URLSearchParams(response.request().postData() ?? '');
    const count = Number(body.get('count'));
    if (count === 0) return;
    const sessionId = url.searchParams.get('SID') ?? (await readHandshakeSessionId(response));
    if (sessionId === null) return;

    const targetIds = channelsBySessionId.get(sessionId)?.targetIds ?? new Set();
    for (let index = 0; index < count; index++) {
      const { addTarget, removeTarget } = JSON.parse(body.get(`req${index}___data__`) ?? '{}');
      if (addTarget) targetIds.add(addTarget.targetId);
      else targetIds.delete(removeTarget);
    }
    const messageCount = Number(body.get('ofs')) + count;
    channelsBySessionId.set(sessionId, { sessionId, url, messageCount, targetIds });
  }

  context.on('response', recordMessages);
  return {
    async removeAllTargets() {
      await Promise.allSettled([...channelsBySessionId.values()].map(removeTargets));
    },
  };
}
