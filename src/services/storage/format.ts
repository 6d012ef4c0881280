import { z } from 'zod/v3';

export interface StoredFormat<Value> {
  version: number;
  schema: z.ZodType<Value, z.ZodTypeDef, unknown>;
  /** Converts the data of an older `version`. Without it, `schema` validates older data as is. */
  migrate?: (data: unknown, version: number) => unknown;
}

const envelopeSchema = z.object({ version: z.number().int(), data: z.unknown() });

/** Throws when `value` fails the schema, because such a row could not be read back. */
export function encodeValue<Value>(format: StoredFormat<Value>, value: Value): string {
  return JSON.stringify({ version: format.version, data: format.schema.parse(value) });
}

/** Returns `null` when `text` is malformed, fails the schema or has a newer version. */
export function decodeValue<Value>(
  { version, schema, migrate }: StoredFormat<Value>,
  text: string,
): { value: Value } | null {
  try {
    const stored = envelopeSchema.parse(JSON.parse(text));
    if (stored.version > version) return null;
    const data =
      migrate && stored.version < version ? migrate(stored.data, stored.version) : stored.data;
    return { value: schema.parse(data) };
  } catch {
    return null;
  }
}
