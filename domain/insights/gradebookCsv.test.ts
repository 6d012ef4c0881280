import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { buildMembership, buildPublishedQuiz } from '../../test/support/classroomDocuments';
import { calculateScore } from '../classroom/scores';
import { buildGradebook } from './gradebook';
import { formatGradebookCsv } from './gradebookCsv';

const LABELS = {
  student: 'Student',
  average: 'Average',
  handedIn: 'Handed in',
  statuses: {
    graded: 'Graded',
    ungraded: 'To grade',
    missing: 'Missing',
    open: 'Still open',
    beforeJoining: 'Joined later',
  },
  getQuizHeading: (quiz, column) => `${quiz.title} ${column}`,
};

function formatCsv(studentOverrides, title = 'quiz') {
  const quiz = { ...buildPublishedQuiz('quiz', 500), title };
  return formatGradebookCsv(
    buildGradebook([buildMembership(studentOverrides)], [quiz], 1000),
    LABELS,
  );
}

function exportRecord(studentOverrides) {
  return Papa.parse(formatCsv(studentOverrides), { header: true, delimiter: ',', newline: '\r\n' })
    .data[0];
}

function buildGradedWork(correctCount) {
  return { workStatuses: { quiz: 'graded' }, scores: { quiz: calculateScore(correctCount, 10) } };
}

test('the file starts with a byte order mark', () => {
  expect(formatCsv({}).codePointAt(0)).toBe(0xfeff);
});

test.each([
  ['مريم', '"مريم"'],
  ['Ali, "Junior"', '"Ali, ""Junior"""'],
  ['=1+1', `"'=1+1"`],
])('case J: the name %s is one text cell', (name, expected) => {
  expect(formatCsv({ name })).toContain(`\r\n${expected},`);
});

test.each(['+1', '-A1', '@SUM(A1)', ' =1+1', '\t=1+1', '=1+1\nAli', '＝1+1', '7/10', '007', '1-2'])(
  'the name %j is marked as text',
  (name) => {
    expect(exportRecord({ name }).Student).toBe(`'${name}`);
  },
);

test('a quiz title that is a formula is marked as text', () => {
  expect(formatCsv({}, '=1+1')).toContain(`"'=1+1 score"`);
});

test.each([
  ['7 of 10', '70', 'Graded', buildGradedWork(7)],
  ['0 of 10', '0', 'Graded', buildGradedWork(0)],
  ['nothing handed in', '', 'Missing', {}],
  ['ungraded work', '', 'To grade', { workStatuses: { quiz: 'submitted' } }],
  ['a quiz that closed before joining', '', 'Joined later', { joinedAt: 600 }],
])(
  'case K: %s exports the score "%s" and the status %s',
  (_description, score, status, overrides) => {
    expect(exportRecord(overrides)).toMatchObject({
      Average: score,
      'quiz score': score,
      'quiz status': status,
    });
  },
);

test('case K: no cell is a fraction, which Excel would read as a date', () => {
  expect(formatCsv(buildGradedWork(7))).not.toContain('/');
});

test('the average is rounded as it is on screen', () => {
  expect(exportRecord({ scores: { quiz: 67, other: 50 } }).Average).toBe('59');
});

test('any name stays whole in its own cell', () => {
  const names = fc.string({ unit: fc.constantFrom(...'aم1,;"\n\r\t =+'), minLength: 1 });
  const property = fc.property(names, (name) => {
    const record = exportRecord({ name });

    expect(record.Student.replace(/^'/, '')).toBe(name);
    expect(record['quiz status']).toBe('Missing');
  });
  fc.assert(property, { seed: 7 });
});
