import type { LaunchOptions } from '@playwright/test';
import { findChromium } from '../../../scripts/support/prerequisites';

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    // No host name resolves, so Chromium's own background requests cannot leave the machine.
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  };
}
