import type { WithId } from '../api/collections';
import { MAX_TIME } from '../api/time';
import type { MembershipDocument, QuizDocument } from './documents';
import { getStudentDeadline, getStudentQuizStatus, type StudentQuizStatus } from './quizState';

/** The state of a submission made on this device that the cached membership may not include. */
export type DeliveryStatus = 'waiting' | 'refused' | 'received';

export type AssignmentStatus = StudentQuizStatus | 'waiting' | 'refused';

/** A published quiz as it stands for one student. */
export interface Assignment {
  quiz: WithId<QuizDocument>;
  className: string;
  status: AssignmentStatus;
  /** An active retry's deadline, otherwise the quiz's. */
  dueAt: number | null;
  /** The attempt number of the last retry that was granted. */
  retryAttempt?: number;
  /** The last released score. */
  score: number | null;
}

export function buildAssignment(
  quiz: WithId<QuizDocument>,
  membership: MembershipDocument,
  deliveryStatus: DeliveryStatus | undefined,
  now: number,
): Assignment {
  const localStatus = deliveryStatus === 'received' ? 'submitted' : deliveryStatus;
  return {
    quiz,
    className: membership.className,
    status: localStatus ?? getStudentQuizStatus(quiz, membership, now),
    dueAt: getStudentDeadline(quiz, membership, now),
    retryAttempt: membership.retryAttempts?.[quiz.id],
    score: membership.scores[quiz.id] ?? null,
  };
}

function canTakeAssignment({ status }: Assignment): boolean {
  return status === 'open' || status === 'retry';
}

/** Includes a submission that is still in the outbox. */
export function isHandedIn(assignment: Assignment): boolean {
  return !canTakeAssignment(assignment) && assignment.status !== 'missed';
}

/** The assignments that can be taken, soonest due first. */
export function selectDueAssignments(assignments: readonly Assignment[]): Assignment[] {
  return assignments
    .filter(canTakeAssignment)
    .sort((first, second) => (first.dueAt ?? MAX_TIME) - (second.dueAt ?? MAX_TIME));
}

/** The times at which the student's status for `quiz` can change without a write. */
export function listClosingTimes(
  quiz: WithId<QuizDocument>,
  membership: MembershipDocument,
): number[] {
  const closingTimes = [quiz.closesAt, membership.retryDeadlines[quiz.id]];
  return closingTimes.filter((time) => typeof time === 'number');
}
