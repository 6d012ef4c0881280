import { isShuttingDown } from '../support/lifecycle';

export interface TestCounts {
  passedCount: number;
  failedCount: number;
}

interface StepResult extends TestCounts {
  name: string;
  durationMs: number;
}

/** A test suite resolves with its counts. Any other step counts as one test, and fails by throwing. */
export interface Step {
  name: string;
  /** Steps that must have passed before this one starts. */
  dependencies?: readonly Step[];
  run: () => Promise<TestCounts | void>;
}

const resultsByStep = new Map<Step, StepResult>();

/** Runs `steps` in order. A failure stops only the steps that depend on it. */
export async function runSteps(steps: readonly Step[]): Promise<void> {
  for (const step of steps) {
    const startTime = performance.now();
    console.log(`START ${step.name}`);
    const counts = await runStep(step);
    const result = { name: step.name, durationMs: performance.now() - startTime, ...counts };
    console.log(formatResult(result));
    resultsByStep.set(step, result);
  }
}

/** Prints every step's result and then the totals, and returns the exit code. */
export function printSummary(): number {
  const results = [...resultsByStep.values()];
  const passedCount = results.reduce((sum, result) => sum + result.passedCount, 0);
  const failedCount = results.reduce((sum, result) => sum + result.failedCount, 0);
  console.log(`\nFinished in ${Math.round(process.uptime())} s`);
  console.log(results.map(formatResult).join('\n'));
  console.log(`\n${passedCount} passed, ${failedCount} failed`);
  return failedCount === 0 ? 0 : 1;
}

async function runStep(step: Step): Promise<TestCounts> {
  try {
    step.dependencies?.forEach(assertPassed);
    return (await step.run()) ?? { passedCount: 1, failedCount: 0 };
  } catch (error) {
    if (isShuttingDown()) throw error;
    console.error(error instanceof Error ? error.message : error);
    return { passedCount: 0, failedCount: 1 };
  }
}

function formatResult(result: StepResult): string {
  const { name, passedCount, failedCount, durationMs } = result;
  const status = failedCount === 0 ? 'PASS ' : 'FAIL ';
  const seconds = Math.round(durationMs / 1000);
  return `${status} ${name} (${passedCount} of ${passedCount + failedCount}, ${seconds} s)`;
}

function assertPassed(dependency: Step): void {
  if (resultsByStep.get(dependency)?.failedCount !== 0) {
    throw new Error(`Not run: the step "${dependency.name}" has not passed.`);
  }
}
