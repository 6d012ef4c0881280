import { lightFormat } from 'date-fns/lightFormat';
import { subDays } from 'date-fns/subDays';

import { DAY_MS } from '../../domain/api/time';
import { getStreakFields } from '../../domain/practice/streak';
import { Driver, type DriverUser } from '../driver/driver';
import { formatSampleLogins, SAMPLE_LOGINS, SAMPLE_PASSWORD, type SampleLogin } from './logins';
import {
  ACCURACY_BY_NAME,
  CHILD_NAMES,
  CLASS_PLANS,
  INSTITUTION_NAME,
  TERM_LENGTH_IN_DAYS,
} from './plan';
import { seedQuiz } from './seedQuiz';

const UNREAD_PERIOD_MS = 9 * DAY_MS;

function createLogin(
  driver: Driver,
  { name, email }: SampleLogin,
  institutionName?: string,
): Promise<DriverUser> {
  return driver.createUser(name, { email, password: SAMPLE_PASSWORD, institutionName });
}

async function createStudents(driver: Driver): Promise<DriverUser[]> {
  const students = [await createLogin(driver, SAMPLE_LOGINS.student, INSTITUTION_NAME)];
  const parent = await createLogin(driver, SAMPLE_LOGINS.parent);
  for (const name of CHILD_NAMES) students.push(await driver.addChild(parent, name));

  const otherNames = Object.keys(ACCURACY_BY_NAME).filter(
    (name) => !students.some((student) => student.name === name),
  );
  return [...students, ...(await Promise.all(otherNames.map((name) => driver.createUser(name))))];
}

/** Gives `user` a streak that ends yesterday, so that today's practice extends it. */
async function seedStreak(driver: Driver, user: DriverUser, streakDays: number): Promise<void> {
  const practiceDays = Array.from({ length: streakDays }, (_, index) =>
    lightFormat(subDays(Date.now(), index + 1), 'yyyy-MM-dd'),
  );
  await driver.db.users.doc(user.id).update({ practiceDays, ...getStreakFields(practiceDays) });
}

async function markOldNotificationsRead({ db }: Driver): Promise<void> {
  const { docs } = await db.notifications
    .where('createdAt', '<', new Date(Date.now() - UNREAD_PERIOD_MS))
    .get();
  const batch = db.firestore.batch();
  for (const notification of docs) batch.update(notification.ref, { read: true });
  await batch.commit();
}

async function seedSampleSchool(driver: Driver): Promise<void> {
  const termStart = Date.now() - TERM_LENGTH_IN_DAYS * DAY_MS;
  driver.setNow(termStart);
  const teacher = await createLogin(driver, SAMPLE_LOGINS.teacher, INSTITUTION_NAME);
  const learner = await createLogin(driver, SAMPLE_LOGINS.learner);
  const allStudents = await createStudents(driver);
  await Promise.all(
    [learner, ...allStudents].map((user, index) => seedStreak(driver, user, 3 + (index % 5))),
  );

  for (const { name, language, studentNames, quizzes } of CLASS_PLANS) {
    driver.setNow(termStart);
    const students = allStudents.filter((student) => studentNames.includes(student.name));
    const { classId } = await driver.createClass(teacher, name, students);
    for (const quiz of quizzes)
      await seedQuiz(driver, { classId, language, teacher, students }, quiz);
  }
  await markOldNotificationsRead(driver);
}

const driver = new Driver();
void seedSampleSchool(driver)
  .then(() => console.log(formatSampleLogins()))
  .finally(() => driver.close());
