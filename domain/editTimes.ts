import { z } from 'zod/v3';

import { timeSchema } from './api/commonFields';

/**
 * When each field was last edited, by field name. Edits can reach the server in any order, so the
 * one with the latest time wins. A field with no entry counts as never edited.
 */
export const editTimesSchema = z.record(timeSchema);

export type EditTimes = z.infer<typeof editTimesSchema>;

/** Each time follows the field's entry in `knownTimes`, which a faster clock may have written. */
export function stampFields(
  fields: object,
  knownTimes: EditTimes | undefined,
  now: number,
): EditTimes {
  return Object.fromEntries(
    Object.keys(fields).map((name) => [name, Math.max(now, (knownTimes?.[name] ?? 0) + 1)]),
  );
}

/** Omits each of `fields` whose time in `editTimes` is earlier than its time in `storedTimes`. */
export function omitStaleFields<Fields extends object>(
  fields: Fields,
  editTimes: EditTimes = {},
  storedTimes: EditTimes = {},
): Fields {
  const currentFields = { ...fields };
  for (const name in fields) {
    if ((editTimes[name] ?? 0) < (storedTimes[name] ?? 0)) delete currentFields[name];
  }
  return currentFields;
}

export function mergeEditTimes(first: EditTimes = {}, second: EditTimes = {}): EditTimes {
  return { ...first, ...omitStaleFields(second, second, first) };
}
