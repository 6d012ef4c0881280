import { sumTopicStats } from '../classroom/scores';
import type { Gradebook, GradebookRow } from './gradebook';
import { getScoreBand, isLowScore } from './scoreBands';
import { getColumnPercent, listOverviewColumns, type TopicColumn } from './topicColumns';

/** How many of the newest quizzes are checked for missing work. */
export const RECENT_QUIZ_COUNT = 10;
const MIN_MISSING_COUNT = 2;
/** With fewer answers, one mistake could make a topic the weakest. */
const MIN_RANKED_ANSWER_COUNT = 5;

export interface StudentBehind {
  row: GradebookRow;
  hasLowAverage: boolean;
  hasMissingWork: boolean;
}

export interface WeakestTopic extends TopicColumn {
  /** `false` if even this topic is in the highest band. */
  needsWork: boolean;
  gradedStudentCount: number;
  lowStudentCount: number;
}

export interface ClassInsights {
  gradedQuizCount: number;
  columns: TopicColumn[];
  strongestTopic: TopicColumn | null;
  weakestTopic: WeakestTopic | null;
  studentsBehind: StudentBehind[];
}

/** Lowest percentage first, with ties in teaching order. */
function rankColumns(columns: readonly TopicColumn[]): TopicColumn[] {
  const reliableColumns = columns.filter(
    ({ answerCount }) => answerCount >= MIN_RANKED_ANSWER_COUNT,
  );
  const candidates = reliableColumns.length > 1 ? reliableColumns : [...columns];
  return candidates.sort((first, second) => first.percent - second.percent);
}

function describeWeakestTopic(column: TopicColumn, rows: readonly GradebookRow[]): WeakestTopic {
  const percents = rows.flatMap(
    ({ student }) => getColumnPercent(student.topicStats, column) ?? [],
  );
  return {
    ...column,
    needsWork: getScoreBand(column.percent) !== 'excellent',
    gradedStudentCount: percents.length,
    lowStudentCount: percents.filter(isLowScore).length,
  };
}

/** Lowest average first. A student with no grade at all sorts as 0. */
function listStudentsBehind(rows: readonly GradebookRow[]): StudentBehind[] {
  return rows
    .map((row) => ({
      row,
      hasLowAverage: isLowScore(row.average),
      hasMissingWork: row.missingCount >= MIN_MISSING_COUNT,
    }))
    .filter(({ hasLowAverage, hasMissingWork }) => hasLowAverage || hasMissingWork)
    .sort((first, second) => (first.row.average ?? 0) - (second.row.average ?? 0));
}

/** Only missing work depends on the gradebook's quizzes. Every other figure covers all grades. */
export function buildClassInsights({ rows }: Gradebook): ClassInsights {
  const columns = listOverviewColumns(sumTopicStats(rows.map(({ student }) => student.topicStats)));
  const rankedColumns = rankColumns(columns);
  const lowestColumn = rankedColumns[0];
  const highestColumn = rankedColumns.at(-1) ?? null;
  const weakestTopic = lowestColumn ? describeWeakestTopic(lowestColumn, rows) : null;
  const isEveryTopicWeakest =
    weakestTopic?.needsWork && weakestTopic.percent === highestColumn?.percent;
  return {
    gradedQuizCount: new Set(rows.flatMap(({ student }) => Object.keys(student.scores))).size,
    columns,
    strongestTopic: isEveryTopicWeakest ? null : highestColumn,
    weakestTopic,
    studentsBehind: listStudentsBehind(rows),
  };
}
