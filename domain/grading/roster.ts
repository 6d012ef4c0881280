import type { MembershipDocument, WorkStatus } from '../classroom/documents';
import { isActiveStudent } from '../classroom/quizProgress';

type Member = Pick<MembershipDocument, 'userId' | 'role' | 'status' | 'workStatuses'>;

export type RosterStatus = WorkStatus | 'missing';

/** The statuses of work that is handed in. */
export const WORK_STATUSES: readonly WorkStatus[] = ['submitted', 'held', 'graded'];

/** The active students among `members` whose work for the quiz has one of `statuses`. */
export function listStudentsByStatus<Student extends Member>(
  quizId: string,
  members: readonly Student[],
  statuses: readonly RosterStatus[],
): Student[] {
  return members.filter(
    (member) =>
      isActiveStudent(member) && statuses.includes(member.workStatuses[quizId] ?? 'missing'),
  );
}

/** The first student after `userId` with pending work, wrapping around. Held work is skipped. */
export function findNextStudentToGrade<Student extends Member>(
  quizId: string,
  members: readonly Student[],
  userId: string,
): Student | undefined {
  const nextIndex = members.findIndex((member) => member.userId === userId) + 1;
  const rotatedMembers = [...members.slice(nextIndex), ...members.slice(0, nextIndex)];
  return listStudentsByStatus(quizId, rotatedMembers, ['submitted']).find(
    (student) => student.userId !== userId,
  );
}
