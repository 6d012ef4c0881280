import { countCompletion, type Completion, type GradebookRow, type GradeEntry } from './gradebook';
import { listOverviewColumns, type TopicColumn } from './topicColumns';

/** The most quizzes that fit on one printed page. */
export const MAX_REPORT_QUIZ_COUNT = 40;

/** The counts cover `entries` only, so a report needs no older quiz. */
export interface StudentReport extends Completion {
  topics: TopicColumn[];
  /** The newest quizzes that were set for the student, oldest first. */
  entries: GradeEntry[];
  /** Older graded quizzes, which count in the average but are not listed. */
  omittedQuizCount: number;
}

export function buildStudentReport(row: GradebookRow): StudentReport {
  const assignedEntries = row.entries
    .filter(({ status }) => status !== 'beforeJoining')
    .sort((first, second) => (first.quiz.publishedAt ?? 0) - (second.quiz.publishedAt ?? 0));
  const entries = assignedEntries.slice(-MAX_REPORT_QUIZ_COUNT);
  const listedScoreCount = entries.filter(({ score }) => score !== null).length;
  return {
    ...countCompletion(entries),
    topics: listOverviewColumns(row.student.topicStats),
    entries,
    omittedQuizCount: Object.keys(row.student.scores).length - listedScoreCount,
  };
}
