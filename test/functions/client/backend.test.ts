import { collection, query, where } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { SAMPLE_QUESTIONS } from '../../../dev/driver/sampleQuestions';
import { buildDraftQuestion } from '../../../domain/classroom/draft';
import { readPage } from '../../../src/services/backend/reads';
import { readServerDocument } from './adminServices';
import { startSignedInDevice } from './testDevice';

function sendOperation(device, operation) {
  return device
    .getRuntime()
    .runRequest((backend, connection) => backend.sendOperation(connection, operation));
}

function createSelfAttempt(takenAt) {
  const attempt = {
    topicIds: ['madd'],
    questionIds: ['a'],
    responses: ['true'],
    language: 'en',
    correct: 1,
    total: 1,
    takenAt,
  };
  return {
    kind: 'selfAttempt',
    id: crypto.randomUUID(),
    attempt,
    topicTallies: { iqlab: { correct: 1, total: 1 } },
  };
}

function createFlashcardSession() {
  const session = { topicIds: ['madd'], total: 1, withoutHelp: 1, endedAt: 1000 };
  return { kind: 'flashcardSession', id: crypto.randomUUID(), session };
}

function createReview(reviewedAt, dueDay) {
  const review = {
    kind: 'card',
    topicId: 'iqlab',
    questionId: null,
    schedule: {},
    dueDay,
    reviewedAt,
  };
  return { kind: 'review', itemId: 'item', review };
}

test.each([
  ['selfAttempts', createSelfAttempt(1000)],
  ['flashcardSessions', createFlashcardSession()],
])('a write to %s succeeds when it is sent again', async (collectionName, operation) => {
  const { device, userId } = await startSignedInDevice();
  await sendOperation(device, operation);
  await sendOperation(device, operation);
  expect(await readServerDocument(`${collectionName}/${operation.id}`)).toMatchObject({ userId });
});

test('attempts sent out of order and twice count once each towards mastery', async () => {
  const { device } = await startSignedInDevice();
  const laterAttempt = createSelfAttempt(2000);
  for (const operation of [laterAttempt, createSelfAttempt(1000), laterAttempt]) {
    await sendOperation(device, operation);
  }
  expect((await device.fetchProfile()).topicResults).toMatchObject({
    iqlab: [{ takenAt: 2000 }, { takenAt: 1000 }],
  });
});

test('a stale review counts as delivered, and the newer one stays', async () => {
  const { device, userId } = await startSignedInDevice();
  await sendOperation(device, createReview(2000, '2027-02-01'));
  await sendOperation(device, createReview(1000, '2027-01-09'));
  const review = await readServerDocument(`users/${userId}/reviews/item`);
  expect(review.dueDay).toBe('2027-02-01');
});

test('practice days sent out of order and twice give the right streak fields', async () => {
  const { device } = await startSignedInDevice();
  for (const day of ['2027-01-08', '2027-01-06', '2027-01-07', '2027-01-07']) {
    await sendOperation(device, { kind: 'practiceDay', day });
  }
  expect(await device.fetchProfile()).toMatchObject({
    streakDays: 3,
    lastPracticeDate: '2027-01-08',
  });
});

test("resending the profile's creation keeps later changes", async () => {
  const { device, credentials } = await startSignedInDevice();
  const changes = { homeCardOrder: ['flashcards'], inboxClearedAt: 1_799_000_000_123 };
  const user = { email: credentials.email, name: 'Maryam', institutionName: null, language: 'en' };
  await sendOperation(device, { kind: 'profileChange', changes });
  await sendOperation(device, { kind: 'profileCreation', user, createdAt: 0 });
  expect(await device.fetchProfile()).toMatchObject(changes);
});

test('a late Clear all does not move inboxClearedAt backwards', async () => {
  const { device } = await startSignedInDevice();
  await sendOperation(device, { kind: 'profileChange', changes: { inboxClearedAt: 2_000 } });
  await sendOperation(device, { kind: 'profileChange', changes: { inboxClearedAt: 1_000 } });
  expect(await device.fetchProfile()).toMatchObject({ inboxClearedAt: 2_000 });
});

test('a late change of a setting does not undo a newer one', async () => {
  const { device } = await startSignedInDevice();
  for (const [language, time] of [
    ['en', 2000],
    ['ar', 1000],
  ]) {
    await sendOperation(device, {
      kind: 'profileChange',
      changes: { language },
      editTimes: { language: time },
    });
  }
  expect(await device.fetchProfile()).toMatchObject({ language: 'en' });
});

async function startDraft() {
  const { device, userId } = await startSignedInDevice();
  const { classId } = await device.callFunction('createClass', {
    requestId: 'request',
    name: 'Year 3',
  });
  const quizId = crypto.randomUUID();
  return {
    quizId,
    creation: { classId, authorId: userId, createdAt: 1000 },
    sendChanges: (changes) => sendOperation(device, { kind: 'draftChanges', quizId, changes }),
  };
}

test("resending a draft's creation keeps later edits", async () => {
  const { quizId, creation, sendChanges } = await startDraft();
  const first = { creation, settings: { title: 'First' }, editTimes: { title: 1000 } };
  const second = { settings: { title: 'Second' }, editTimes: { title: 2000 } };
  for (const changes of [first, second, first]) await sendChanges(changes);
  expect(await readServerDocument(`quizzes/${quizId}`)).toMatchObject({ title: 'Second' });
});

test.each([
  ['before its deletion is dropped', 1500, undefined],
  ['after its deletion restores it', 2500, 'approved'],
])('a late edit of a question made %s', async (_title, editTime, expectedState) => {
  const { quizId, creation, sendChanges } = await startDraft();
  const question = { ...buildDraftQuestion(SAMPLE_QUESTIONS.mcq, 'ai_topic'), id: 'q1', order: 0 };
  await sendChanges({ creation, questions: { q1: question }, editTimes: { q1: 1000 } });
  await sendChanges({ questions: { q1: null }, editTimes: { q1: 2000 } });
  await sendChanges({
    questions: { q1: { ...question, reviewState: 'approved' } },
    editTimes: { q1: editTime },
  });
  const storedQuestion = await readServerDocument(`quizzes/${quizId}/questions/q1`);
  expect(storedQuestion?.reviewState).toBe(expectedState);
});

test('marking a deleted notification read counts as delivered', async () => {
  const { device } = await startSignedInDevice();
  const operation = { kind: 'notificationRead', notificationId: 'deleted' };
  await expect(sendOperation(device, operation)).resolves.toBeUndefined();
});

test('a stored cursor continues a page that ends within equal values', async () => {
  const { device, userId } = await startSignedInDevice();
  for (const takenAt of [1000, 2000, 2000, 2000, 3000]) {
    await sendOperation(device, createSelfAttempt(takenAt));
  }
  function fetchPage(cursor) {
    return device.getRuntime().runRequest((_backend, connection) => {
      const attempts = query(
        collection(connection.db, 'selfAttempts'),
        where('userId', '==', userId),
      );
      return readPage(connection, attempts, {
        orderField: 'takenAt',
        direction: 'desc',
        pageSize: 3,
        cursor,
      });
    });
  }
  const firstPage = await fetchPage(null);
  const secondPage = await fetchPage(JSON.parse(JSON.stringify(firstPage.nextCursor)));
  expect(secondPage).toMatchObject({
    items: [{ takenAt: 2000 }, { takenAt: 1000 }],
    nextCursor: null,
  });
});
