import { z } from 'zod/v3';

import { idSchema } from '../api/commonFields';
import { applyMarkingEdit } from '../classroom/marking';
import { editTimesSchema } from '../editTimes';

/** Marks for one attempt, to apply over its earlier marks. The outbox stores this format. */
export const markChangeSchema = z.object({
  userId: idSchema,
  attempt: z.number().int().min(1),
  /** By question id. */
  marks: z.record(z.boolean()),
  /** Replaces the earlier comment when present. */
  comment: z.string().optional(),
  editTimes: editTimesSchema.optional(),
});

export type MarkChange = z.infer<typeof markChangeSchema>;

function mergeChangePair(earlier: MarkChange | undefined, later: MarkChange): MarkChange {
  if (!earlier || earlier.attempt < later.attempt) return later;
  if (earlier.attempt > later.attempt) return earlier;
  return applyMarkingEdit(earlier, later);
}

/** Returns one change for each student. Changes to a superseded attempt are dropped. */
export function mergeMarkChanges(
  earlier: readonly MarkChange[],
  later: readonly MarkChange[],
): MarkChange[] {
  const changesByUserId = new Map<string, MarkChange>();
  for (const change of [...earlier, ...later]) {
    changesByUserId.set(change.userId, mergeChangePair(changesByUserId.get(change.userId), change));
  }
  return [...changesByUserId.values()];
}
