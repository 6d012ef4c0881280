import { expect, onTestFinished, test, vi } from 'vitest';
import { createMemoryStorageDriver } from '../../../test/support/memoryStorageDriver';
import { createConnectivity, REQUEST_TIMEOUT_MS } from '../connectivity/connectivity';
import { toErrorCode } from '../errors';
import { createDeviceStorage } from '../storage/deviceStorage';
import { createDataSource } from './dataSource';

const backend = vi.hoisted(() => ({ restartStreams: vi.fn() }));
vi.mock('../loadBackend', () => ({ loadBackend: async () => backend }));

test('a request that times out restarts the Firestore streams', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const source = createDataSource({
    ownerId: 'user',
    rows: createDeviceStorage(createMemoryStorageDriver(new Map())).rows,
    connectivity: createConnectivity(async () => true),
    openConnection: () => ({}),
  });

  const request = source.runRequest(() => new Promise(() => {})).catch(toErrorCode);
  await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await request).toBe('timeout');
  expect(backend.restartStreams).toHaveBeenCalledOnce();
});
