import { runScript } from '../support/lifecycle';
import { assertPortsFree, TEST_PORTS } from '../support/ports';
import { assertEmulatorPrerequisites, findChromium } from '../support/prerequisites';
import { runProcessQuietly } from '../support/processes';
import { verifyAppExports, verifyFunctionsBundle } from './productionBuilds';
import { runJest, runVitest } from './runners';
import { printSummary, runSteps, type Step } from './stepRunner';
import {
  createBrowserTestsStep,
  createServerTestsStep,
  EMULATORS_STEP,
  WEB_BUILD_STEP,
} from './steps';

function createNpmScriptStep(scriptName: string): Step {
  return { name: scriptName, run: () => runProcessQuietly(['npm', 'run', '--silent', scriptName]) };
}

runScript(async () => {
  assertEmulatorPrerequisites();
  findChromium();
  await assertPortsFree(TEST_PORTS);

  await Promise.all([
    runSteps([
      ...['format:check', 'lint', 'typecheck'].map(createNpmScriptStep),
      { name: 'unit tests', run: () => runVitest(['--project=unit']) },
      EMULATORS_STEP,
      createServerTestsStep(),
    ]),
    runSteps([
      WEB_BUILD_STEP,
      { name: 'production functions bundle', run: verifyFunctionsBundle },
      { name: 'production exports for web, Android and iOS', run: verifyAppExports },
      { name: 'iOS and Android tests', run: runJest },
    ]),
  ]);
  // The browser tests run alone, so that their timeouts do not depend on the other steps' load.
  await runSteps([createBrowserTestsStep(['--forbid-only'])]);
  return printSummary();
});
