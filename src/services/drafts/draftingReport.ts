import { z } from 'zod/v3';
import type { StoreDefinition } from '../storage/store';

const draftingReportSchema = z.object({
  questionIds: z.array(z.string()),
  requestedCount: z.number(),
  drafter: z.enum(['built_in', 'model']),
  widenedBy: z.array(z.enum(['difficulty', 'family', 'surah'])),
});

export type DraftingReport = z.infer<typeof draftingReportSchema>;

/** How the latest `draftQuiz` call chose its questions, for Draft Review to show. */
export const DRAFTING_REPORT_STORE: StoreDefinition<DraftingReport | null> = {
  name: 'draftingReport',
  scope: 'cache',
  version: 1,
  schema: draftingReportSchema.nullable(),
  defaultValue: null,
};
