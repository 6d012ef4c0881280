import { expect, test } from 'vitest';

import { buildKeyedQuestion, buildStudentWork } from '../../test/support/gradingDocuments';
import { groupAnswers } from './answerGroups';
import {
  buildMarkingGroups,
  confirmSuggestions,
  findFirstUnmarkedQuestion,
  listQuestionsToMark,
} from './markingGroups';

const QUESTION = buildKeyedQuestion();

function buildGroups(...workList) {
  return buildMarkingGroups(QUESTION, groupAnswers(QUESTION, workList), workList);
}

function listUserIds(groups) {
  return groups.map(({ members }) => members.map(({ userId }) => userId));
}

test('the matcher suggests a mark without making one', () => {
  const groups = buildGroups(
    buildStudentWork('amina', ['iqlaab']),
    buildStudentWork('bilal', ['Ikhfa']),
  );
  expect(groups).toMatchObject([
    { mark: null, suggestedMark: true },
    { mark: null, suggestedMark: false },
  ]);
});

test('a group lists every spelling that its mark applies to', () => {
  const [group] = buildGroups(
    buildStudentWork('amina', ['إقلاب']),
    buildStudentWork('bilal', ['Iqlab']),
    buildStudentWork('hamza', ['Iqlab ']),
  );
  expect(group.variants).toEqual(['Iqlab', 'إقلاب']);
});

test.each([{ held: 'keys_released' }, { state: 'graded' }])(
  'work with %o is in no group',
  (overrides) => {
    const groups = buildGroups(
      buildStudentWork('amina', ['Iqlab']),
      buildStudentWork('bilal', ['Iqlab'], overrides),
    );
    expect(listUserIds(groups)).toEqual([['amina']]);
  },
);

test('the mark of the same answer in released work is suggested over the matcher', () => {
  const groups = buildGroups(
    buildStudentWork('amina', ['It becomes a meem'], { state: 'graded', marks: { q1: true } }),
    buildStudentWork('bilal', ['it becomes a meem']),
  );
  expect(groups).toMatchObject([{ mark: null, suggestedMark: true }]);
});

test('a marked group is unmarked again when new work joins it', () => {
  const groups = buildGroups(
    buildStudentWork('amina', ['Iqlab'], { marks: { q1: true } }),
    buildStudentWork('bilal', ['Iqlab']),
  );
  expect(groups).toMatchObject([{ mark: null }]);
});

test('an answer that the teacher marked both ways is split by mark', () => {
  const groups = buildGroups(
    buildStudentWork('amina', ['Iqlab'], { marks: { q1: true } }),
    buildStudentWork('bilal', ['Iqlab'], { marks: { q1: false } }),
    buildStudentWork('hamza', ['Iqlab']),
  );
  expect(listUserIds(groups)).toEqual([['amina'], ['bilal'], ['hamza']]);
  expect(groups.map(({ mark }) => mark)).toEqual([true, false, null]);
});

test('confirming the suggestions leaves a mark that the teacher made', () => {
  const groups = buildGroups(
    buildStudentWork('amina', ['Ikhfa'], { marks: { q1: true } }),
    buildStudentWork('bilal', ['Izhar'], { attempt: 2 }),
  );
  expect(confirmSuggestions('q1', groups)).toEqual([
    { userId: 'bilal', attempt: 2, marks: { q1: false } },
  ]);
});

test.each(['Izhar', 'Idhaar', 'You say the noon clearly'])(
  'confirming the suggestions leaves "%s" unmarked against the key Izhar halqi',
  (response) => {
    const question = buildKeyedQuestion({ answerKeys: ['Izhar halqi'] });
    const workList = [buildStudentWork('bilal', [response])];
    const groups = buildMarkingGroups(question, groupAnswers(question, workList), workList);
    expect(groups).toMatchObject([{ mark: null, suggestedMark: null }]);
    expect(confirmSuggestions('q1', groups)).toEqual([]);
  },
);

test('only answered, unvoided short-answer questions are listed for marking', () => {
  const questions = [{ type: 'mcq' }, { voided: true }, {}, {}].map((overrides, order) =>
    buildKeyedQuestion({ ...overrides, order }),
  );
  const work = buildStudentWork('amina', ['Iqlab', 'Iqlab', '', 'Iqlab']);
  expect(listQuestionsToMark(questions, [work]).map(({ id }) => id)).toEqual(['q4']);
});

test('marking resumes at the first question with an unmarked answer', () => {
  const questions = [0, 1].map((order) => buildKeyedQuestion({ order }));
  const work = buildStudentWork('amina', ['Iqlab', 'Iqlab'], { marks: { q1: false } });
  expect(findFirstUnmarkedQuestion(questions, [work]).id).toBe('q2');
});
