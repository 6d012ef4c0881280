import { readFileSync, rmSync } from 'node:fs';
import type { JSONReport } from '@playwright/test/reporter';
import type { JsonTestResults } from 'vitest/node';
import { resolveFromRoot } from '../support/paths';
import { runProcess, type Environment } from '../support/processes';
import type { TestCounts } from './stepRunner';

export async function runVitest(args: readonly string[], env?: Environment): Promise<TestCounts> {
  const reportPath = createReportPath();
  const reporterArgs = ['--reporter=dot', '--reporter=json', `--outputFile.json=${reportPath}`];
  const exitCode = await runProcess(['vitest', 'run', ...reporterArgs, ...args], { env });
  const report = consumeReport<JsonTestResults>(reportPath);
  return createCounts(report.numPassedTests, report.numFailedTests, exitCode);
}

export async function runJest(): Promise<TestCounts> {
  const reportPath = createReportPath();
  const exitCode = await runProcess(['jest', '--ci', '--json', `--outputFile=${reportPath}`]);
  // Vitest's JSON report has the format of Jest's.
  const report = consumeReport<JsonTestResults>(reportPath);
  return createCounts(report.numPassedTests, report.numFailedTests, exitCode);
}

export async function runPlaywright(
  args: readonly string[],
  env: Environment,
): Promise<TestCounts> {
  const reportPath = createReportPath();
  const exitCode = await runProcess(['playwright', 'test', '--reporter=list,json', ...args], {
    env: { ...env, PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath },
  });
  const { stats } = consumeReport<JSONReport>(reportPath);
  return createCounts(stats.expected + stats.flaky, stats.unexpected, exitCode);
}

function createReportPath(): string {
  return resolveFromRoot('.cache', `report-${crypto.randomUUID()}.json`);
}

function consumeReport<Report>(reportPath: string): Report {
  const report = JSON.parse(readFileSync(reportPath, 'utf8')) as Report;
  rmSync(reportPath);
  return report;
}

/** A runner can fail with no failed test, as when a test file does not load. */
function createCounts(passedCount: number, failedCount: number, exitCode: number): TestCounts {
  return { passedCount, failedCount: exitCode === 0 ? failedCount : Math.max(failedCount, 1) };
}
