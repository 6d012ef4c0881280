import { expect, test } from 'vitest';
import { toErrorCode } from '../../../src/services/errors';
import { adminAuth, adminDb, readServerDocument } from './adminServices';
import { createSignUpInput, pollValue, startDevice, startSignedInDevice } from './testDevice';

const PRACTICE_DAY = { kind: 'practiceDay', day: '2027-01-08' };

function writeTombstone(userId) {
  const tombstone = { schemaVersion: 1, requestedAt: new Date(), authDeletedAt: null };
  return adminDb.doc(`deletions/${userId}`).set(tombstone);
}

test('sign-up creates the profile in the chosen language', async () => {
  const { userId } = await startSignedInDevice();
  expect(await readServerDocument(`users/${userId}`)).toMatchObject({
    name: 'Maryam',
    institutionName: 'Al-Noor',
    language: 'ar',
  });
});

test('repeating a sign-up whose reply was lost creates the profile', async () => {
  const input = createSignUpInput();
  const { uid } = await adminAuth.createUser({ email: input.email, password: input.password });
  await (await startDevice()).signUp(input);
  expect(await readServerDocument(`users/${uid}`)).toMatchObject({ name: 'Maryam' });
});

test('signing in to an account without a profile creates it', async () => {
  const { email, password } = createSignUpInput();
  const { uid } = await adminAuth.createUser({ email, password, displayName: 'Yusra' });
  await (await startDevice()).signIn({ email, password });
  expect(await readServerDocument(`users/${uid}`)).toMatchObject({ name: 'Yusra' });
});

test('sign-up refuses the email of a complete account', async () => {
  const { device, credentials } = await startSignedInDevice();
  await device.signOut();
  expect(await device.signUp(credentials).catch(toErrorCode)).toBe('email_in_use');
});

test('a cold start offline restores the account and its cached profile', async () => {
  const { device, credentials } = await startSignedInDevice();
  await device.signOut();
  await device.signIn(credentials);
  await device.stop();
  const restarted = await startDevice({ items: device.items, isOnline: false });
  expect(restarted.getRuntime().queryClient.getQueryData(['users']).value.name).toBe('Maryam');
});

test('an offline sign-out leaves only the waiting work', async () => {
  const { device, userId } = await startSignedInDevice();
  device.setOnline(false);
  await device.getRuntime().outbox.enqueue(PRACTICE_DAY);
  await device.signOut();
  await device.stop();
  expect(device.findRows(userId)).toEqual([expect.stringContaining('/outbox/')]);
});

test("work left at sign-out waits for its owner's next sign-in", async () => {
  const { device, credentials, userId } = await startSignedInDevice();
  device.setOnline(false);
  await device.getRuntime().outbox.enqueue(PRACTICE_DAY);
  await device.signOut();
  device.setOnline(true);
  await device.signUp(createSignUpInput());
  expect((await device.fetchProfile()).practiceDays).toEqual([]);
  await device.signOut();
  await device.signIn(credentials);
  await pollValue(() => readServerDocument(`users/${userId}`)).toMatchObject({ streakDays: 1 });
});

test('sign-out deletes the device token', async () => {
  const push = { register: async () => ({ token: crypto.randomUUID(), platform: 'android' }) };
  const { device } = await startSignedInDevice({ push });
  await pollValue(() => device.getAccount().deviceTokenId).toBeTypeOf('string');
  const tokenPath = `deviceTokens/${device.getAccount().deviceTokenId}`;
  await device.signOut();
  await pollValue(() => readServerDocument(tokenPath)).toBeUndefined();
});

test('deleting the account removes the Auth user and every stored row', async () => {
  const { device, credentials, userId } = await startSignedInDevice();
  device.items.set(`shaddah/durable/${userId}/answers/quiz`, '{}');
  await device.deleteAccount();
  await pollValue(() => device.findRows(userId)).toEqual([]);
  expect(await device.signIn(credentials).catch(toErrorCode)).toBe('wrong_credentials');
});

test('a sign-in that finds a tombstone only finishes the deletion', async () => {
  const { device, credentials, userId } = await startSignedInDevice();
  await device.signOut();
  await writeTombstone(userId);
  expect(await device.signIn(credentials).catch(toErrorCode)).toBe('account_deleted');
  expect(await readServerDocument(`users/${userId}`)).toBeUndefined();
  await expect(adminAuth.getUser(userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('an account deleted on another device is closed and wiped', async () => {
  const { device, userId } = await startSignedInDevice();
  await writeTombstone(userId);
  await device.getRuntime().outbox.enqueue(PRACTICE_DAY);
  await pollValue(() => device.findRows(userId)).toEqual([]);
  expect(device.getAccount()).toBeNull();
});

test('a disabled account is closed at the next start, and its work is kept', async () => {
  const { device, userId } = await startSignedInDevice();
  device.setOnline(false);
  await device.getRuntime().outbox.enqueue(PRACTICE_DAY);
  await device.stop();
  await adminAuth.updateUser(userId, { disabled: true });
  const restarted = await startDevice({ items: device.items });
  await pollValue(restarted.getAccount).toBeNull();
  expect(restarted.findRows('"refusal":null')).toHaveLength(1);
});
