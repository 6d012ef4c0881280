import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/e2e/support/browser';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  use: { launchOptions: getLaunchOptions(), screenshot: 'only-on-failure' },
  projects: [
    {
      name: 'build',
      outputDir: 'test-results/build',
      timeout: 180_000,
      expect: { timeout: 30_000 },
      use: { actionTimeout: 30_000 },
    },
    {
      // The dev server bundles each screen on its first request.
      name: 'dev',
      // Only an exported build has a manifest and a service worker.
      testIgnore: 'installedWebApp.spec.ts',
      workers: 1,
      timeout: 300_000,
      expect: { timeout: 45_000 },
      use: { actionTimeout: 45_000, navigationTimeout: 180_000 },
    },
  ],
});
