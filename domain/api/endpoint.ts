import type { z } from 'zod/v3';

import type { ApiErrorCode } from './apiErrors';

export interface Endpoint {
  input: z.ZodTypeAny;
  output: OutputType<unknown>;
  /** Besides `CommonApiErrorCode`. */
  errors: readonly ApiErrorCode[];
}

/** Carries an endpoint's output type. It has no runtime value. */
export interface OutputType<Output> {
  readonly type?: Output;
}

export function declareOutput<Output = null>(): OutputType<NoInfer<Output>> {
  return {};
}
