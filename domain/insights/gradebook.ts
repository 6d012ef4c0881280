import type { WithId } from '../api/collections';
import { hasJoinedAfter } from '../classroom/absences';
import type { MembershipDocument, QuizDocument } from '../classroom/documents';
import { isActiveStudent } from '../classroom/quizProgress';
import { getStudentQuizStatus } from '../classroom/quizState';
import { calculateAverage } from '../classroom/scores';

type Quiz = WithId<QuizDocument>;

/** `ungraded` includes held work. `beforeJoining` closed before the student (re)joined. */
export type GradeStatus = 'graded' | 'ungraded' | 'missing' | 'open' | 'beforeJoining';

export interface GradeEntry {
  quiz: Quiz;
  status: GradeStatus;
  /** The last released score. It stands while a retry is `ungraded`. */
  score: number | null;
}

export interface Completion {
  handedInCount: number;
  ungradedCount: number;
  missingCount: number;
  /** Handed in or missing: `open` and `beforeJoining` entries do not count. */
  expectedCount: number;
}

export interface GradebookRow extends Completion {
  student: MembershipDocument;
  average: number | null;
  /** One for each quiz, in the order given. */
  entries: GradeEntry[];
}

export interface QuizSummary extends Completion {
  quiz: Quiz;
  average: number | null;
  /** The students who joined before it closed, including those who can still hand it in. */
  assignedCount: number;
}

export interface Gradebook {
  rows: GradebookRow[];
  quizSummaries: QuizSummary[];
  /** The mean of the students' averages. */
  classAverage: number | null;
}

export function getGradeStatus(quiz: Quiz, student: MembershipDocument, now: number): GradeStatus {
  const workStatus = student.workStatuses[quiz.id];
  if (workStatus) return workStatus === 'graded' ? 'graded' : 'ungraded';
  if (getStudentQuizStatus(quiz, student, now) !== 'missed') return 'open';
  return quiz.closesAt !== null && hasJoinedAfter(student, quiz.closesAt)
    ? 'beforeJoining'
    : 'missing';
}

export function countCompletion(entries: readonly GradeEntry[]): Completion {
  const counts = { graded: 0, ungraded: 0, missing: 0, open: 0, beforeJoining: 0 };
  for (const { status } of entries) counts[status] += 1;
  const handedInCount = counts.graded + counts.ungraded;
  return {
    handedInCount,
    ungradedCount: counts.ungraded,
    missingCount: counts.missing,
    expectedCount: handedInCount + counts.missing,
  };
}

export function buildGradebookRow(
  student: MembershipDocument,
  quizzes: readonly Quiz[],
  now: number,
): GradebookRow {
  const entries = quizzes.map((quiz) => ({
    quiz,
    status: getGradeStatus(quiz, student, now),
    score: student.scores[quiz.id] ?? null,
  }));
  const average = calculateAverage(Object.values(student.scores));
  return { student, average, entries, ...countCompletion(entries) };
}

/** Has a row for each active student in `members`. `quizzes` must not include a draft. */
export function buildGradebook(
  members: readonly MembershipDocument[],
  quizzes: readonly Quiz[],
  now: number,
): Gradebook {
  const rows = members
    .filter(isActiveStudent)
    .map((student) => buildGradebookRow(student, quizzes, now));
  const quizSummaries = quizzes.map((quiz, quizIndex) => {
    const entries = rows.flatMap((row) => row.entries[quizIndex] ?? []);
    const average = calculateAverage(entries.flatMap(({ score }) => score ?? []));
    const assignedCount = entries.filter(({ status }) => status !== 'beforeJoining').length;
    return { quiz, average, assignedCount, ...countCompletion(entries) };
  });
  const classAverage = calculateAverage(rows.flatMap(({ average }) => average ?? []));
  return { rows, quizSummaries, classAverage };
}
