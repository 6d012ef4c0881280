import { expect, test } from 'vitest';

import { buildMembership, buildPublishedQuiz } from '../../test/support/classroomDocuments';
import { buildClassInsights } from './classInsights';
import { buildGradebook } from './gradebook';

const NOW = 1000;
const CLOSED_QUIZZES = [buildPublishedQuiz('first', 100), buildPublishedQuiz('second', 200)];
const ALL_GRADED = { first: 'graded', second: 'graded' };

function buildInsights(studentOverrides) {
  return buildClassInsights(
    buildGradebook(studentOverrides.map(buildMembership), CLOSED_QUIZZES, NOW),
  );
}

function buildTally(correct, total = 10) {
  return { correct, total };
}

test('the weakest and strongest topics are ranked over the whole class', () => {
  const insights = buildInsights([
    { topicStats: { iqlab: buildTally(9), madd: buildTally(2) } },
    { topicStats: { iqlab: buildTally(7), madd: buildTally(8) } },
  ]);

  expect(insights).toMatchObject({
    strongestTopic: { id: 'iqlab', percent: 80 },
    weakestTopic: { id: 'madd', percent: 50 },
  });
});

test('the weakest topic counts low scores among the students graded in it', () => {
  const { weakestTopic } = buildInsights([
    { topicStats: { madd: buildTally(0) } },
    { topicStats: { madd: buildTally(6) } },
    {},
  ]);

  expect(weakestTopic).toMatchObject({ lowStudentCount: 1, gradedStudentCount: 2 });
});

test('one wrong answer does not make a topic the weakest', () => {
  const topicStats = { saktah: buildTally(0, 1), madd: buildTally(5), iqlab: buildTally(9) };

  expect(buildInsights([{ topicStats }]).weakestTopic.id).toBe('madd');
});

test('a single weak topic is not also the strongest', () => {
  expect(buildInsights([{ topicStats: { madd: buildTally(5) } }]).strongestTopic).toBeNull();
});

test('no topic needs work when all are in the highest band', () => {
  const topicStats = { madd: buildTally(9), iqlab: buildTally(10) };

  expect(buildInsights([{ topicStats }]).weakestTopic.needsWork).toBe(false);
});

test('a class without grades has no ranked topic', () => {
  expect(buildInsights([{}])).toMatchObject({
    columns: [],
    strongestTopic: null,
    weakestTopic: null,
  });
});

test('the graded quiz count includes quizzes older than the gradebook', () => {
  const insights = buildInsights([{ scores: { first: 50, old: 50 } }, { scores: { first: 70 } }]);

  expect(insights.gradedQuizCount).toBe(2);
});

test.each([
  [
    'an average of 59',
    { workStatuses: ALL_GRADED, scores: { first: 59 } },
    { hasLowAverage: true, hasMissingWork: false },
  ],
  ['two missing quizzes', {}, { hasLowAverage: false, hasMissingWork: true }],
])('a student with %s is falling behind', (_description, overrides, expected) => {
  expect(buildInsights([overrides]).studentsBehind).toMatchObject([expected]);
});

test.each([
  ['an average displayed as 60', { workStatuses: ALL_GRADED, scores: { first: 59, second: 60 } }],
  ['one missing quiz', { workStatuses: { first: 'graded' }, scores: { first: 90 } }],
  ['only ungraded work', { workStatuses: { first: 'submitted', second: 'held' } }],
  ['quizzes that closed before joining', { joinedAt: 300 }],
])('a student with %s is not falling behind', (_description, overrides) => {
  expect(buildInsights([overrides]).studentsBehind).toEqual([]);
});

test('students who are falling behind are listed lowest average first', () => {
  const { studentsBehind } = buildInsights([{ scores: { old: 50 } }, { scores: { old: 20 } }, {}]);

  expect(studentsBehind.map(({ row }) => row.average)).toEqual([null, 20, 50]);
});
