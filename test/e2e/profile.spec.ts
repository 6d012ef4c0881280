import { FieldValue } from 'firebase-admin/firestore';
import { getField, openTab, readProfile } from './support/account';
import { getButton, getHeading, getRow, getVisibleText } from './support/classroom';
import { expect, test } from './support/fixtures';

test.describe('editing the institution', () => {
  test.beforeEach(async ({ device, page, school }) => {
    await device.signIn(school.student);
    await openTab(page, 'Profile');
    await getRow(page, 'School or madrasa').click();
    await getField(page, 'School or madrasa (optional)').fill('Al-Huda');
  });

  test('closing the sheet asks before discarding the typed text', async ({ page }) => {
    await getButton(page, 'Close').click();
    await getButton(page, 'Keep editing').click();

    await expect(page.getByRole('textbox')).toHaveValue('Al-Huda');
  });

  test('offline: Sign out warns of the unsent change', async ({ device, page }) => {
    await device.goOffline();
    await getButton(page, 'Save').click();

    await getRow(page, 'Sign out').click();

    await expect(page.getByRole('dialog')).toContainText('Some work hasn’t been sent yet');
  });

  test('a refused change is shown, and Retry delivers it', async ({ page, driver, school }) => {
    // The rules refuse every update of a profile that has an unknown field.
    const profileRef = driver.db.users.doc(school.student.id);
    await profileRef.update('unknownField', true);
    await getButton(page, 'Save').click();
    await expect(getHeading(page, 'Couldn’t be saved')).toBeVisible();
    await profileRef.update('unknownField', FieldValue.delete());

    await getButton(page, 'Retry: Changes to your settings').click();

    await expect
      .poll(() => readProfile(driver, school.student))
      .toMatchObject({ institutionName: 'Al-Huda' });
    await expect(getHeading(page, 'Couldn’t be saved')).toBeHidden();
  });
});

test('a guest can read Tanzil’s link and copyright notice', async ({ page }) => {
  await page.goto('/');

  await getButton(page, 'About').click();

  await expect(page.getByRole('link', { name: 'tanzil.net' })).toBeVisible();
  await expect(getVisibleText(page, 'Copyright (C) 2007-2025 Tanzil Project')).toBeVisible();
});
