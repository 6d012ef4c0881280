import type { TopicOrFamilyId } from '../tajweed/syllabus';
import type { TopicStats, TopicTally } from './documents';

/** A whole percentage. `total` must be positive. */
export function calculateScore(correct: number, total: number): number {
  return Math.round((100 * correct) / total);
}

/** The unrounded mean, or `null` if `scores` is empty. */
export function calculateAverage(scores: readonly number[]): number | null {
  return scores.length === 0 ? null : scores.reduce((sum, score) => sum + score, 0) / scores.length;
}

function mergeTopicStats(base: TopicStats, change: TopicStats, sign: 1 | -1): TopicStats {
  const merged = { ...base };
  for (const [topicId, tally] of Object.entries(change) as [TopicOrFamilyId, TopicTally][]) {
    const correct = (base[topicId]?.correct ?? 0) + sign * tally.correct;
    const total = (base[topicId]?.total ?? 0) + sign * tally.total;
    if (total > 0) merged[topicId] = { correct, total };
    else delete merged[topicId];
  }
  return merged;
}

export function sumTopicStats(statsList: readonly TopicStats[]): TopicStats {
  return statsList.reduce((sum, stats) => mergeTopicStats(sum, stats, 1), {});
}

/** Replaces one submission's share of a membership's `totals`. */
export function replaceTopicShare(
  totals: TopicStats,
  previousShare: TopicStats,
  nextShare: TopicStats,
): TopicStats {
  return mergeTopicStats(mergeTopicStats(totals, previousShare, -1), nextShare, 1);
}
