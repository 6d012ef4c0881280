import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { isShuttingDown, registerCleanup, ScriptError } from './lifecycle';
import { resolveFromRoot, ROOT_DIRECTORY } from './paths';

export type Environment = Record<string, string>;
export type Command = readonly [executable: string, ...args: string[]];

export interface ProcessOptions {
  cwd?: string;
  env?: Environment;
  /** Receives each line of stdout and stderr. Without it, the process uses the terminal. */
  onLine?: (line: string) => void;
}

/** Turns off the telemetry, update checks and cloud detection of Expo and Firebase. */
const OFFLINE_ENVIRONMENT: Environment = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

// The Firebase CLI waits up to 60 s for running functions before it exits.
const STOP_TIMEOUT_MS = 90_000;

/** Resolves with the exit code. The process is stopped if the script ends first. */
export async function runProcess(command: Command, options: ProcessOptions = {}): Promise<number> {
  const [executable, ...args] = command;
  const { cwd = ROOT_DIRECTORY, env, onLine } = options;
  if (isShuttingDown()) {
    throw new ScriptError(`${executable} was not started: the script is shutting down.`);
  }

  const searchPath = [resolveFromRoot('node_modules/.bin'), process.env.PATH].join(path.delimiter);
  const child = spawn(executable, args, {
    cwd,
    env: { ...process.env, PATH: searchPath, ...OFFLINE_ENVIRONMENT, ...env },
    stdio: onLine ? ['ignore', 'pipe', 'pipe'] : 'inherit',
    // Its own process group receives exactly one SIGINT. On a second, the Firebase CLI exits
    // without saving its data or stopping Java.
    detached: true,
  });
  for (const input of [child.stdout, child.stderr]) {
    if (input && onLine) createInterface({ input }).on('line', onLine);
  }

  const exitCode = new Promise<number>((resolve, reject) => {
    child.once('error', reject);
    child.once('close', (code) => resolve(code ?? 1));
  });

  registerCleanup(async () => {
    const { pid } = child;
    if (pid === undefined || child.exitCode !== null || child.signalCode !== null) return;
    process.kill(-pid, 'SIGINT');
    const killTimer = setTimeout(() => process.kill(-pid, 'SIGKILL'), STOP_TIMEOUT_MS);
    await exitCode;
    clearTimeout(killTimer);
  });
  return exitCode;
}

/** Prints nothing. On a non-zero exit code, throws a `ScriptError` that holds the output. */
export async function runProcessQuietly(
  command: Command,
  options: Omit<ProcessOptions, 'onLine'> = {},
): Promise<void> {
  const lines: string[] = [];
  const exitCode = await runProcess(command, { ...options, onLine: (line) => lines.push(line) });
  if (exitCode !== 0) {
    lines.push(`"${command.join(' ')}" exited with code ${exitCode}.`);
    throw new ScriptError(lines.join('\n'));
  }
}
