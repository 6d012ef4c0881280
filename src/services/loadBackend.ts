import type * as BackendModule from './backend';
import { memoizeAsync, yieldToRenderer } from './concurrency';
import { AppError } from './errors';

export type Backend = typeof BackendModule;

/** The app's only import of Firebase. A second one would move the SDK into the first bundle. */
export const loadBackend = memoizeAsync<Backend>(async () => {
  // Evaluating the SDK blocks the JavaScript thread.
  await yieldToRenderer();
  return import('./backend').catch((cause: unknown) => {
    throw new AppError('unavailable', cause);
  });
});
