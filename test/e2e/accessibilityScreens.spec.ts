import type { Page } from '@playwright/test';
import { I18N } from '../../src/i18n/i18n';
import { listAccountViews, ROLES } from './support/accessibility/accountViews';
import { auditPage, recordConsoleErrors } from './support/accessibility/audit';
import { listGuestViews } from './support/accessibility/guestViews';
import { openView, type View } from './support/accessibility/openView';
import { seedSchool } from './support/accessibility/seedSchool';
import {
  chooseOption,
  getHeading,
  getRow,
  publishClassQuiz,
  QUIZ_TITLE,
  submitAnswers,
} from './support/classroom';
import { expect, test } from './support/fixtures';

const APPEARANCES = [
  { language: 'en', colorScheme: 'light' },
  { language: 'ar', colorScheme: 'dark' },
] as const;

async function auditViews(page: Page, screenName: string, views: View[] = []): Promise<void> {
  for (const view of views) {
    await openView(page, view);
    expect.soft(await auditPage(page), `${screenName}: ${view.text}`).toEqual([]);
  }
}

for (const { language, colorScheme } of APPEARANCES) {
  const { t } = I18N[language];

  test(`accessibility: every guest screen passes the audit (${language}, ${colorScheme})`, async ({
    openDevice,
  }) => {
    const { page } = await openDevice({ language, colorScheme });
    const consoleErrors = recordConsoleErrors(page);
    await page.goto('/');

    for (const [screenName, views] of Object.entries(listGuestViews(t))) {
      await auditViews(page, screenName, views);
    }

    expect(consoleErrors).toEqual([]);
  });

  for (const role of ROLES) {
    test(`accessibility: every ${role} screen passes the audit (${language}, ${colorScheme})`, async ({
      driver,
      openDevice,
    }) => {
      test.slow();
      const school = await seedSchool(driver, language);
      const device = await openDevice({ language, colorScheme });
      const consoleErrors = recordConsoleErrors(device.page);
      await device.signIn(school.accounts[role]);

      for (const [screenName, views] of Object.entries(listAccountViews(school, t))) {
        await auditViews(device.page, screenName, views[role]);
      }

      expect(consoleErrors).toEqual([]);
    });
  }
}

test('accessibility: a waiting and a refused submission pass the audit', async ({
  device,
  page,
  driver,
  school,
}) => {
  await publishClassQuiz(driver, school);
  await device.signIn(school.student);
  await getRow(page, QUIZ_TITLE).click();
  await chooseOption(page, 'Ikhfa');
  await device.goOffline();
  await submitAnswers(page);
  await getHeading(page, 'Waiting to send').waitFor();
  expect.soft(await auditPage(page)).toEqual([]);

  const member = { classId: school.classId, userId: school.student.id };
  await driver.call(school.teacher, 'setMember', { ...member, status: 'removed' });
  await device.goOnline();
  await getHeading(page, 'Not accepted').waitFor();
  expect.soft(await auditPage(page)).toEqual([]);
});
