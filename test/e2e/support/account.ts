import type { Page } from '@playwright/test';
import type { Driver, DriverUser } from '../../../dev/driver/driver';
import { getButton, getHeading, getRow } from './classroom';
import { expect } from './fixtures';

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export function getPushBanner(page: Page) {
  return getButton(page, 'Open push notification');
}

/** A push that is sent before the registration reaches no device. */
export function waitForDeviceRegistration(driver: Driver, user: DriverUser) {
  const tokensQuery = driver.db.deviceTokens.where('userId', '==', user.id);
  return expect.poll(async () => (await tokensQuery.get()).size).toBe(1);
}

export async function readProfile(driver: Driver, user: DriverUser) {
  return (await driver.db.users.doc(user.id).get()).data();
}

/** Starts on Home, and ends on the child's Home. */
export async function switchToChild(page: Page, name: string) {
  await getButton(page, 'Switch account').click();
  await getRow(page, name).click();
  await getHeading(page, name).waitFor();
}

export async function openAccountDeletion(page: Page) {
  await openTab(page, 'Profile');
  await getRow(page, 'Delete account').click();
}

export async function confirmAccountDeletion(page: Page) {
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete my account').click();
}

export async function submitSignIn(page: Page, email: string, password: string) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

export function waitForStoredText(page: Page, owner: DriverUser, text: string) {
  return page.waitForFunction(
    (expected) =>
      Object.entries(localStorage).some(
        ([key, row]) => key.includes(expected.ownerId) && row.includes(expected.text),
      ),
    { ownerId: owner.id, text },
  );
}
