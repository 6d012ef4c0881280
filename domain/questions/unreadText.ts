import type { QuestionContent, QuestionSource } from './question';

/** Stands for text that Worksheet Scan could not read, or follows text that it could not verify. */
export const UNREAD_MARK = '[?]';

export type SourcedQuestion = QuestionContent & { source?: QuestionSource };

/** Whether a scanned question still has text that the teacher must supply or check. */
export function hasUnreadText({ source, prompt, options }: SourcedQuestion): boolean {
  return source === 'ai_scan' && [prompt, ...options].some((text) => text.includes(UNREAD_MARK));
}
