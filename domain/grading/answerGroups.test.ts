import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildKeyedQuestion, buildStudentWork } from '../../test/support/gradingDocuments';
import { getAnswerSignature } from '../questions/matching/matchesAnswer';
import { isResponseCorrect } from '../questions/questionTypes';
import { groupAnswers } from './answerGroups';

/** Returns the responses of each group. */
function groupResponses(responses, question = buildKeyedQuestion()) {
  const workList = responses.map((response, index) => buildStudentWork(String(index), [response]));
  return groupAnswers(question, workList).map(({ userIds }) =>
    userIds.map((index) => responses[index]),
  );
}

test('spellings of one term form one group, largest first', () => {
  expect(groupResponses(['Ikhfa', 'Iqlab', 'iqlaab', 'إقلاب'])).toEqual([
    ['Iqlab', 'iqlaab', 'إقلاب'],
    ['Ikhfa'],
  ]);
});

test('a blank response is in no group', () => {
  expect(groupResponses(['', '  ', 'Iqlab'])).toEqual([['Iqlab']]);
});

test('different responses without words stay apart', () => {
  expect(groupResponses(['?', '…'])).toEqual([['?'], ['…']]);
});

test('responses with one signature stay apart when the key accepts only one', () => {
  const question = buildKeyedQuestion({ answerKeys: ['6 letters'] });
  expect(getAnswerSignature('6')).toBe(getAnswerSignature('6 counts'));
  expect(groupResponses(['6', '6 counts'], question)).toEqual([['6'], ['6 counts']]);
});

test('options that mean the same stay apart', () => {
  const question = buildKeyedQuestion({ type: 'mcq' });
  expect(groupResponses(['Ikhfa', 'إخفاء'], question)).toEqual([['Ikhfa'], ['إخفاء']]);
});

test('the order of chosen options does not matter', () => {
  const question = buildKeyedQuestion({ type: 'multi' });
  expect(
    groupResponses(
      [
        ['ق', 'ط'],
        ['ط', 'ق'],
      ],
      question,
    ),
  ).toHaveLength(1);
});

const PARAMETERS = { seed: 7, numRuns: 100 };
const WORDS = ['6', 'six', 'counts', 'letters', 'ta', 'ت', 'ط', 'بَ', 'بِ', 'ب', 'iqlab', 'not', '?'];
const answer = fc
  .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 2 })
  .map((words) => words.join(' '));
const answers = fc.array(answer, { minLength: 20, maxLength: 40 });

test('no group holds both a right and a wrong answer', () => {
  fc.assert(
    fc.property(answer, answers, (answerKey, responses) => {
      const question = buildKeyedQuestion({ answerKeys: [answerKey] });
      return groupResponses(responses, question).every(
        (group) =>
          new Set(group.map((response) => isResponseCorrect(question, response))).size === 1,
      );
    }),
    PARAMETERS,
  );
});

test('every response is in exactly one group', () => {
  fc.assert(
    fc.property(answers, (responses) => {
      expect(groupResponses(responses).flat().sort()).toEqual([...responses].sort());
    }),
    PARAMETERS,
  );
});
