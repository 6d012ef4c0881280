import { z } from 'zod/v3';
import { idSchema } from '../../../domain/api/commonFields';
import { draftChangesSchema } from '../../../domain/classroom/draftChanges';
import type { StoreDefinition } from '../storage/store';

const uneditedDraftSchema = z.object({ quizId: idSchema, changes: draftChangesSchema }).nullable();

/** The newest draft, until its first edit moves it to the outbox. */
export const UNEDITED_DRAFT_STORE: StoreDefinition<z.infer<typeof uneditedDraftSchema>> = {
  name: 'uneditedDraft',
  scope: 'cache',
  version: 1,
  schema: uneditedDraftSchema,
  defaultValue: null,
};
