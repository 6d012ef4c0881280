import { describe, expect, it } from 'vitest';

import { correctMarking, gradeAnswers } from './grading';
import { getSavedMarking } from './marking';

const QUESTIONS = [
  { id: 'q1', type: 'mcq', answerKeys: ['Ikhfa'], topicId: 'noon', voided: false },
  { id: 'q2', type: 'truefalse', answerKeys: ['true'], topicId: 'noon', voided: false },
  { id: 'q3', type: 'short', answerKeys: ['Iqlab'], topicId: 'iqlab', voided: false },
];

function buildAnswers(shortResponse: string, teacherMark = null) {
  return [
    { questionId: 'q1', response: 'Ikhfa', teacherMark: null },
    { questionId: 'q2', response: 'false', teacherMark: null },
    { questionId: 'q3', response: shortResponse, teacherMark },
  ];
}

describe('gradeAnswers', () => {
  it('has no score until a short answer is marked, even if it matches the key', () => {
    expect(gradeAnswers(QUESTIONS, buildAnswers('Iqlab'), {}).score).toBeNull();
  });

  it('counts a blank short answer as wrong without a mark', () => {
    expect(gradeAnswers(QUESTIONS, buildAnswers(' '), {}).score).toBe(33);
  });

  it('tallies marks by topic', () => {
    expect(gradeAnswers(QUESTIONS, buildAnswers('Iqlab'), { q3: true })).toMatchObject({
      score: 67,
      topicStats: { noon: { correct: 1, total: 2 }, iqlab: { correct: 1, total: 1 } },
    });
  });

  it("lets the teacher's mark override an automatic one", () => {
    expect(gradeAnswers(QUESTIONS, buildAnswers('Iqlab'), { q2: true, q3: true }).score).toBe(100);
  });
});

describe('correctMarking, after a short key changes from Saktah to Iqlab', () => {
  it.each([
    ['Iqlab', false, true],
    ['Saktah', true, false],
    ['see page four', true, true],
  ])('turns %j marked %s into %s', (response, mark, expected) => {
    const keys = { q3: { answerKeys: ['Saktah'] } };
    const submission = { attempt: 1, comment: null, answers: buildAnswers(response, mark), keys };
    const { marks } = correctMarking(getSavedMarking(submission), QUESTIONS, submission, 1);
    expect(marks).toEqual({ q3: expected });
  });
});
