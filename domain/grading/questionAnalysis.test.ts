import { expect, test } from 'vitest';

import { buildKeyedQuestion, buildStudentWork } from '../../test/support/gradingDocuments';
import { analyzeQuestion } from './questionAnalysis';

const CHOICE_QUESTION = buildKeyedQuestion({ type: 'mcq' });
const SHORT_QUESTION = buildKeyedQuestion();

function buildWorkList(responses, overrides) {
  return responses.map((response, index) =>
    buildStudentWork(`${response}${index}`, [response], overrides),
  );
}

test('a blank answer counts as incorrect', () => {
  expect(analyzeQuestion(CHOICE_QUESTION, buildWorkList(['Iqlab', 'Ikhfa', '']))).toMatchObject({
    percentCorrect: 33,
    blankCount: 1,
  });
});

test('a blank answer is never the commonest wrong answer', () => {
  const analysis = analyzeQuestion(CHOICE_QUESTION, buildWorkList(['', '', 'Ikhfa']));
  expect(analysis.commonestWrongAnswer).toEqual({ response: 'Ikhfa', studentCount: 1 });
});

test('spellings of one wrong answer are counted together', () => {
  const workList = buildWorkList(['Izhar', 'Izhar', 'Ikhfa', 'ikhfaa', 'إخفاء'], {
    marks: { q1: false },
  });
  expect(analyzeQuestion(SHORT_QUESTION, workList).commonestWrongAnswer).toEqual({
    response: 'Ikhfa',
    studentCount: 3,
  });
});

test('the teacher’s mark overrides the key', () => {
  const workList = buildWorkList(['Ikhfa'], { marks: { q1: true } });
  expect(analyzeQuestion(CHOICE_QUESTION, workList)).toMatchObject({
    percentCorrect: 100,
    commonestWrongAnswer: null,
  });
});

test('an unmarked short answer is neither right nor wrong', () => {
  expect(analyzeQuestion(SHORT_QUESTION, buildWorkList(['Iqlab', 'Ikhfa']))).toMatchObject({
    percentCorrect: null,
    unmarkedCount: 2,
    commonestWrongAnswer: null,
  });
});

test('held work is not counted', () => {
  const workList = [...buildWorkList(['Ikhfa']), ...buildWorkList(['Iqlab'], { held: 'too_late' })];
  expect(analyzeQuestion(CHOICE_QUESTION, workList).percentCorrect).toBe(0);
});
