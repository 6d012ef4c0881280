import { expect, test } from 'vitest';

import { buildMembership, buildPublishedQuiz } from '../../test/support/classroomDocuments';
import { buildLargeClass } from '../../test/support/largeClass';
import { getQuizProgress } from '../classroom/quizProgress';
import { buildGradebook, buildGradebookRow, getGradeStatus } from './gradebook';

const NOW = 1000;
const CLOSED_QUIZ = buildPublishedQuiz('quiz', 500);
const OPEN_QUIZ = buildPublishedQuiz('quiz', 2000);

function buildGradedStudent(score, overrides = {}) {
  return buildMembership({
    workStatuses: { quiz: 'graded' },
    scores: { quiz: score },
    ...overrides,
  });
}

test.each([
  ['released work', 'graded', CLOSED_QUIZ, { workStatuses: { quiz: 'graded' } }],
  ['unreleased work', 'ungraded', CLOSED_QUIZ, { workStatuses: { quiz: 'submitted' } }],
  ['held work', 'ungraded', CLOSED_QUIZ, { workStatuses: { quiz: 'held' } }],
  ['no work on a closed quiz', 'missing', CLOSED_QUIZ, {}],
  ['no work on an open quiz', 'open', OPEN_QUIZ, {}],
  ['a quiz that closed before joining', 'beforeJoining', CLOSED_QUIZ, { joinedAt: 501 }],
  ['a quiz that closed after joining', 'missing', CLOSED_QUIZ, { joinedAt: 499 }],
  [
    'a quiz that closed during an absence',
    'beforeJoining',
    CLOSED_QUIZ,
    { absences: [{ startedAt: 499, endedAt: 501 }] },
  ],
  [
    'a quiz that closed before an absence',
    'missing',
    CLOSED_QUIZ,
    { absences: [{ startedAt: 501, endedAt: 502 }] },
  ],
])('%s has the status %s', (_description, expected, quiz, overrides) => {
  expect(getGradeStatus(quiz, buildMembership(overrides), NOW)).toBe(expected);
});

test('completion excludes open quizzes and those that closed before joining', () => {
  const quizzes = Object.entries({ early: 100, missed: 500, handedIn: 600, open: 2000 }).map(
    ([id, dueAt]) => buildPublishedQuiz(id, dueAt),
  );
  const student = buildMembership({ joinedAt: 200, workStatuses: { handedIn: 'submitted' } });

  expect(buildGradebookRow(student, quizzes, NOW)).toMatchObject({
    handedInCount: 1,
    ungradedCount: 1,
    missingCount: 1,
    expectedCount: 2,
  });
});

test('missing work does not lower the average', () => {
  const quizzes = [CLOSED_QUIZ, buildPublishedQuiz('missed', 500)];

  expect(buildGradebookRow(buildGradedStudent(80), quizzes, NOW).average).toBe(80);
});

test('the earlier score stands while a retry is ungraded', () => {
  const student = buildGradedStudent(40, { workStatuses: { quiz: 'submitted' } });

  const [entry] = buildGradebookRow(student, [CLOSED_QUIZ], NOW).entries;

  expect(entry).toMatchObject({ status: 'ungraded', score: 40 });
});

test.each([{ status: 'removed' }, { status: 'left' }, { role: 'teacher' }])(
  'a member with %o counts in no average',
  (overrides) => {
    const members = [buildGradedStudent(80), buildGradedStudent(0, overrides)];

    expect(buildGradebook(members, [CLOSED_QUIZ], NOW)).toMatchObject({
      classAverage: 80,
      quizSummaries: [{ average: 80 }],
    });
  },
);

test('the class average weights each graded student equally', () => {
  const members = [
    buildMembership({ scores: { first: 100, second: 100, third: 100 } }),
    buildMembership({ scores: { first: 0 } }),
    buildMembership(),
  ];

  expect(buildGradebook(members, [], NOW).classAverage).toBe(50);
});

test('a quiz is not assigned to a student who joined after it closed', () => {
  const members = [buildMembership(), buildMembership({ joinedAt: 600 })];

  expect(buildGradebook(members, [CLOSED_QUIZ], NOW).quizSummaries[0].assignedCount).toBe(1);
});

test("each quiz's average equals the one on Class Detail", () => {
  const { students, quizzes, now } = buildLargeClass(30, 10);

  const averages = buildGradebook(students, quizzes, now).quizSummaries.map(
    ({ average }) => average,
  );

  expect(averages).toEqual(quizzes.map(({ id }) => getQuizProgress(id, students).average));
});
