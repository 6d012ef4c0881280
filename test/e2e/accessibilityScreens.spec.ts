import { I18N } from '../../src/i18n/i18n';
import { auditPage, recordConsoleErrors } from './support/accessibility/audit';
import { seedSchool } from './support/accessibility/seedSchool';
import { listViews, openView, ROLES } from './support/accessibility/views';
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

for (const { language, colorScheme } of APPEARANCES) {
  for (const role of ROLES) {
    test(`accessibility: every screen of a ${role} passes the audit (${language}, ${colorScheme})`, async ({
      driver,
      openDevice,
    }) => {
      test.slow();
      const school = await seedSchool(driver, language);
      const device = await openDevice({ language, colorScheme });
      const { page } = device;
      const consoleErrors = recordConsoleErrors(page);
      if (role === 'guest') await page.goto('/');
      else await device.signIn(school.accounts[role]);

      for (const [screenName, views] of Object.entries(listViews(school, I18N[language].t))) {
        for (const view of views[role] ?? []) {
          await openView(page, view);
          expect.soft(await auditPage(page), `${screenName}: ${view.text}`).toEqual([]);
        }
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
