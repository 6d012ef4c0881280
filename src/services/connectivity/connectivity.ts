import { deduplicateCalls, getBackoffDelay } from '../concurrency';
import { AppError, isTransientError } from '../errors';
import { createObservable, type Observable } from '../observable';

export interface RequestOptions {
  /**
   * Replaces the default timeout, for uploads and other long calls. Such a request is not failed
   * early by a probe, which its own traffic could starve.
   */
  timeoutMs?: number;
}

/** The state is true while the device has a network and the server is not known to be unreachable. */
export interface Connectivity extends Observable<boolean> {
  setHasNetwork: (hasNetwork: boolean) => void;
  /** Probes the server now, if it is marked unreachable. */
  recheckReachability: () => void;
  /** Runs `send` with a timeout. Rejects with `offline` without running it when offline. */
  runRequest: <Result>(send: () => Promise<Result>, options?: RequestOptions) => Promise<Result>;
}

export const REQUEST_TIMEOUT_MS = 30_000;
/** A request that is pending for this long triggers a probe. */
export const SLOW_REQUEST_MS = 2_000;
const INITIAL_PROBE_DELAY_MS = 1_000;
const MAX_PROBE_DELAY_MS = 8_000;

/** `probeServer` resolves to whether the server answered, and never rejects. */
export function createConnectivity(probeServer: () => Promise<boolean>): Connectivity {
  const { getState, setState, subscribe } = createObservable(true);
  let hasNetwork = true;
  let failedProbeCount = 0;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function recordReachability(isReachable: boolean): void {
    clearTimeout(probeTimer);
    failedProbeCount = isReachable ? 0 : failedProbeCount + 1;
    if (hasNetwork && !isReachable) {
      const delay = getBackoffDelay(failedProbeCount, INITIAL_PROBE_DELAY_MS, MAX_PROBE_DELAY_MS);
      probeTimer = setTimeout(runProbe, delay);
    }
    setState(hasNetwork && isReachable);
  }

  const runProbe = deduplicateCalls(async () => recordReachability(await probeServer()));

  async function runRequest<Result>(
    send: () => Promise<Result>,
    { timeoutMs }: RequestOptions = {},
  ): Promise<Result> {
    if (!getState()) throw new AppError('offline');
    const isLongRequest = timeoutMs !== undefined;
    let abortRequest: (error: AppError) => void = () => undefined;
    const aborted = new Promise<never>((_resolve, reject) => {
      abortRequest = reject;
    });
    const timeoutTimer = setTimeout(
      () => abortRequest(new AppError('timeout')),
      timeoutMs ?? REQUEST_TIMEOUT_MS,
    );
    const slowTimer = isLongRequest ? undefined : setInterval(runProbe, SLOW_REQUEST_MS);
    const unsubscribe = subscribe(() => {
      if (isLongRequest ? !hasNetwork : !getState()) abortRequest(new AppError('offline'));
    });

    try {
      const result = await Promise.race([send(), aborted]);
      recordReachability(true);
      return result;
    } catch (error) {
      if (!isTransientError(error)) throw error;
      // The SDK reports a lost connection and a failing server with the same codes.
      if (getState()) await runProbe();
      throw getState() ? error : new AppError('offline', error);
    } finally {
      clearTimeout(timeoutTimer);
      clearInterval(slowTimer);
      unsubscribe();
    }
  }

  function recheckReachability(): void {
    if (hasNetwork && failedProbeCount > 0) void runProbe();
  }

  return {
    getState,
    subscribe,
    runRequest,
    recheckReachability,
    setHasNetwork(nextHasNetwork) {
      if (nextHasNetwork === hasNetwork) return recheckReachability();
      hasNetwork = nextHasNetwork;
      // A new network is assumed to work until a request shows otherwise.
      recordReachability(true);
    },
  };
}
