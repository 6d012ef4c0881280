import type { MembershipDocument } from './documents';
import { calculateAverage } from './scores';

export interface QuizProgress<Member> {
  handedInCount: number;
  /** Handed in and not yet released, including held work. */
  waitingCount: number;
  heldCount: number;
  average: number | null;
  missingStudents: Member[];
}

export function isActiveStudent(member: Pick<MembershipDocument, 'role' | 'status'>): boolean {
  return member.role === 'student' && member.status === 'active';
}

export function isActiveTeacher(member: Pick<MembershipDocument, 'role' | 'status'>): boolean {
  return member.role === 'teacher' && member.status === 'active';
}

/** Summarises one quiz over the active students in `members`, without reading a submission. */
export function getQuizProgress<
  Member extends Pick<MembershipDocument, 'role' | 'status' | 'workStatuses' | 'scores'>,
>(quizId: string, members: readonly Member[]): QuizProgress<Member> {
  const students = members.filter(isActiveStudent);
  const statuses = students.flatMap((student) => student.workStatuses[quizId] ?? []);
  return {
    handedInCount: statuses.length,
    waitingCount: statuses.filter((status) => status !== 'graded').length,
    heldCount: statuses.filter((status) => status === 'held').length,
    average: calculateAverage(students.flatMap((student) => student.scores[quizId] ?? [])),
    missingStudents: students.filter((student) => !student.workStatuses[quizId]),
  };
}
