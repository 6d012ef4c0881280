import { getNodeEnvironment } from '../support/environment';
import { runScript, ScriptError } from '../support/lifecycle';
import { assertPortsFree, DEV_PORTS, isPortFree, TEST_PORTS } from '../support/ports';
import { assertEmulatorPrerequisites, findChromium } from '../support/prerequisites';
import { runPlaywright } from './runners';
import { printSummary, runSteps } from './stepRunner';
import { createBrowserTestsStep, EMULATORS_STEP, WEB_BUILD_STEP } from './steps';

const DEV_FLAG = '--dev';

async function testWebBuild(playwrightArgs: readonly string[]): Promise<void> {
  assertEmulatorPrerequisites();
  await assertPortsFree(TEST_PORTS);
  await Promise.all([runSteps([EMULATORS_STEP]), runSteps([WEB_BUILD_STEP])]);
  await runSteps([createBrowserTestsStep(playwrightArgs)]);
}

async function testDevServer(playwrightArgs: readonly string[]): Promise<void> {
  if (await isPortFree(DEV_PORTS.app)) {
    throw new ScriptError(`${DEV_FLAG} needs a running dev server. Start it with: npm run dev`);
  }
  // Playwright empties its output directory at start, and several runs can share one dev server.
  const args = [...playwrightArgs, '--project=dev', `--output=test-results/dev-${process.pid}`];
  await runSteps([
    { name: 'browser tests', run: () => runPlaywright(args, getNodeEnvironment(DEV_PORTS)) },
  ]);
}

runScript(async () => {
  findChromium();
  const args = process.argv.slice(2);
  const playwrightArgs = args.filter((arg) => arg !== DEV_FLAG);
  await (args.includes(DEV_FLAG) ? testDevServer(playwrightArgs) : testWebBuild(playwrightArgs));
  return printSummary();
});
