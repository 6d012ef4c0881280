import { Timestamp } from 'firebase/firestore';

/** Replaces each `Timestamp` in `value`, at any depth, with whole epoch milliseconds. */
export function convertTimestamps(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (value instanceof Timestamp) return Math.floor(value.toMillis());
  if (Array.isArray(value)) return value.map(convertTimestamps);
  // A loop, because `Object.entries` allocates an array for every field of a large result.
  const fields: Record<string, unknown> = { ...value };
  for (const field in fields) fields[field] = convertTimestamps(fields[field]);
  return fields;
}
