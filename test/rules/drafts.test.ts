import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { increment, setDoc, updateDoc, writeBatch } from 'firebase/firestore';
import { describe, it } from 'vitest';

import { CLASSROOM_LIMITS } from '../../domain/classroom/limits';
import { QUESTION_LIMITS } from '../../domain/questions/question';
import { setUpRules } from './environment';
import { buildQuestion, buildQuiz, NOW } from './fixtures';

const { getClient, getRef } = setUpRules('drafts');

function getQuestionRef(questionId: string) {
  return getRef('teacher', `quizzes/draft/questions/${questionId}`);
}

function updateDraft(fields: object) {
  return updateDoc(getRef('teacher', 'quizzes/draft'), { revision: increment(1), ...fields });
}

describe('drafts', () => {
  it('lets a teacher create one with 100 questions in one batch', async () => {
    const batch = writeBatch(getClient('teacher'));
    batch.set(getRef('teacher', 'quizzes/large'), buildQuiz());
    for (let index = 0; index < CLASSROOM_LIMITS.questionsPerQuiz; index++) {
      batch.set(getRef('teacher', `quizzes/large/questions/q${index}`), buildQuestion('large'));
    }
    await assertSucceeds(batch.commit());
  });

  it.each(['student', 'outsider', 'removed'])('denies creation by %s', async (userId) => {
    await assertFails(setDoc(getRef(userId, 'quizzes/new'), buildQuiz({ authorId: userId })));
  });

  it.each([
    ['a published state', { state: 'published' }],
    ['another author', { authorId: 'coTeacher' }],
    ['an archived class', { classId: 'archived' }],
    ['a server-written time', { firstReleasedAt: NOW }],
    ['an unknown field', { plan: 'premium' }],
    ['an over-long title', { title: 'a'.repeat(CLASSROOM_LIMITS.titleLength + 1) }],
  ])('denies creation with %s', async (_, fields) => {
    await assertFails(setDoc(getRef('teacher', 'quizzes/new'), buildQuiz(fields)));
  });

  it("denies creation with a deleted draft's id", async () => {
    await assertFails(setDoc(getRef('teacher', 'quizzes/deleted'), buildQuiz()));
  });

  it('denies an underscore in the id', async () => {
    await assertFails(setDoc(getRef('teacher', 'quizzes/open_student'), buildQuiz()));
  });

  it('lets the author change the settings', async () => {
    const settings = {
      title: 'م'.repeat(CLASSROOM_LIMITS.titleLength),
      topicId: 'madd',
      difficulty: 'hard',
      dueAt: NOW,
    };
    await assertSucceeds(updateDraft(settings));
  });

  it.each([
    ['state', 'published'],
    ['classId', 'year4'],
    ['authorId', 'coTeacher'],
  ])('denies changing %s', async (field, value) => {
    await assertFails(updateDraft({ [field]: value }));
  });

  it.each([0, 2])('denies an update that raises the revision by %i', async (amount) => {
    await assertFails(updateDraft({ title: 'Madd', revision: increment(amount) }));
  });
});

describe('questions', () => {
  it.each(['ai_topic', 'ai_scan', 'import'] as const)(
    'denies creating %s as approved',
    async (source) => {
      await assertFails(
        setDoc(getQuestionRef('new'), {
          ...buildQuestion('draft', source),
          reviewState: 'approved',
        }),
      );
    },
  );

  it('lets the author approve a pending question', async () => {
    await setDoc(getQuestionRef('pending'), buildQuestion('draft', 'ai_topic'));
    await assertSucceeds(updateDoc(getQuestionRef('pending'), { reviewState: 'approved' }));
  });

  it('denies approving a question without a key', async () => {
    await setDoc(getQuestionRef('keyless'), {
      ...buildQuestion('draft', 'ai_scan'),
      answerKeys: [],
      answerKey: '',
    });
    await assertFails(updateDoc(getQuestionRef('keyless'), { reviewState: 'approved' }));
  });

  it('denies changing the source', async () => {
    await setDoc(getQuestionRef('drafted'), buildQuestion('draft', 'ai_topic'));
    await assertFails(updateDoc(getQuestionRef('drafted'), { source: 'manual' }));
  });

  it('accepts Arabic text at every length limit', async () => {
    const question = {
      ...buildQuestion('draft'),
      prompt: 'م'.repeat(QUESTION_LIMITS.promptLength),
      explanation: 'م'.repeat(QUESTION_LIMITS.explanationLength),
      options: Array(QUESTION_LIMITS.optionCount).fill('م'.repeat(QUESTION_LIMITS.optionLength)),
    };
    await assertSucceeds(setDoc(getQuestionRef('longest'), question));
  });

  it.each([
    ['prompt', 'a'.repeat(QUESTION_LIMITS.promptLength + 1)],
    ['options', Array(QUESTION_LIMITS.optionCount + 1).fill('a')],
    ['type', 'essay'],
    ['ayah', { ref: '1:1', words: [], text: 'typed text' }],
  ])('denies an invalid %s', async (field, value) => {
    await assertFails(setDoc(getQuestionRef('new'), { ...buildQuestion('draft'), [field]: value }));
  });

  it('denies adding one to a published quiz', async () => {
    await assertFails(
      setDoc(getRef('teacher', 'quizzes/open/questions/new'), buildQuestion('open')),
    );
  });
});
