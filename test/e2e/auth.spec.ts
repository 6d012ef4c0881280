import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { getField, readProfile, submitSignIn } from './support/account';
import { getButton, getHeading, getVisibleText } from './support/classroom';
import { expect, test } from './support/fixtures';

function createEmail() {
  return `${randomUUID()}@shaddah.test`;
}

async function fillSignUpForm(page: Page, email: string) {
  await page.goto('/sign-up');
  await getField(page, 'Name').fill('Yusra Karim');
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(randomUUID());
}

test('a double tap on Sign up sends one request and opens Home', async ({ page }) => {
  let requestCount = 0;
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().includes('accounts:signUp')) requestCount += 1;
  });
  await fillSignUpForm(page, createEmail());

  await getButton(page, 'Sign up').dblclick();

  await expect(getHeading(page, 'Yusra Karim')).toBeVisible();
  expect(requestCount).toBe(1);
});

test('Sign up shows each invalid field’s error', async ({ page }) => {
  await page.goto('/sign-up');
  await getField(page, 'Email').fill('yusra@');
  await getField(page, 'Password').fill('short');

  await getButton(page, 'Sign up').click();

  for (const expectedMessage of [
    'Enter a name.',
    'That email address isn’t valid.',
    'Use at least 8 characters.',
  ]) {
    await expect(getVisibleText(page, expectedMessage)).toBeVisible();
  }
});

test('Sign up refuses an email that has an account', async ({ page, driver }) => {
  await fillSignUpForm(page, (await driver.createUser('Amina Rahman')).email);

  await getButton(page, 'Sign up').click();

  await expect(page.getByRole('alert')).toHaveText('That email already has an account.');
});

test('a wrong password shows a message and keeps the form', async ({ page, driver }) => {
  const { email } = await driver.createUser('Yusra Karim');
  await page.goto('/sign-in');

  await submitSignIn(page, email, 'mistyped');

  await expect(page.getByRole('alert')).toHaveText('Wrong email or password.');
  await expect(getField(page, 'Email')).toHaveValue(email);
});

test('a connection that drops during sign-in shows a message, and a retry succeeds', async ({
  page,
  driver,
}) => {
  const { email, password, name } = await driver.createUser('Yusra Karim');
  await page.route(/accounts:signInWithPassword/, (route) => route.abort('connectionreset'), {
    times: 1,
  });
  await page.goto('/sign-in');
  await submitSignIn(page, email, password);
  await expect(page.getByRole('alert')).toContainText('Check your connection');

  await getButton(page, 'Sign in').click();

  await expect(getHeading(page, name)).toBeVisible();
});

test('Arabic chosen before signing up becomes the account’s language', async ({ page, driver }) => {
  const email = createEmail();
  await page.goto('/');
  await getButton(page, 'العربية').click();
  await getButton(page, 'إنشاء حساب').click();
  await getField(page, 'الاسم').fill('يسرى');
  await getField(page, 'البريد الإلكتروني').fill(email);
  await getField(page, 'كلمة المرور').fill(randomUUID());

  await getButton(page, 'إنشاء حساب').click();

  await expect(page.getByRole('tab', { name: 'الرئيسية' })).toBeVisible();
  const profileQuery = driver.db.users.where('email', '==', email);
  await expect.poll(async () => (await profileQuery.get()).docs[0]?.data().language).toBe('ar');
});

test('Arabic chosen before signing in replaces the account’s language', async ({
  page,
  driver,
}) => {
  const user = await driver.createUser('Yusra Karim', { language: 'en' });
  await page.goto('/');
  await getButton(page, 'العربية').click();
  await getButton(page, 'تسجيل الدخول').click();
  await getField(page, 'البريد الإلكتروني').fill(user.email);
  await getField(page, 'كلمة المرور').fill(user.password);

  await getButton(page, 'تسجيل الدخول').click();

  await expect(page.getByRole('tab', { name: 'الرئيسية' })).toBeVisible();
  await expect.poll(() => readProfile(driver, user)).toMatchObject({ language: 'ar' });
});

test('Back from a reloaded Sign in opens Welcome', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await getHeading(page, 'Welcome back').waitFor();
  await page.reload();

  await getButton(page, 'Go back').click();

  await expect(getButton(page, 'Try a sample quiz')).toBeVisible();
});

test('the browser’s Back after signing in stays on Home', async ({ page, driver }) => {
  const { email, password, name } = await driver.createUser('Yusra Karim');
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, email, password);
  await getHeading(page, name).waitFor();

  await page.goBack();

  await expect(getHeading(page, name)).toBeVisible();
  await expect(getButton(page, 'Sign in')).toBeHidden();
});

test('Forgot password requests a link for the email typed on Sign in', async ({ page, driver }) => {
  const { email } = await driver.createUser('Yusra Karim');
  await page.goto('/sign-in');
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Forgot password?').click();
  const responsePromise = page.waitForResponse(/accounts:sendOobCode/);

  await getButton(page, 'Send reset link').click();

  expect(await (await responsePromise).json()).toMatchObject({ email });
  await expect(getVisibleText(page, 'a link is on its way')).toBeVisible();
});
