import { expect, test } from 'vitest';
import { createFreshReader } from './freshReader';

/** Like Firestore, it answers a read with the result of the one in flight. */
function createJoiningServer() {
  let pendingRead = null;
  const server = {
    value: 'old',
    read: () => (pendingRead ??= Promise.resolve(server.value).finally(() => (pendingRead = null))),
  };
  return server;
}

test('a read that starts after a write sees it while an equal read is in flight', async () => {
  const server = createJoiningServer();
  const readFresh = createFreshReader(server.read, Object.is);

  void readFresh('marks');
  server.value = 'new';

  expect(await readFresh('marks')).toBe('new');
});

test('a read does not wait for a read of another target', async () => {
  const readFresh = createFreshReader(
    (target) => (target === 'stalled' ? new Promise(() => {}) : Promise.resolve(target)),
    Object.is,
  );

  void readFresh('stalled');

  expect(await readFresh('marks')).toBe('marks');
});
