import { json } from 'node:stream/consumers';
import type { z } from 'zod/v3';

/** Reads standard input as JSON. Throws an error naming the first value that fails `schema`. */
export async function readJsonInput<Schema extends z.ZodTypeAny>(
  schema: Schema,
): Promise<z.output<Schema>> {
  const result = schema.safeParse(await json(process.stdin));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Error(`Invalid input at [${issue?.path.join('.')}]: ${issue?.message}`);
}
