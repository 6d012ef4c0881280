import { disableNetwork, doc, enableNetwork, getDocFromCache } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { SAMPLE_QUESTIONS } from '../../../dev/driver/sampleQuestions';
import { MINUTE_MS } from '../../../domain/api/time';
import { buildDraftQuestion } from '../../../domain/classroom/draft';
import { mergeDraftChanges, stampDraftChanges } from '../../../domain/classroom/draftChanges';
import {
  buildDeleteChanges,
  buildInsertChanges,
  buildMoveChanges,
  buildReviewChanges,
  buildUpdateChanges,
} from '../../../domain/classroom/draftEdits';
import { adminDb, readServerDocument } from './adminServices';
import { pollValue, startSignedInDevice } from './testDevice';

const QUESTIONS = ['q1', 'q2'].map((id, order) => ({
  ...buildDraftQuestion(SAMPLE_QUESTIONS.mcq, 'ai_topic'),
  id,
  order,
}));
const EDIT = buildUpdateChanges([{ ...QUESTIONS[0], prompt: 'Edited' }]);
const MOVE = buildMoveChanges(QUESTIONS, 'q1', 'q2');
const APPROVAL = buildReviewChanges(QUESTIONS[0], 'approved');
const DELETION = buildDeleteChanges('q1');

async function startAuthoring() {
  const { device, userId } = await startSignedInDevice();
  const { classId } = await device.callFunction('createClass', {
    requestId: 'request',
    name: 'Year 3',
  });
  const quizId = crypto.randomUUID();
  return {
    device,
    quizId,
    creationChanges: {
      creation: { classId, authorId: userId, createdAt: 1000 },
      settings: { title: 'First' },
      ...buildInsertChanges(QUESTIONS),
    },
    sendChanges: (changes, editTime) =>
      device.sendOperation({
        kind: 'draftChanges',
        quizId,
        changes: stampDraftChanges(changes, {}, editTime),
      }),
    deleteDraft: () => device.callFunction('updateQuiz', { action: 'deleteDraft', quizId }),
    deleteDraftIfEmpty: () =>
      device.callFunction('updateQuiz', { action: 'deleteDraftIfEmpty', quizId }),
    readQuiz: () => readServerDocument(`quizzes/${quizId}`),
    readFirstQuestion: () => readServerDocument(`quizzes/${quizId}/questions/q1`),
  };
}

/** The draft has `QUESTIONS`, and was created at time 1000. */
async function createDraft() {
  const draft = await startAuthoring();
  await draft.sendChanges(draft.creationChanges, 1000);
  return draft;
}

test.each([
  ['move', MOVE, { order: 1 }],
  ['approval', APPROVAL, { reviewState: 'pending' }],
])("a late %s keeps another device's edit of the question", async (_name, changes, expected) => {
  const { sendChanges, readFirstQuestion } = await createDraft();
  await sendChanges(EDIT, 2000);
  await sendChanges(changes, 3000);
  expect(await readFirstQuestion()).toMatchObject({ prompt: 'Edited', ...expected });
});

test('a late move does not restore a deleted question', async () => {
  const { sendChanges, readFirstQuestion } = await createDraft();
  await sendChanges(DELETION, 2000);
  await sendChanges(MOVE, 3000);
  expect(await readFirstQuestion()).toBeUndefined();
});

test.each([
  ['before its deletion is dropped', 1500, undefined],
  ['after its deletion restores it', 2500, 'approved'],
])('a late edit of a question made %s', async (_title, editTime, expectedState) => {
  const { sendChanges, readFirstQuestion } = await createDraft();
  await sendChanges(DELETION, 2000);
  await sendChanges(buildUpdateChanges([{ ...QUESTIONS[0], reviewState: 'approved' }]), editTime);
  expect((await readFirstQuestion())?.reviewState).toBe(expectedState);
});

test('one operation creates a draft and approves a question', async () => {
  const { creationChanges, sendChanges, readFirstQuestion } = await startAuthoring();
  await sendChanges(mergeDraftChanges(creationChanges, APPROVAL), 1000);
  expect(await readFirstQuestion()).toMatchObject({ reviewState: 'approved' });
});

test('a resent creation keeps later edits', async () => {
  const { creationChanges, sendChanges, readQuiz } = await createDraft();
  await sendChanges({ settings: { title: 'Second' } }, 2000);
  await sendChanges(creationChanges, 1000);
  expect(await readQuiz()).toMatchObject({ title: 'Second' });
});

test('a resent creation does not restore a deleted draft', async () => {
  const { creationChanges, sendChanges, deleteDraft, readQuiz } = await createDraft();
  await deleteDraft();
  await sendChanges(creationChanges, 1000);
  expect(await readQuiz()).toBeUndefined();
});

test('an edit made before its author deleted the draft is discarded', async () => {
  const { sendChanges, deleteDraft } = await createDraft();
  await deleteDraft();
  await expect(sendChanges(EDIT, 2000)).resolves.toBe('discarded');
});

test('an edit made after its author deleted the draft is refused', async () => {
  const { sendChanges, deleteDraft } = await createDraft();
  await deleteDraft();
  await expect(sendChanges(EDIT, Date.now() + MINUTE_MS)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('questions written before an automatic deletion are refused', async () => {
  const { creationChanges, sendChanges, deleteDraftIfEmpty } = await startAuthoring();
  await sendChanges({ creation: creationChanges.creation }, 1000);
  await deleteDraftIfEmpty();
  await expect(sendChanges(buildInsertChanges(QUESTIONS), 2000)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('an automatic deletion keeps a draft that has questions', async () => {
  const { sendChanges, deleteDraftIfEmpty, readFirstQuestion } = await createDraft();
  await sendChanges({ settings: { title: '' } }, 2000);
  await deleteDraftIfEmpty();
  expect(await readFirstQuestion()).toMatchObject({ prompt: QUESTIONS[0].prompt });
});

test('an edit that the rules deny is refused', async () => {
  const { sendChanges } = await createDraft();
  await expect(sendChanges({ settings: { title: 'a'.repeat(121) } }, 2000)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test("a batch that waited in the SDK's queue keeps a newer edit", async () => {
  const { device, quizId, sendChanges, readQuiz } = await createDraft();
  const db = await device.getRuntime().runRequest(async (_backend, connection) => connection.db);
  // This stops the write stream. A transaction's reads do not use it.
  await disableNetwork(db);
  const delayedSave = sendChanges({ settings: { title: 'Older' } }, 2000);
  await pollValue(async () =>
    (await getDocFromCache(doc(db, 'quizzes', quizId))).get('title'),
  ).toBe('Older');

  await adminDb
    .doc(`quizzes/${quizId}`)
    .update({ title: 'Newer', 'editTimes.title': 3000, revision: 1 });
  await enableNetwork(db);
  await delayedSave;

  expect(await readQuiz()).toMatchObject({ title: 'Newer' });
});
