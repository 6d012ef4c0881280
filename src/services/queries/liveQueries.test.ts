import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';
import { AppError } from '../errors';
import { createLiveQueries } from './liveQueries';

const queryKey = ['notifications'];

function createLiveQuery() {
  const client = new QueryClient();
  const liveQueries = createLiveQueries(client);
  const listeners = new Set();
  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }
  const queryFn = async () => ({ value: await liveQueries.readLatest(queryKey, subscribe) });
  return {
    listeners,
    mountObserver: () =>
      new QueryObserver(client, { queryKey, queryFn }).subscribe(() => undefined),
    emitValue: (value) => [...listeners].forEach(({ onValue }) => onValue(value)),
    emitError: (error) => [...listeners].forEach(({ onError }) => onError(error)),
    getState: () => client.getQueryState(queryKey),
    waitUntilIdle: () => vi.waitFor(() => expect(client.isFetching()).toBe(0), { interval: 1 }),
  };
}

test('observers of one key share a listener until the last unmounts', async () => {
  const query = createLiveQuery();
  const unmountFirst = query.mountObserver();
  query.emitValue(1);
  await query.waitUntilIdle();
  const unmountSecond = query.mountObserver();
  unmountFirst();
  expect(query.listeners.size).toBe(1);
  unmountSecond();
  expect(query.listeners.size).toBe(0);
});

test('a later value updates the query', async () => {
  const query = createLiveQuery();
  query.mountObserver();
  query.emitValue(1);
  await query.waitUntilIdle();
  query.emitValue(2);
  expect(query.getState().data.value).toBe(2);
});

test('a remount before the first value still receives it', async () => {
  const query = createLiveQuery();
  query.mountObserver()();
  query.mountObserver();
  query.emitValue(1);
  await query.waitUntilIdle();
  expect(query.getState()).toMatchObject({ status: 'success', data: { value: 1 } });
});

test('a listener that fails after a value is restarted', async () => {
  const query = createLiveQuery();
  query.mountObserver();
  query.emitValue(1);
  await query.waitUntilIdle();
  query.emitError(new AppError('unavailable'));
  query.emitValue(2);
  await query.waitUntilIdle();
  expect(query.getState().data.value).toBe(2);
});
