import type { TopicStats, TopicTally } from '../classroom/documents';
import { calculateScore } from '../classroom/scores';
import {
  FAMILY_IDS,
  TOPIC_IDS_BY_FAMILY,
  type FamilyId,
  type TopicOrFamilyId,
} from '../tajweed/syllabus';

/** One topic, or the topics of one family combined. It has at least one graded answer. */
export interface TopicColumn {
  id: TopicOrFamilyId;
  /** The keys of `TopicStats` that the column sums. */
  topicIds: TopicOrFamilyId[];
  percent: number;
  answerCount: number;
}

const MAX_UNGROUPED_TOPIC_COUNT = 5;

function sumTallies(stats: TopicStats, topicIds: readonly TopicOrFamilyId[]): TopicTally {
  const sum = { correct: 0, total: 0 };
  for (const topicId of topicIds) {
    sum.correct += stats[topicId]?.correct ?? 0;
    sum.total += stats[topicId]?.total ?? 0;
  }
  return sum;
}

function buildColumn(
  stats: TopicStats,
  id: TopicOrFamilyId,
  topicIds: TopicOrFamilyId[],
): TopicColumn {
  const { correct, total } = sumTallies(stats, topicIds);
  return { id, topicIds, percent: calculateScore(correct, total), answerCount: total };
}

/** The percentage correct in `column`, or `null` if `stats` has no answer in it. */
export function getColumnPercent(stats: TopicStats, column: TopicColumn): number | null {
  const { correct, total } = sumTallies(stats, column.topicIds);
  return total === 0 ? null : calculateScore(correct, total);
}

/** A family's graded topics in teaching order, then its questions that name no single topic. */
export function listFamilyColumns(stats: TopicStats, familyId: FamilyId): TopicColumn[] {
  return [...TOPIC_IDS_BY_FAMILY[familyId], familyId]
    .filter((topicId) => (stats[topicId]?.total ?? 0) > 0)
    .map((topicId) => buildColumn(stats, topicId, [topicId]));
}

export function listGradedFamilies(stats: TopicStats): FamilyId[] {
  return FAMILY_IDS.filter((familyId) => listFamilyColumns(stats, familyId).length > 0);
}

/** Every graded topic. Above `MAX_UNGROUPED_TOPIC_COUNT`, topics of one family share a column. */
export function listOverviewColumns(stats: TopicStats): TopicColumn[] {
  const topicColumns = FAMILY_IDS.flatMap((familyId) => listFamilyColumns(stats, familyId));
  if (topicColumns.length <= MAX_UNGROUPED_TOPIC_COUNT) return topicColumns;
  return FAMILY_IDS.flatMap((familyId) => {
    const columns = listFamilyColumns(stats, familyId);
    const topicIds = columns.map(({ id }) => id);
    return columns.length > 1 ? buildColumn(stats, familyId, topicIds) : columns;
  });
}

/** Lowest percentage first. Students with no answer in `column` come last. */
export function sortByColumn<Student extends { topicStats: TopicStats }>(
  students: readonly Student[],
  column: TopicColumn,
): Student[] {
  return students
    .map((student) => ({
      student,
      sortKey: getColumnPercent(student.topicStats, column) ?? Number.MAX_SAFE_INTEGER,
    }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ student }) => student);
}
