import { runScript } from '../support/lifecycle';
import { assertPortsFree, TEST_PORTS } from '../support/ports';
import { assertEmulatorPrerequisites } from '../support/prerequisites';
import { printSummary, runSteps } from './stepRunner';
import { createServerTestsStep, EMULATORS_STEP } from './steps';

runScript(async () => {
  assertEmulatorPrerequisites();
  await assertPortsFree(TEST_PORTS);
  await runSteps([EMULATORS_STEP, createServerTestsStep(process.argv.slice(2))]);
  return printSummary();
});
