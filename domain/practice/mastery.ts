import type { TopicTally } from '../classroom/documents';
import { calculateScore } from '../classroom/scores';
import { TOPIC_IDS, type TopicId } from '../tajweed/syllabus';

/** One attempt's answers on one topic. */
export interface TopicResult extends TopicTally {
  takenAt: number;
}

export type TopicTallies = Partial<Record<TopicId, TopicTally>>;

/** For each topic, the results that cover its latest answers, newest first. */
export type TopicResults = Partial<Record<TopicId, TopicResult[]>>;

/** Mastery is measured over this many answers, so one lucky guess cannot master a topic. */
export const MASTERY_ANSWER_COUNT = 10;
export const MASTERED_PERCENT = 80;

function keepLatestAnswers(results: readonly TopicResult[]): TopicResult[] {
  const latestResults: TopicResult[] = [];
  let answerCount = 0;
  for (const result of [...results].sort((first, second) => second.takenAt - first.takenAt)) {
    if (answerCount >= MASTERY_ANSWER_COUNT) break;
    latestResults.push(result);
    answerCount += result.total;
  }
  return latestResults;
}

/** Idempotent and independent of the order of attempts, so all devices reach the same value. */
export function addTopicResults(
  results: TopicResults,
  tallies: TopicTallies,
  takenAt: number,
): TopicResults {
  const mergedResults = { ...results };
  for (const topicId of TOPIC_IDS) {
    const tally = tallies[topicId];
    if (!tally) continue;
    const otherResults = (results[topicId] ?? []).filter((result) => result.takenAt !== takenAt);
    mergedResults[topicId] = keepLatestAnswers([...otherResults, { ...tally, takenAt }]);
  }
  return mergedResults;
}

/** 0 to 100, or `null` for a topic that was never practised. */
export function getMasteryPercent(results: TopicResults, topicId: TopicId): number | null {
  const topicResults = results[topicId] ?? [];
  if (topicResults.length === 0) return null;
  const correctCount = topicResults.reduce((sum, result) => sum + result.correct, 0);
  const answerCount = topicResults.reduce((sum, result) => sum + result.total, 0);
  return calculateScore(correctCount, Math.max(answerCount, MASTERY_ANSWER_COUNT));
}

export function isMastered(results: TopicResults, topicId: TopicId): boolean {
  return (getMasteryPercent(results, topicId) ?? 0) >= MASTERED_PERCENT;
}

export function countMastered(results: TopicResults, topicIds: readonly TopicId[]): number {
  return topicIds.filter((topicId) => isMastered(results, topicId)).length;
}

function getLastTakenAt(results: TopicResults, topicId: TopicId): number {
  return results[topicId]?.[0]?.takenAt ?? 0;
}

/** The first topic that is not mastered or, once all are, the least recently practised. */
export function findNextTopicId(results: TopicResults): TopicId {
  return (
    TOPIC_IDS.find((topicId) => !isMastered(results, topicId)) ??
    TOPIC_IDS.reduce((oldestId, topicId) =>
      getLastTakenAt(results, topicId) < getLastTakenAt(results, oldestId) ? topicId : oldestId,
    )
  );
}
