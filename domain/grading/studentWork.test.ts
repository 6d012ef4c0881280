import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildKeyedQuestion, buildStudentWork } from '../../test/support/gradingDocuments';
import { gradeAnswers } from '../classroom/grading';
import { applyMarkChanges, getReleaseStatus, listStudentWork, summarizeWork } from './studentWork';

const QUESTIONS = [buildKeyedQuestion()];
const PENDING_WORK = buildStudentWork('amina', ['Iqlab']);
const RELEASED_WORK = buildStudentWork('amina', [], {
  state: 'graded',
  answers: [{ questionId: 'q1', response: 'Iqlab', autoCorrect: null, teacherMark: true }],
  marks: { q1: true },
});

test.each([
  { role: 'student', status: 'removed' },
  { role: 'teacher', status: 'active' },
])('the work of a member with %o is not listed', (membership) => {
  const member = { userId: 'amina', name: 'Amina', ...membership };
  expect(listStudentWork([member], [PENDING_WORK.submission])).toEqual([]);
});

test('marks of an earlier attempt do not apply to a retry', () => {
  const retry = buildStudentWork('amina', ['Ikhfa'], { attempt: 2 });
  const [work] = applyMarkChanges([retry], [{ userId: 'amina', attempt: 1, marks: { q1: true } }]);
  expect(work.marks).toEqual({});
});

test.each([
  ['an unmarked short answer', PENDING_WORK, 'unmarked'],
  ['a blank short answer', buildStudentWork('amina', ['']), 'ready'],
  ['a marked short answer', { ...PENDING_WORK, marks: { q1: false } }, 'ready'],
  ['a hold', buildStudentWork('amina', [''], { held: 'too_late' }), 'held'],
  ['an unchanged release', RELEASED_WORK, 'released'],
  ['a mark changed since release', { ...RELEASED_WORK, marks: { q1: false } }, 'ready'],
  ['a comment changed since release', { ...RELEASED_WORK, comment: 'Good' }, 'ready'],
])('work with %s has the matching release status', (_description, work, expectedStatus) => {
  expect(getReleaseStatus(QUESTIONS, work)).toBe(expectedStatus);
});

test('a voided question needs no mark', () => {
  const questions = [buildKeyedQuestion({ voided: true }), buildKeyedQuestion({ order: 1 })];
  expect(getReleaseStatus(questions, buildStudentWork('amina', ['Iqlab', '']))).toBe('ready');
});

test('the previewed score is the one that the server releases', () => {
  const row = fc.record({
    type: fc.constantFrom('short', 'mcq'),
    voided: fc.boolean(),
    response: fc.constantFrom('Iqlab', 'Ikhfa', ''),
    mark: fc.option(fc.boolean()),
  });
  const quizRows = fc.array(row).filter((rows) => rows.some(({ voided }) => !voided));
  fc.assert(
    fc.property(quizRows, (rows) => {
      const questions = rows.map(({ type, voided }, order) =>
        buildKeyedQuestion({ type, voided, order }),
      );
      const marks = Object.fromEntries(
        rows.flatMap(({ mark }, index) => (mark === null ? [] : [[questions[index].id, mark]])),
      );
      const work = buildStudentWork(
        'amina',
        rows.map(({ response }) => response),
        { marks },
      );
      expect(summarizeWork(questions, work).score).toBe(
        gradeAnswers(questions, work.submission.answers, marks).score,
      );
    }),
    { seed: 7, numRuns: 300 },
  );
});
