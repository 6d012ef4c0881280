import type { CallableOptions } from 'firebase-functions/https';

import type { FunctionName } from '../../domain/api/contract';

/** An instance serves 80 requests at once. `maxInstances` bounds the bill. */
export const DEFAULT_OPTIONS = { memory: '512MiB', timeoutSeconds: 60, maxInstances: 10 } as const;

/** For work that grows with a class's size or an account's history. */
export const LONG_RUNNING_OPTIONS = { timeoutSeconds: 540 } as const;

/** Scoring the largest class takes about 110 MiB a call, so `concurrency` calls must fit `memory`. */
const SCORING_OPTIONS = { ...LONG_RUNNING_OPTIONS, memory: '2GiB', concurrency: 16 } as const;

export const OPTIONS_BY_FUNCTION: Partial<Record<FunctionName, CallableOptions>> = {
  deleteAccount: LONG_RUNNING_OPTIONS,
  deleteChild: LONG_RUNNING_OPTIONS,
  gradeSubmissions: SCORING_OPTIONS,
  correctKey: SCORING_OPTIONS,
  reportCrash: { maxInstances: 1 },
  // OCR runs one CPU-bound worker for each language, and holds a decoded photo in memory.
  extractWorksheet: { cpu: 2, memory: '2GiB', concurrency: 1 },
};
