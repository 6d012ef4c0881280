import fc from 'fast-check';
import { expect, test } from 'vitest';

import { FAMILY_IDS, TOPIC_IDS } from '../tajweed/syllabus';
import {
  getColumnPercent,
  listFamilyColumns,
  listOverviewColumns,
  sortByColumn,
} from './topicColumns';

const HALF = { correct: 1, total: 2 };
const SIX_TOPICS = {
  'madd-leen': { correct: 1, total: 1 },
  madd: { correct: 0, total: 9 },
  iqlab: HALF,
  'izhar-halqi': HALF,
  'ikhfa-haqiqi': HALF,
  qalqalah: HALF,
};

function listIds(columns) {
  return columns.map(({ id }) => id);
}

test('a few topics have a column each, in teaching order', () => {
  const columns = listOverviewColumns({ iqlab: HALF, 'izhar-halqi': HALF, qalqalah: HALF });

  expect(listIds(columns)).toEqual(['qalqalah', 'izhar-halqi', 'iqlab']);
});

test('many topics are grouped by family, except the only topic of a family', () => {
  expect(listIds(listOverviewColumns(SIX_TOPICS))).toEqual(['qalqalah', 'noon', 'madd']);
});

test("a family's percentage weights each answer equally", () => {
  expect(listOverviewColumns(SIX_TOPICS).at(-1).percent).toBe(10);
});

test('questions that name only the family come after its topics', () => {
  expect(listIds(listFamilyColumns(SIX_TOPICS, 'madd'))).toEqual(['madd-leen', 'madd']);
});

test('a student with no answer in a column has no percentage', () => {
  const [column] = listOverviewColumns({ iqlab: HALF });

  expect(getColumnPercent({ qalqalah: HALF }, column)).toBeNull();
});

test('sorting puts the lowest first and students without answers last', () => {
  const [column] = listOverviewColumns({ iqlab: HALF });
  const students = [
    { id: 'none', topicStats: {} },
    { id: 'half', topicStats: { iqlab: HALF } },
    { id: 'zero', topicStats: { iqlab: { correct: 0, total: 2 } } },
  ];

  expect(listIds(sortByColumn(students, column))).toEqual(['zero', 'half', 'none']);
});

test('the overview covers each graded topic exactly once', () => {
  const property = fc.property(fc.subarray([...TOPIC_IDS, ...FAMILY_IDS]), (topicIds) => {
    const columns = listOverviewColumns(Object.fromEntries(topicIds.map((id) => [id, HALF])));

    expect(columns.flatMap((column) => column.topicIds).sort()).toEqual([...topicIds].sort());
  });
  fc.assert(property, { seed: 7 });
});
