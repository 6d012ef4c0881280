import { expect, test } from './support/fixtures';

test('a signed-in student is still signed in after a restart', async ({ device, page, school }) => {
  await device.signIn(school.student);

  await device.restartApp();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('the app opens offline and notices when the connection returns', async ({
  device,
  page,
  school,
}) => {
  const offlineNotice = page.getByText(/offline/i).first();
  await device.signIn(school.student);
  await device.goOffline();
  await device.restartApp();
  await expect(offlineNotice).toBeVisible();

  await device.goOnline();

  await expect(offlineNotice).toBeHidden();
});

test('a device set to Arabic opens the app in Arabic', async ({ openDevice }) => {
  const { page } = await openDevice({ language: 'ar' });

  await page.goto('/sign-in');

  await expect(page.getByRole('button', { name: 'تسجيل الدخول', exact: true })).toBeVisible();
});
