import { constants } from 'node:os';

/** An expected failure, printed as its message alone, with no stack trace. */
export class ScriptError extends Error {}

type Cleanup = () => unknown;

const cleanups: Cleanup[] = [];
let shutdownPromise: Promise<never> | undefined;

/** Cleanups run in reverse order of registration, however the script ends. */
export function registerCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

export function isShuttingDown(): boolean {
  return shutdownPromise !== undefined;
}

/** Runs `main`, then every cleanup, and exits with the code that `main` returned. */
export function runScript(main: () => Promise<number>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => shutDown(128 + constants.signals[signal]));
  }
  // A closed terminal or pipe must not end the process before its children have stopped.
  process.stdout.on('error', () => shutDown(1));

  main().then(shutDown, (error: unknown) => {
    if (!isShuttingDown()) {
      console.error(isExpectedError(error) ? error.message : error);
    }
    shutDown(1);
  });
}

function isExpectedError(error: unknown): error is Error {
  const isArgumentError =
    error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS');
  return error instanceof ScriptError || isArgumentError;
}

function shutDown(exitCode: number): void {
  shutdownPromise ??= runCleanups().then(() => process.exit(exitCode));
}

async function runCleanups(): Promise<void> {
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    try {
      await cleanup();
    } catch (error) {
      console.error(error);
    }
  }
}
