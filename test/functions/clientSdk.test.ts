import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  deleteUser,
  EmailAuthProvider,
  getAuth,
  linkWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import {
  connectFirestoreEmulator,
  doc,
  getDoc,
  getFirestore,
  setLogLevel,
} from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { Driver } from '../../dev/driver/driver';
import { PUSH_COLLECTION, PUSH_PROJECT_ID } from '../../dev/pushMailbox';
import { queryDocuments } from '../../functions/src/core/firestore';
import { expireChildToken } from '../support/expireChildToken';
import { QUESTIONS } from './support/school';

// These tests use the Functions emulator's own project, to cover real ID tokens, HTTP and triggers.
const driver = new Driver();
afterAll(() => driver.close());
setLogLevel('silent');

function getEmulatorAddress(variableName: string): [string, number] {
  const { hostname, port } = new URL(`http://${process.env[variableName] ?? ''}`);
  return [hostname, Number(port)];
}

function createDevice() {
  const app = initializeApp(
    { projectId: process.env.GCLOUD_PROJECT, apiKey: 'demo' },
    randomUUID(),
  );
  onTestFinished(() => deleteApp(app));
  const [auth, firestore, functions] = [getAuth(app), getFirestore(app), getFunctions(app)];
  connectAuthEmulator(auth, `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, ...getEmulatorAddress('FIRESTORE_EMULATOR_HOST'));
  connectFunctionsEmulator(functions, ...getEmulatorAddress('FUNCTIONS_EMULATOR_HOST'));
  return {
    auth,
    call: async (name: string, input: object) => (await httpsCallable(functions, name)(input)).data,
    readOwnName: async () =>
      (await getDoc(doc(firestore, 'users', auth.currentUser!.uid))).get('name'),
  };
}

async function signInAdult() {
  const device = createDevice();
  const user = await driver.createUser('Ibrahim Osman');
  await signInWithEmailAndPassword(device.auth, user.email, user.password);
  return { ...device, user };
}

async function signInChild() {
  const guardian = await signInAdult();
  const { childId } = await guardian.call('addChild', { requestId: randomUUID(), name: 'Maryam' });
  const { token } = await guardian.call('getChildToken', { childId });
  const device = createDevice();
  await signInWithCustomToken(device.auth, token);
  return { ...device, guardian, childId, token };
}

async function expectSessionEnded(device) {
  await expect(device.readOwnName()).rejects.toMatchObject({ code: 'permission-denied' });
  await expect(device.call('setName', { name: 'Renamed' })).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
}

describe('callables', () => {
  it('carry a refusal as a status with the API error code', async () => {
    const { call } = await signInAdult();
    await expect(call('joinClass', { code: '000000' })).rejects.toMatchObject({
      code: 'functions/not-found',
      details: { code: 'code_not_found' },
    });
  });

  it('treat an undefined field as absent', async () => {
    const { call, user } = await signInAdult();
    const { classId } = await driver.createClass(user, 'Year 3');
    await call('updateClass', { classId, name: undefined, archived: true });
    expect((await driver.db.classes.doc(classId).get()).data()).toMatchObject({
      name: 'Year 3',
      archived: true,
    });
  });
});

it('triggers push a published quiz and a released grade to a registered device', async () => {
  const [teacher, student] = await Promise.all([
    driver.createUser('Khadijah'),
    driver.createUser('Yusra'),
  ]);
  const token = randomUUID();
  await driver.call(student, 'registerDevice', { token, platform: 'android' });
  const { classId } = await driver.createClass(teacher, 'Year 3', [student]);
  const quizId = await driver.publishQuiz(teacher, classId, {
    title: 'Ikhfa',
    questions: QUESTIONS,
  });
  await driver.submitQuiz(student, quizId, []);
  await driver.call(teacher, 'gradeSubmissions', {
    quizId,
    grades: [{ userId: student.id, attempt: 1 }],
    release: true,
  });

  const mailbox = new Driver({ projectId: PUSH_PROJECT_ID });
  onTestFinished(() => mailbox.close());
  const pushes = mailbox.db.firestore.collection(PUSH_COLLECTION).where('token', '==', token);
  await expect
    .poll(async () => (await queryDocuments(pushes)).map(({ text }) => text).sort(), {
      timeout: 45_000,
      interval: 250,
    })
    .toEqual(['New quiz in Year 3: Ikhfa', 'Your grade for Ikhfa is ready']);
});

describe("a child's sign-in", () => {
  const PASSWORD = 'new password';

  it('ends at a handover, after which the new email opens the same account', async () => {
    const child = await signInChild();
    const email = `${randomUUID()}@shaddah.test`;
    expect(await child.readOwnName()).toBe('Maryam');
    await expireChildToken(driver.db.firestore, child.childId);
    await child.guardian.call('handOverChildAccount', {
      childId: child.childId,
      email,
      password: PASSWORD,
    });
    await expectSessionEnded(child);

    const ownDevice = createDevice();
    await signInWithEmailAndPassword(ownDevice.auth, email, PASSWORD);
    expect(await ownDevice.readOwnName()).toBe('Maryam');
    await expect(
      ownDevice.call('createClass', { requestId: 'request', name: 'Own class' }),
    ).resolves.toHaveProperty('joinCode');
  });

  it('gains nothing by recreating its Auth user and linking a password', async () => {
    const child = await signInChild();
    const email = `${randomUUID()}@shaddah.test`;
    await deleteUser(child.auth.currentUser!);
    const { user } = await signInWithCustomToken(child.auth, child.token);
    await linkWithCredential(user, EmailAuthProvider.credential(email, PASSWORD));
    await signInWithEmailAndPassword(child.auth, email, PASSWORD);
    await expectSessionEnded(child);
  });
});
