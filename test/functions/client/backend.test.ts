import { collection, query, where } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { readPage } from '../../../src/services/backend/reads';
import { readServerDocument } from './adminServices';
import { startSignedInDevice } from './testDevice';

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
  await device.sendOperation(operation);
  await device.sendOperation(operation);
  expect(await readServerDocument(`${collectionName}/${operation.id}`)).toMatchObject({ userId });
});

test('attempts sent out of order and twice count once each towards mastery', async () => {
  const { device } = await startSignedInDevice();
  const laterAttempt = createSelfAttempt(2000);
  for (const operation of [laterAttempt, createSelfAttempt(1000), laterAttempt]) {
    await device.sendOperation(operation);
  }
  expect((await device.fetchProfile()).topicResults).toMatchObject({
    iqlab: [{ takenAt: 2000 }, { takenAt: 1000 }],
  });
});

test('a stale review counts as delivered, and the newer one stays', async () => {
  const { device, userId } = await startSignedInDevice();
  await device.sendOperation(createReview(2000, '2027-02-01'));
  await device.sendOperation(createReview(1000, '2027-01-09'));
  const review = await readServerDocument(`users/${userId}/reviews/item`);
  expect(review.dueDay).toBe('2027-02-01');
});

test('practice days sent out of order and twice give the right streak fields', async () => {
  const { device } = await startSignedInDevice();
  for (const day of ['2027-01-08', '2027-01-06', '2027-01-07', '2027-01-07']) {
    await device.sendOperation({ kind: 'practiceDay', day });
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
  await device.sendOperation({ kind: 'profileChange', changes });
  await device.sendOperation({ kind: 'profileCreation', user, createdAt: 0 });
  expect(await device.fetchProfile()).toMatchObject(changes);
});

test('a late Clear all does not move inboxClearedAt backwards', async () => {
  const { device } = await startSignedInDevice();
  await device.sendOperation({ kind: 'profileChange', changes: { inboxClearedAt: 2_000 } });
  await device.sendOperation({ kind: 'profileChange', changes: { inboxClearedAt: 1_000 } });
  expect(await device.fetchProfile()).toMatchObject({ inboxClearedAt: 2_000 });
});

test('a late change of a setting does not undo a newer one', async () => {
  const { device } = await startSignedInDevice();
  for (const [language, time] of [
    ['en', 2000],
    ['ar', 1000],
  ]) {
    await device.sendOperation({
      kind: 'profileChange',
      changes: { language },
      editTimes: { language: time },
    });
  }
  expect(await device.fetchProfile()).toMatchObject({ language: 'en' });
});

test('marking a deleted notification read counts as delivered', async () => {
  const { device } = await startSignedInDevice();
  const operation = { kind: 'notificationRead', notificationId: 'deleted' };
  await expect(device.sendOperation(operation)).resolves.toBeUndefined();
});

test('a stored cursor continues a page that ends within equal values', async () => {
  const { device, userId } = await startSignedInDevice();
  for (const takenAt of [1000, 2000, 2000, 2000, 3000]) {
    await device.sendOperation(createSelfAttempt(takenAt));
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
