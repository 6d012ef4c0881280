import type * as BackendModule from './backend';
import { memoizeAsync } from './concurrency';
import { AppError } from './errors';

export type Backend = typeof BackendModule;

/** The app's only import of Firebase. A second one would move the SDK into the first bundle. */
export const loadBackend = memoizeAsync<Backend>(() =>
  import('./backend').catch((cause: unknown) => {
    throw new AppError('unavailable', cause);
  }),
);
