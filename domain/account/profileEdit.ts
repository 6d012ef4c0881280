import { z } from 'zod/v3';

import { timeSchema } from '../api/commonFields';
import { editTimesSchema, mergeEditTimes, omitStaleFields, stampFields } from '../editTimes';
import { LANGUAGES } from '../language';
import type { UserDocument } from './documents';

/** A change to the profile's settings. The outbox stores this format. */
export const profileEditSchema = z.object({
  changes: z
    .object({
      institutionName: z.string().nullable(),
      language: z.enum(LANGUAGES),
      homeCardOrder: z.array(z.string()),
      notificationsEnabled: z.boolean(),
      inboxClearedAt: timeSchema,
    })
    .partial(),
  editTimes: editTimesSchema.optional(),
});

export type ProfileEdit = z.infer<typeof profileEditSchema>;
export type ProfileChanges = ProfileEdit['changes'];

export function createProfileEdit(
  profile: UserDocument | undefined,
  changes: ProfileChanges,
  now: number,
): ProfileEdit {
  return { changes, editTimes: stampFields(changes, profile?.editTimes, now) };
}

/** The fields that `edit` sets on `profile`. It undoes no newer edit and no Clear all. */
export function resolveProfileEdit(
  profile: UserDocument,
  { changes: { inboxClearedAt, ...settings }, editTimes }: ProfileEdit,
): ProfileChanges & Pick<UserDocument, 'editTimes'> {
  return {
    ...omitStaleFields(settings, editTimes, profile.editTimes),
    ...((inboxClearedAt ?? 0) > (profile.inboxClearedAt ?? 0) && { inboxClearedAt }),
    editTimes: mergeEditTimes(profile.editTimes, editTimes),
  };
}
