import type { SubmissionDocument } from './documents';

export type SubmissionSummary = Pick<
  SubmissionDocument,
  'quizId' | 'quizTitle' | 'submittedAt' | 'releasedAt'
>;

export type ActivityEvent =
  | { kind: 'joined'; time: number }
  | { kind: 'submitted' | 'graded'; time: number; quizTitle: string };

const MAX_EVENT_COUNT = 5;

/** Newest first. */
export function listRecentActivity(
  joinedAt: number,
  submissions: readonly SubmissionSummary[],
): ActivityEvent[] {
  const events: ActivityEvent[] = [{ kind: 'joined', time: joinedAt }];
  for (const { quizTitle, submittedAt, releasedAt } of submissions) {
    events.push({ kind: 'submitted', time: submittedAt, quizTitle });
    if (releasedAt !== null) events.push({ kind: 'graded', time: releasedAt, quizTitle });
  }
  return events.sort((first, second) => second.time - first.time).slice(0, MAX_EVENT_COUNT);
}
