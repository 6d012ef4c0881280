import * as logger from 'firebase-functions/logger';
import { expect, it, vi } from 'vitest';

import { queryDocuments } from '../../functions/src/core/firestore';
import { invokeFunction } from '../../functions/src/invokeFunction';
import { createSchool } from './support/school';

vi.mock('firebase-functions/logger');

it('setName updates the profile and the memberships', async () => {
  const { driver, db, student, readMembership } = await createSchool();
  await driver.call(student, 'setName', { name: ' Yusra K. ' });
  expect((await db.users.doc(student.id).get()).get('name')).toBe('Yusra K.');
  expect((await readMembership(student))?.name).toBe('Yusra K.');
});

it('registerDevice reassigns a token that another account left behind', async () => {
  const { driver, db, student, classmate } = await createSchool();
  await driver.call(student, 'registerDevice', { token: 'token', platform: 'android' });
  await driver.call(classmate, 'registerDevice', { token: 'token', platform: 'android' });
  expect(await queryDocuments(db.deviceTokens)).toMatchObject([{ userId: classmate.id }]);
});

it("reportCrash logs a guest's report without emails or ids", async () => {
  const { driver } = await createSchool();
  await invokeFunction({ ...driver.server, token: undefined }, 'reportCrash', {
    message: 'No users/k3Jd8sLq0PzXw7RtY2mNb5VcA1eF for yusra@shaddah.test',
    stack: 'at getStudentQuizStatusLabel (index.js:1:20)',
    appVersion: '1.0.0',
    platform: 'ios',
  });
  expect(logger.write).toHaveBeenCalledWith(
    expect.objectContaining({
      message: 'App crash: No users/<id> for <email>',
      stack: 'at getStudentQuizStatusLabel (index.js:1:20)',
    }),
  );
});
