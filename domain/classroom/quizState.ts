import type { WithId } from '../api/collections';
import { DAY_MS } from '../api/time';
import type { MembershipDocument, QuizDocument, QuizState } from './documents';

type QuizTiming = Pick<QuizDocument, 'state' | 'closesAt'>;
type StudentWork = Pick<MembershipDocument, 'workStatuses' | 'retryDeadlines' | 'classArchived'>;

/** `open` and `retry` can be taken. `missed` closed with nothing handed in. */
export type StudentQuizStatus = 'open' | 'retry' | 'submitted' | 'graded' | 'missed';

export function isDueDatePast(dueAt: number | null, now: number): boolean {
  return dueAt !== null && dueAt <= now;
}

/** No scheduler closes a quiz at its due time, so every reader derives the state. */
export function getEffectiveQuizState(quiz: QuizTiming, now: number): QuizState {
  const hasExpired = quiz.closesAt !== null && now > quiz.closesAt;
  return quiz.state === 'published' && hasExpired ? 'closed' : quiz.state;
}

/** An extension never shortens a first attempt, such as after the quiz is reopened for everyone. */
export function isEffectiveExtension(
  quiz: Pick<QuizDocument, 'closesAt'>,
  deadline: number,
): boolean {
  return quiz.closesAt !== null && deadline > quiz.closesAt;
}

/** The unexpired deadline of a retry or, if nothing is handed in, of an extension. */
export function getPersonalDeadline(
  quiz: WithId<Pick<QuizDocument, 'closesAt'>>,
  work: StudentWork,
  now: number,
): number | null {
  const deadline = work.retryDeadlines[quiz.id];
  if (deadline === undefined || now > deadline || work.classArchived) return null;
  return quiz.id in work.workStatuses || isEffectiveExtension(quiz, deadline) ? deadline : null;
}

/** The due time that applies to one student: their personal deadline, otherwise the quiz's. */
export function getStudentDeadline(
  quiz: WithId<Pick<QuizDocument, 'dueAt' | 'closesAt'>>,
  membership: StudentWork,
  now: number,
): number | null {
  return getPersonalDeadline(quiz, membership, now) ?? quiz.dueAt;
}

export function getStudentQuizStatus(
  quiz: WithId<QuizTiming>,
  membership: StudentWork,
  now: number,
): StudentQuizStatus {
  const workStatus = membership.workStatuses[quiz.id];
  if (getPersonalDeadline(quiz, membership, now) !== null) return workStatus ? 'retry' : 'open';
  if (workStatus) return workStatus === 'graded' ? 'graded' : 'submitted';
  const isOpen = getEffectiveQuizState(quiz, now) === 'published' && !membership.classArchived;
  return isOpen ? 'open' : 'missed';
}

/** Whether a release would be the first to reveal keys while other students can still submit. */
export function shouldConfirmRelease(
  quiz: QuizTiming & Pick<QuizDocument, 'firstReleasedAt'>,
  missingCount: number,
  now: number,
): boolean {
  const isOpen = getEffectiveQuizState(quiz, now) === 'published';
  return isOpen && missingCount > 0 && quiz.firstReleasedAt === null;
}

/** How many of `students` can still submit even if the quiz is closed. */
export function countPersonalDeadlines(
  quiz: WithId<Pick<QuizDocument, 'closesAt'>>,
  students: readonly StudentWork[],
  now: number,
): number {
  return students.filter((student) => getPersonalDeadline(quiz, student, now) !== null).length;
}

/** A quiz allows one reminder in 24 hours. */
export function wasRemindedRecently(quiz: Pick<QuizDocument, 'remindedAt'>, now: number): boolean {
  return quiz.remindedAt !== null && now - quiz.remindedAt < DAY_MS;
}
