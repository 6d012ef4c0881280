import { spawnSync } from 'node:child_process';
import which from 'which';
import packageJson from '../../package.json';
import { ScriptError } from './lifecycle';

const CHROMIUM_COMMANDS = [
  // The full browser builds a window's interface for every context, which is slow.
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function assertEmulatorPrerequisites(): void {
  const minNodeVersion = packageJson.engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(minNodeVersion, 'en', { numeric: true }) < 0) {
    throw new ScriptError(
      `Node ${process.versions.node} is too old. Install Node ${minNodeVersion} or later.`,
    );
  }
  // macOS has a `java` stub on PATH even with no runtime installed, so run it.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new ScriptError('Java is missing. Install Java 21 or later for the Firestore emulator.');
  }
  if (!which.sync('firebase', { nothrow: true })) {
    throw new ScriptError('The Firebase CLI is missing. Run: npm install --global firebase-tools');
  }
}

export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  for (const command of configuredPath ? [configuredPath] : CHROMIUM_COMMANDS) {
    const executablePath = which.sync(command, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new ScriptError('Chromium is missing. Install it, or set CHROMIUM_PATH to its executable.');
}
