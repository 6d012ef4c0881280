import { defineConfig } from 'vitest/config';

// The first request to a cold Firestore emulator takes several seconds on a small machine.
const EMULATOR_TIMEOUTS = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{src,domain,content,functions,dev,scripts,bench,test}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'test/{rules,functions,e2e,native}/**'],
          testTimeout: 60_000,
        },
      },
      { test: { name: 'rules', include: ['test/rules/**/*.test.ts'], ...EMULATOR_TIMEOUTS } },
      {
        test: {
          name: 'functions',
          include: ['test/functions/**/*.test.ts'],
          env: { METADATA_SERVER_DETECTION: 'none' },
          ...EMULATOR_TIMEOUTS,
        },
      },
    ],
  },
});
