import { createWriteStream, existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { formatSampleLogins } from '../dev/sampleSchool/logins';
import { startEmulators } from './support/emulators';
import { getDevEntryEnvironment, getNodeEnvironment } from './support/environment';
import { watchDevFunctions } from './support/functionsBundle';
import { runScript, ScriptError } from './support/lifecycle';
import { resolveFromRoot } from './support/paths';
import { assertPortsFree, DEV_PORTS, LOOPBACK_HOST } from './support/ports';
import { assertEmulatorPrerequisites } from './support/prerequisites';
import { runProcess, runProcessQuietly } from './support/processes';

const STATE_DIRECTORY = resolveFromRoot('.emulator-data');
const DATA_DIRECTORY = path.join(STATE_DIRECTORY, 'export');
// Written once seeding has finished, so that the data of an interrupted first start is not reused.
const SEED_MARKER_PATH = path.join(STATE_DIRECTORY, 'seeded');

const IGNORED_EMULATOR_LINES = [
  /^\s*$|^[┌│├└]|Emulator Hub|reserved ports|Issues\? Report/,
  /"severity":"DEBUG"/,
  /function initialized|requested "node" version/,
  /Debugger listening|docs\/inspector|Starting inspector/,
];

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanAddress?.address;
  if (!host) throw new ScriptError('--lan needs a network interface with an IPv4 address.');
  return host;
}

function printEmulatorLine(line: string): void {
  if (!IGNORED_EMULATOR_LINES.some((pattern) => pattern.test(line))) console.log(line);
}

async function seedSampleSchool(): Promise<void> {
  console.log('Creating the sample school…');
  await runProcessQuietly(['tsx', 'dev/sampleSchool/seed.ts'], {
    env: getNodeEnvironment(DEV_PORTS),
  });
  writeFileSync(SEED_MARKER_PATH, '');
}

function runExpo(host: string): Promise<number> {
  const isLoopback = host === LOOPBACK_HOST;
  const hostFlag = isLoopback ? '--localhost' : '--lan';
  return runProcess(['expo', 'start', 'dev', hostFlag, '--port', String(DEV_PORTS.app)], {
    env: {
      ...getDevEntryEnvironment(DEV_PORTS, host),
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      // Expo listens on "localhost", which would otherwise be ::1 alone on some machines.
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
  });
}

runScript(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  const host = values.lan ? getLanAddress() : LOOPBACK_HOST;
  assertEmulatorPrerequisites();
  await assertPortsFree(DEV_PORTS);

  const isFirstStart = !existsSync(SEED_MARKER_PATH) || !existsSync(DATA_DIRECTORY);
  if (isFirstStart) {
    rmSync(STATE_DIRECTORY, { recursive: true, force: true });
    mkdirSync(STATE_DIRECTORY);
  }

  console.log('Starting the Firebase emulators…');
  const logStream = createWriteStream(resolveFromRoot('dev-functions-debug.log'));
  const emulators = await startEmulators({
    ports: DEV_PORTS,
    isLanEnabled: values.lan,
    isReloadEnabled: true,
    dataDirectory: DATA_DIRECTORY,
    onLine(line) {
      logStream.write(`${line}\n`);
      printEmulatorLine(line);
    },
  });
  if (isFirstStart) await seedSampleSchool();
  await watchDevFunctions();

  console.log(`\n${formatSampleLogins()}`);
  console.log(`\nOpen http://${values.lan ? host : 'localhost'}:${DEV_PORTS.app}`);
  if (values.lan) {
    console.log(`In Expo Go, open exp://${host}:${DEV_PORTS.app}`);
    console.log('Every device on this network can read and write the emulator data.');
  }
  console.log(
    'Ctrl-C saves the data in .emulator-data and stops. Delete that directory to reset it.\n',
  );
  return Promise.race([runExpo(host), emulators.exitCode]);
});
