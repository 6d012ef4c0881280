import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { afterEach, expect, test, vi } from 'vitest';
import { AppError } from '../errors';
import { createLiveQueries, LISTENER_IDLE_TIMEOUT_MS } from './liveQueries';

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

afterEach(() => vi.useRealTimers());

test('observers of one key share a listener while any is mounted', async () => {
  vi.useFakeTimers();
  const query = createLiveQuery();
  const unmountFirst = query.mountObserver();
  query.emitValue(1);
  await query.waitUntilIdle();
  query.mountObserver();
  unmountFirst();
  vi.advanceTimersByTime(LISTENER_IDLE_TIMEOUT_MS);
  expect(query.listeners.size).toBe(1);
});

test('a listener without observers keeps updating the query until the idle timeout', async () => {
  vi.useFakeTimers();
  const query = createLiveQuery();
  const unmount = query.mountObserver();
  query.emitValue(1);
  await query.waitUntilIdle();
  unmount();
  vi.advanceTimersByTime(LISTENER_IDLE_TIMEOUT_MS - 1);
  query.emitValue(2);
  vi.advanceTimersByTime(1);
  query.emitValue(3);
  expect(query.getState().data.value).toBe(2);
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
