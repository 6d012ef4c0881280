import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { toArabicIndicDigits } from '../../domain/text/digits';
import {
  chooseOption,
  confirmDialog,
  getButton,
  getHeading,
  getRow,
  getVisibleText,
  openClass,
  openClassesTab,
} from './support/classroom';
import { expect, test } from './support/fixtures';

const JOIN_CODE_PATTERN = /^[A-HJ-NP-Z2-9]{6}$/;

async function enterJoinCode(page: Page, code: string) {
  await openClassesTab(page);
  await getButton(page, 'Join class').click();
  await page.getByRole('textbox', { name: 'Join code' }).fill(code);
  await getButton(page, 'Join class').click();
}

async function signUpFromJoinLink(page: Page, code: string, name: string) {
  await page.goto(`/join/${code}`);
  await getButton(page, 'New here? Create an account').click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  await page.getByRole('textbox', { name: 'Email' }).fill(`${randomUUID()}@shaddah.test`);
  await page.getByRole('textbox', { name: 'Password' }).fill(randomUUID());
  await getButton(page, 'Sign up').click();
}

test('acceptance 3: a student who enters the code of a new class appears on its member list', async ({
  device,
  page,
  driver,
  openDevice,
}) => {
  const studentDevice = await openDevice();
  await device.signIn(await driver.createUser('Ustadha Khadijah'));
  await studentDevice.signIn(await driver.createUser('Yusra Karim'));

  await getRow(page, 'Create your first class').click();
  await page.getByRole('textbox', { name: 'Class name' }).fill('Year 3');
  await getButton(page, 'Create class').click();
  const joinCode = await getVisibleText(page, JOIN_CODE_PATTERN).innerText();
  await enterJoinCode(studentDevice.page, joinCode);

  await expect(getHeading(studentDevice.page, 'Year 3')).toBeVisible();
  await expect(getRow(page, 'Yusra Karim')).toContainText('Student');
});

test('acceptance 4: a wrong code shows "Code not found" and creates no membership', async ({
  device,
  page,
  driver,
}) => {
  const learner = await driver.createUser('Bilal Hasan');
  await device.signIn(learner);

  // No generated code contains O or 0.
  await enterJoinCode(page, 'OOO000');

  await expect(page.getByRole('alert')).toHaveText('Code not found');
  const memberships = await driver.db.memberships.where('userId', '==', learner.id).get();
  expect(memberships.size).toBe(0);
});

test('a code is accepted in lower case, with a dash and Arabic digits', async ({
  device,
  page,
  driver,
  school,
}) => {
  await device.signIn(await driver.createUser('Bilal Hasan'));
  const code = toArabicIndicDigits(school.joinCode.toLowerCase());

  await enterJoinCode(page, ` ${code.slice(0, 3)} - ${code.slice(3)} `);

  await expect(getHeading(page, school.className)).toBeVisible();
});

test('a join link that a guest opens survives sign-up', async ({ page, school }) => {
  await signUpFromJoinLink(page, school.joinCode, 'Bilal Hasan');

  await expect(page.getByRole('textbox', { name: 'Join code' })).toHaveValue(school.joinCode);
  await chooseOption(page, 'Me (Bilal Hasan)');
  await getButton(page, 'Join class').click();

  await expect(getHeading(page, school.className)).toBeVisible();
});

test('a join link asks an adult with no children who is joining', async ({ page, school }) => {
  await signUpFromJoinLink(page, school.joinCode, 'Amina Rahman');

  await getButton(page, 'Join class').click();

  await expect(page.getByRole('alert')).toHaveText('Choose who is joining.');
});

test('a parent who signs up from a join link adds a child, and only the child joins', async ({
  page,
  driver,
  school,
}) => {
  await signUpFromJoinLink(page, school.joinCode, 'Amina Rahman');

  await getButton(page, 'Add a child').click();
  await page.getByRole('textbox', { name: 'Child’s name' }).fill('Maryam');
  await confirmDialog(page, 'Add');
  await getButton(page, 'Join class').click();

  await expect(getHeading(page, `Maryam is now in ${school.className}`)).toBeVisible();
  const { docs } = await driver.db.memberships.where('classId', '==', school.classId).get();
  const memberNames = docs.map((membership) => membership.data().name).sort();
  expect(memberNames).toEqual(['Maryam', school.teacher.name, school.student.name]);
});

test('Share copies the link of the regenerated code', async ({ device, page, school }) => {
  const joinCode = getVisibleText(page, JOIN_CODE_PATTERN);
  await device.signIn(school.teacher);
  await openClass(page, school.className);
  await getButton(page, 'Regenerate').click();
  await confirmDialog(page, 'Make a new code');
  await expect(joinCode).not.toHaveText(school.joinCode);

  await getButton(page, 'Share').click();

  await expect(getVisibleText(page, 'Invitation copied')).toBeVisible();
  const clipboardText = await page.evaluate(() => navigator.clipboard.readText());
  expect(clipboardText).toContain(`/join/${await joinCode.innerText()}`);
});
