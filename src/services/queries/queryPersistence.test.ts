import { QueryClient } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createMemoryStorageDriver } from '../../../test/support/memoryStorageDriver';
import { AppError } from '../errors';
import { createRowStorage } from '../storage/rowStorage';
import { createQueryPersistence, MAX_CACHE_LENGTH } from './queryPersistence';

/** Lets earlier clients finish their writes, then restores a new client from `items`. */
async function startClient(items, ownerId = 'user') {
  await vi.advanceTimersByTimeAsync(1);
  const client = new QueryClient();
  const rows = createRowStorage(createMemoryStorageDriver(items));
  await createQueryPersistence(client, rows, ownerId).start();
  return client;
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a result is restored for its owner only', async () => {
  const items = new Map();
  (await startClient(items)).setQueryData(['classes'], ['Year 3']);
  expect((await startClient(items)).getQueryData(['classes'])).toEqual(['Year 3']);
  expect((await startClient(items, 'sibling')).getQueryData(['classes'])).toBeUndefined();
});

test.each([
  ['offline', ['Year 3']],
  ['forbidden', undefined],
])('after a refetch fails as %s, the stored result is %j', async (code, expected) => {
  const items = new Map();
  const client = await startClient(items);
  client.setQueryData(['classes'], ['Year 3']);
  await client.prefetchQuery({
    queryKey: ['classes'],
    queryFn: () => Promise.reject(new AppError(code)),
  });
  expect((await startClient(items)).getQueryData(['classes'])).toEqual(expected);
});

test('the oldest result is evicted when the cache is full', async () => {
  const items = new Map();
  for (const name of ['first', 'second', 'third']) {
    (await startClient(items)).setQueryData([name], 'x'.repeat(MAX_CACHE_LENGTH * 0.4));
  }
  const restoredQueries = (await startClient(items)).getQueryCache().getAll();
  expect(restoredQueries.flatMap(({ queryKey }) => queryKey)).toEqual(['second', 'third']);
});
