import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { AppError, toErrorCode } from '../errors';
import { createConnectivity, REQUEST_TIMEOUT_MS, SLOW_REQUEST_MS } from './connectivity';

function sendWithoutReply() {
  return new Promise(() => undefined);
}

function failAsUnavailable() {
  return Promise.reject(new AppError('unavailable'));
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('with no network a request fails without being sent', async () => {
  const connectivity = createConnectivity(async () => true);
  const send = vi.fn();
  connectivity.setHasNetwork(false);
  expect(await connectivity.runRequest(send).catch(toErrorCode)).toBe('offline');
  expect(send).not.toHaveBeenCalled();
});

test('a slow request fails as offline when the probe fails', async () => {
  const connectivity = createConnectivity(async () => false);
  const errorCode = connectivity.runRequest(sendWithoutReply).catch(toErrorCode);
  await vi.advanceTimersByTimeAsync(SLOW_REQUEST_MS);
  expect(await errorCode).toBe('offline');
  expect(connectivity.getState()).toBe(false);
});

test('a slow request to a reachable server times out, and the device stays online', async () => {
  const connectivity = createConnectivity(async () => true);
  const errorCode = connectivity.runRequest(sendWithoutReply).catch(toErrorCode);
  await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(await errorCode).toBe('timeout');
  expect(connectivity.getState()).toBe(true);
});

test('the state recovers without a request once the probe succeeds', async () => {
  const probeServer = vi.fn().mockResolvedValue(false);
  const connectivity = createConnectivity(probeServer);
  expect(await connectivity.runRequest(failAsUnavailable).catch(toErrorCode)).toBe('offline');
  await vi.advanceTimersByTimeAsync(60_000);
  probeServer.mockResolvedValue(true);
  await vi.advanceTimersByTimeAsync(8_000);
  expect(connectivity.getState()).toBe(true);
});

test('a failed probe does not abort a request with its own timeout', async () => {
  const connectivity = createConnectivity(async () => false);
  const upload = connectivity.runRequest(
    () => new Promise((resolve) => setTimeout(resolve, 20_000, 'uploaded')),
    { timeoutMs: 60_000 },
  );
  await connectivity.runRequest(failAsUnavailable).catch(toErrorCode);
  await vi.advanceTimersByTimeAsync(20_000);
  expect(await upload).toBe('uploaded');
});
