import { createWriteStream } from 'node:fs';
import { startEmulators } from '../support/emulators';
import { getNodeEnvironment } from '../support/environment';
import { resolveFromRoot } from '../support/paths';
import { TEST_PORTS } from '../support/ports';
import { serveDevWebBuild } from '../support/webBuild';
import { runPlaywright, runVitest } from './runners';
import type { Step } from './stepRunner';

export const EMULATORS_STEP: Step = {
  name: 'emulators',
  run: async () => {
    const logStream = createWriteStream(resolveFromRoot('functions-debug.log'));
    await startEmulators({ ports: TEST_PORTS, onLine: (line) => logStream.write(`${line}\n`) });
  },
};

export const WEB_BUILD_STEP: Step = {
  name: 'web build of the dev entry',
  run: () => serveDevWebBuild(TEST_PORTS),
};

export function createServerTestsStep(vitestArgs: readonly string[] = []): Step {
  const args = ['--project=rules', '--project=functions', ...vitestArgs];
  return {
    name: 'rules and functions tests',
    dependencies: [EMULATORS_STEP],
    run: () => runVitest(args, getNodeEnvironment(TEST_PORTS)),
  };
}

export function createBrowserTestsStep(playwrightArgs: readonly string[] = []): Step {
  return {
    name: 'browser tests',
    dependencies: [EMULATORS_STEP, WEB_BUILD_STEP],
    run: () =>
      runPlaywright([...playwrightArgs, '--project=build'], getNodeEnvironment(TEST_PORTS)),
  };
}
