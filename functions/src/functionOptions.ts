import type { CallableOptions } from 'firebase-functions/https';

import type { FunctionName } from '../../domain/api/contract';

/** An instance serves 80 requests at once. `maxInstances` bounds the bill. */
export const DEFAULT_OPTIONS = { memory: '512MiB', timeoutSeconds: 60, maxInstances: 10 } as const;

/** For work that grows with a class's size or an account's history. */
export const LONG_RUNNING_OPTIONS = { timeoutSeconds: 540 } as const;

export const OPTIONS_BY_FUNCTION: Partial<Record<FunctionName, CallableOptions>> = {
  deleteAccount: LONG_RUNNING_OPTIONS,
  deleteChild: LONG_RUNNING_OPTIONS,
  gradeSubmissions: LONG_RUNNING_OPTIONS,
  correctKey: LONG_RUNNING_OPTIONS,
  reportCrash: { maxInstances: 1 },
  // OCR is CPU-bound and holds a decoded page in memory.
  extractWorksheet: { memory: '1GiB', concurrency: 1 },
};
