import { expect, test } from 'vitest';
import { toErrorCode } from '../../../src/services/errors';
import { expireChildToken } from '../../support/expireChildToken';
import { adminDb, readServerDocument } from './adminServices';
import { createSignUpInput, pollValue, startDevice, startSignedInDevice } from './testDevice';

async function addChild(device, name) {
  return (await device.callFunction('addChild', { requestId: crypto.randomUUID(), name })).childId;
}

async function startChildDevice() {
  const { device, credentials, userId } = await startSignedInDevice();
  const childId = await addChild(device, 'Yusuf');
  await device.openChild(childId);
  return { device, credentials, guardianId: userId, childId };
}

test("after a restart, the adult's account still needs the password", async () => {
  const { device, credentials, guardianId, childId } = await startChildDevice();
  await device.stop();
  const restarted = await startDevice({ items: device.items });
  expect(await restarted.returnToAdult('mistyped').catch(toErrorCode)).toBe('wrong_password');
  expect(await restarted.openChild(guardianId).catch(toErrorCode)).toBe('forbidden');
  expect(restarted.getAccount().userId).toBe(childId);
  await restarted.returnToAdult(credentials.password);
  expect(restarted.getAccount().userId).toBe(guardianId);
});

test("a child cannot delete an account through the adult's sign-in", async () => {
  const { device, childId } = await startChildDevice();
  expect(await device.deleteAccount().catch(toErrorCode)).toBe('child_account');
  expect(await device.deleteChild(childId).catch(toErrorCode)).toBe('child_account');
});

test("the guardian's next sign-in sends each child's offline work as that child", async () => {
  const { device, credentials } = await startSignedInDevice();
  const children = [
    { childId: await addChild(device, 'Yusuf'), day: '2027-01-07' },
    { childId: await addChild(device, 'Hana'), day: '2027-01-08' },
  ];
  for (const { childId } of children) await device.openChild(childId);
  device.setOnline(false);
  for (const { childId, day } of children) {
    await device.openChild(childId);
    await device.getRuntime().outbox.enqueue({ kind: 'practiceDay', day });
  }
  await device.signOut();
  device.setOnline(true);
  await device.signIn(credentials);
  for (const { childId, day } of children) {
    await pollValue(() => readServerDocument(`users/${childId}`)).toMatchObject({
      practiceDays: [day],
    });
  }
});

test("the end of the active child's guardianship does not open the adult's account", async () => {
  const { device, childId } = await startChildDevice();
  await adminDb.doc(`guardianships/${childId}`).delete();
  expect(await device.fetchProfile().catch(toErrorCode)).toBe('session_ended');
  await pollValue(device.getAccount).toBeNull();
});

test('reconnecting closes an inactive child whose guardianship has ended', async () => {
  const { device, credentials, guardianId, childId } = await startChildDevice();
  await device.returnToAdult(credentials.password);
  device.setOnline(false);
  await adminDb.doc(`guardianships/${childId}`).delete();
  device.setOnline(true);
  await pollValue(() => device.findRows(childId)).toEqual([]);
  expect(device.getAccount().userId).toBe(guardianId);
});

test('a child who was handed over signs in to the same account', async () => {
  const { device, credentials, childId } = await startChildDevice();
  const { email, password } = createSignUpInput();
  await device.returnToAdult(credentials.password);
  await expireChildToken(adminDb, childId);
  await device.handOverChild({ childId, email, password });
  await device.signOut();
  await device.signIn({ email, password });
  expect(device.getAccount()).toMatchObject({ userId: childId, kind: 'adult', name: 'Yusuf' });
});

test('deleting the guardian wipes the work of a child who is not open', async () => {
  const { device } = await startSignedInDevice();
  const childId = await addChild(device, 'Yusuf');
  device.items.set(`shaddah/durable/${childId}/answers/quiz`, '{}');
  await device.deleteAccount();
  expect(device.findRows(childId)).toEqual([]);
});
