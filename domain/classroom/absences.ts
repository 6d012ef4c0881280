import type { Absence, MembershipDocument } from './documents';
import { isActiveStudent } from './quizProgress';

export type MemberState = Pick<MembershipDocument, 'role' | 'status'>;

/** Bounds the membership's size, since a student can leave and rejoin without limit. */
const MAX_ABSENCE_COUNT = 50;

/** The `absences` of `member` after it changes to `nextState` at `now`. */
export function getNextAbsences<Time>(
  member: MembershipDocument<Time>,
  nextState: MemberState,
  now: Time,
): Absence<Time>[] {
  const { absences = [] } = member;
  if (isActiveStudent(nextState)) {
    return absences.map((absence) => ({ ...absence, endedAt: absence.endedAt ?? now }));
  }
  if (!isActiveStudent(member)) return absences;
  return [...absences, { startedAt: now, endedAt: null }].slice(-MAX_ABSENCE_COUNT);
}

/** Whether the member joined after `time`, or was absent then and has since rejoined. */
export function hasJoinedAfter(
  { joinedAt, absences = [] }: MembershipDocument,
  time: number,
): boolean {
  return (
    time < joinedAt ||
    absences.some(
      ({ startedAt, endedAt }) => endedAt !== null && startedAt < time && time < endedAt,
    )
  );
}
