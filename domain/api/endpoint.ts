import type { z } from 'zod/v3';

import type { ApiErrorCode } from './apiErrors';

export interface Endpoint {
  input: z.ZodTypeAny;
  output: OutputType<unknown>;
  /** Besides those of any callable: the sign-in errors, `invalid_input` and `internal`. */
  errors: readonly ApiErrorCode[];
}

/** Carries an endpoint's output type. It has no runtime value. */
export interface OutputType<Output> {
  readonly type?: Output;
}

export function declareOutput<Output = void>(): OutputType<NoInfer<Output>> {
  return {};
}

/** An optional input field. The callable protocol sends `undefined` as `null`. */
export function withDefault<Schema extends z.ZodTypeAny>(
  schema: Schema,
  defaultValue: z.output<Schema>,
): z.ZodType<z.output<Schema>, z.ZodTypeDef, z.input<Schema> | null | undefined> {
  return schema.nullish().transform((value) => value ?? defaultValue);
}
