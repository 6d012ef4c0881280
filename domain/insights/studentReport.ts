import type { GradebookRow, GradeEntry } from './gradebook';
import { listOverviewColumns, type TopicColumn } from './topicColumns';

/** The most quizzes that fit on one printed page. */
export const MAX_REPORT_QUIZ_COUNT = 40;

export interface StudentReport {
  topics: TopicColumn[];
  /** The newest quizzes that were set for the student, oldest first. */
  entries: GradeEntry[];
  /** Older quizzes, which count in the row's totals but are not listed. */
  omittedQuizCount: number;
}

export function buildStudentReport(row: GradebookRow): StudentReport {
  const assignedEntries = row.entries
    .filter(({ status }) => status !== 'beforeJoining')
    .sort((first, second) => (first.quiz.publishedAt ?? 0) - (second.quiz.publishedAt ?? 0));
  const entries = assignedEntries.slice(-MAX_REPORT_QUIZ_COUNT);
  return {
    topics: listOverviewColumns(row.student.topicStats),
    entries,
    omittedQuizCount: assignedEntries.length - entries.length,
  };
}
