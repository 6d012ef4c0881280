import { describe, expect, it } from 'vitest';

import { SAMPLE_QUESTIONS } from '../../dev/driver/sampleQuestions';
import { DAY_MS } from '../../domain/api/time';
import { countDocuments, queryDocuments } from '../../functions/src/core/firestore';
import {
  CORRECT_RESPONSES,
  createSchool,
  createSchoolWithQuiz,
  DUE_AT,
  expectRefusal,
  START,
} from './support/school';

const { mcq, truefalse } = SAMPLE_QUESTIONS;

describe('publishQuiz', () => {
  it('puts only the prompts of approved questions on the paper', async () => {
    const { db, publishQuiz } = await createSchool();
    const quizId = await publishQuiz({
      questions: [{ ...truefalse, reviewState: 'rejected' }, mcq],
    });
    const { type, prompt, options, ayah } = mcq;
    expect((await db.getPaperRef(quizId).get()).get('questions')).toEqual([
      { id: 'q2', order: 0, type, prompt, options, ayah },
    ]);
  });

  it.each([
    [
      'a pending question',
      { questions: [mcq, { ...mcq, source: 'ai_topic' }] },
      'questions_pending',
    ],
    [
      'an ayah that does not exist',
      { questions: [{ ...mcq, ayah: { ref: '1:8', words: [] } }] },
      'questions_invalid',
    ],
    [
      'a word index past the end',
      { questions: [{ ...mcq, ayah: { ref: '113:2', words: [4] } }] },
      'questions_invalid',
    ],
    ['101 questions', { questions: Array(101).fill(mcq) }, 'too_many_questions'],
    ['a past due date', { dueAt: START - 1 }, 'due_date_past'],
  ])('refuses %s', async (_, options, code) => {
    const { publishQuiz } = await createSchool();
    await expectRefusal(publishQuiz(options), code);
  });

  it('changes nothing when repeated', async () => {
    const { driver, teacher, quizId, readQuiz } = await createSchoolWithQuiz();
    const published = await readQuiz(quizId);
    driver.setNow(DUE_AT + 1);
    await driver.call(teacher, 'publishQuiz', { quizId });
    expect(await readQuiz(quizId)).toEqual(published);
  });
});

describe('updateQuiz', () => {
  it('reopens a closed quiz with a new due date', async () => {
    const { driver, teacher, student, quizId } = await createSchoolWithQuiz();
    await driver.call(teacher, 'updateQuiz', { quizId, action: 'close' });
    await driver.call(teacher, 'updateQuiz', {
      quizId,
      action: 'setDueAt',
      dueAt: DUE_AT + DAY_MS,
    });
    driver.setNow(DUE_AT + 1);
    expect(await driver.submitQuiz(student, quizId, CORRECT_RESPONSES)).toMatchObject({
      arrivedLate: false,
      held: null,
    });
  });

  it('refuses a past due date', async () => {
    const { driver, teacher, quizId } = await createSchoolWithQuiz();
    await expectRefusal(
      driver.call(teacher, 'updateQuiz', { quizId, action: 'setDueAt', dueAt: START }),
      'due_date_past',
    );
  });

  it('deletes a draft with its questions', async () => {
    const { driver, db, teacher, createDraft, readQuiz } = await createSchool();
    const quizId = await createDraft();
    await driver.call(teacher, 'updateQuiz', { quizId, action: 'deleteDraft' });
    expect(await readQuiz(quizId)).toBeUndefined();
    expect(await countDocuments(db.getQuestionsRef(quizId))).toBe(0);
  });

  it("keeps a deleted draft's tombstone only as long as its class", async () => {
    const { driver, db, teacher, createDraft } = await createSchool();
    const quizId = await createDraft();
    await driver.call(teacher, 'updateQuiz', { quizId, action: 'deleteDraft' });
    expect(await countDocuments(db.deletedDrafts)).toBe(1);
    await driver.call(teacher, 'deleteAccount', {});
    expect(await countDocuments(db.deletedDrafts)).toBe(0);
  });

  it('refuses to delete a published quiz', async () => {
    const { driver, teacher, quizId } = await createSchoolWithQuiz();
    await expectRefusal(
      driver.call(teacher, 'updateQuiz', { quizId, action: 'deleteDraft' }),
      'quiz_not_draft',
    );
  });
});

describe('copyQuiz', () => {
  it('takes corrected keys and omits voided questions', async () => {
    const { driver, db, teacher, quizId } = await createSchoolWithQuiz();
    await driver.call(teacher, 'correctKey', { quizId, questionId: 'q1', answerKeys: ['Izhar'] });
    await driver.call(teacher, 'correctKey', { quizId, questionId: 'q2', voided: true });
    const { classId } = await driver.createClass(teacher, 'Year 4');
    const copy = await driver.call(teacher, 'copyQuiz', { quizId, classId, requestId: 'request' });
    const questions = await queryDocuments(db.getQuestionsRef(copy.quizId).orderBy('order'));
    expect(questions.map((question) => question.answerKey)).toEqual(['Izhar', 'Iqlab', 'ق']);
  });

  it('returns the same draft for a repeated requestId', async () => {
    const { driver, db, teacher, quizId, classId } = await createSchoolWithQuiz();
    const input = { quizId, classId, requestId: 'request' };
    const copy = await driver.call(teacher, 'copyQuiz', input);
    expect(await driver.call(teacher, 'copyQuiz', input)).toEqual(copy);
    expect(await countDocuments(db.quizzes)).toBe(2);
  });
});
