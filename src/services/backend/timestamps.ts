import { Timestamp } from 'firebase/firestore';

/** Replaces each `Timestamp` in `value`, at any depth, with whole epoch milliseconds. */
export function convertTimestamps(value: unknown): unknown {
  if (value instanceof Timestamp) return Math.floor(value.toMillis());
  if (Array.isArray(value)) return value.map(convertTimestamps);
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).map(([field, fieldValue]) => [field, convertTimestamps(fieldValue)]),
  );
}
