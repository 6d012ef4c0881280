import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { stripVTControlCharacters } from 'node:util';
import firebaseConfig from '../../firebase.dev.json';
import { PROJECT_ID } from './environment';
import { buildFunctions } from './functionsBundle';
import { registerCleanup, ScriptError } from './lifecycle';
import { resolveFromRoot } from './paths';
import { LOOPBACK_HOST, type Ports } from './ports';
import { runProcess, type Command, type Environment } from './processes';

export interface EmulatorOptions {
  ports: Ports;
  /** Lets other devices on the network reach Auth, Firestore and Functions. */
  isLanEnabled?: boolean;
  /** Reloads the functions whenever their bundle is rebuilt. */
  isReloadEnabled?: boolean;
  /** Imported at start if it exists, and exported at exit. */
  dataDirectory?: string;
  /** Receives the CLI's output once the emulators are ready. */
  onLine?: (line: string) => void;
}

export interface RunningEmulators {
  exitCode: Promise<number>;
}

const READY_PATTERN = /All emulators ready/;
// The CLI reports these and then starts without any function.
const LOAD_FAILURE_PATTERN = /Failed to (load function definition|start functions)/;

/** Resolves once Auth, Firestore and Functions are ready. They stop when the script ends. */
export async function startEmulators(options: EmulatorOptions): Promise<RunningEmulators> {
  await buildFunctions('dev');

  return new Promise((resolve, reject) => {
    const startupLines: string[] = [];
    let isReady = false;

    function rejectWithOutput(): void {
      reject(
        new ScriptError([...startupLines, 'The Firebase emulators did not start.'].join('\n')),
      );
    }

    function handleLine(line: string): void {
      if (isReady) return options.onLine?.(stripVTControlCharacters(line));
      startupLines.push(line);
      if (!READY_PATTERN.test(line)) return;
      isReady = true;
      if (LOAD_FAILURE_PATTERN.test(startupLines.join('\n'))) rejectWithOutput();
      else resolve({ exitCode });
    }

    const env = createCliEnvironment(options.ports);
    const exitCode = runProcess(createCliCommand(options), { env, onLine: handleLine });
    exitCode.then(rejectWithOutput, reject);
  });
}

function createCliCommand(options: EmulatorOptions): Command {
  const { ports, dataDirectory } = options;
  return [
    'firebase',
    'emulators:start',
    `--project=${PROJECT_ID}`,
    `--config=${writeCliConfig(options)}`,
    '--only=auth,firestore,functions',
    // Runs all functions in one process, one call at a time. The default starts a process for each
    // function and each concurrent call. The debugger listens on loopback even for host 0.0.0.0.
    `--inspect-functions=${ports.functionsDebugger}`,
    ...(dataDirectory ? [`--import=${dataDirectory}`, '--export-on-exit'] : []),
  ];
}

/** The CLI takes hosts and ports only from a config file, which must be in the project's root. */
function writeCliConfig({ ports, isLanEnabled, isReloadEnabled }: EmulatorOptions): string {
  const source = isReloadEnabled ? firebaseConfig.functions.source : copyFunctionsBundle(ports);
  const functions = { ...firebaseConfig.functions, source };
  const host = isLanEnabled ? '0.0.0.0' : LOOPBACK_HOST;
  const emulators = {
    ...firebaseConfig.emulators,
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
    functions: { host, port: ports.functions },
    eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
    tasks: { host: LOOPBACK_HOST, port: ports.tasks },
    hub: { host: LOOPBACK_HOST, port: ports.hub },
    logging: { host: LOOPBACK_HOST, port: ports.logging },
  };
  const configPath = resolveFromRoot(`firebase.${ports.hub}.local.json`);
  writeFileSync(configPath, JSON.stringify({ ...firebaseConfig, functions, emulators }));
  registerCleanup(() => rmSync(configPath, { force: true }));
  return configPath;
}

/** Returns the directory of a copy that a running dev server's rebuilds do not change. */
function copyFunctionsBundle(ports: Ports): string {
  const copyDirectory = `.cache/functions-${ports.functions}`;
  for (const fileName of ['package.json', 'lib/index.js']) {
    const sourcePath = resolveFromRoot(firebaseConfig.functions.source, fileName);
    cpSync(sourcePath, resolveFromRoot(copyDirectory, fileName));
  }
  return copyDirectory;
}

function createCliEnvironment(ports: Ports): Environment {
  const stateDirectory = mkdtempSync(path.join(tmpdir(), 'shaddah-'));
  registerCleanup(() => rmSync(stateDirectory, { recursive: true, force: true }));

  // The CLI downloads a message of the day unless its settings hold a recent one.
  const settingsPath = path.join(stateDirectory, 'configstore/firebase-tools.json');
  mkdirSync(path.dirname(settingsPath));
  writeFileSync(settingsPath, JSON.stringify({ motd: { fetched: Date.now() } }));

  return {
    // Separate settings keep the developer's Firebase login and analytics consent out of this run.
    XDG_CONFIG_HOME: stateDirectory,
    // The CLI locates the emulators to export by a file in TMPDIR, which concurrent runs would share.
    TMPDIR: stateDirectory,
    NODE_OPTIONS: `--require "${path.join(__dirname, 'disableKeepAlive.cjs')}"`,
    // Discovery by file opens no extra port.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '30',
    // The CLI posts its status to an editor extension's port; keep that request on a port of ours.
    VSCODE_WEBHOOK_PORT: String(ports.hub),
  };
}
