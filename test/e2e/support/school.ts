import type { Driver, DriverAdult } from '../../../dev/driver/driver';

export interface School {
  teacher: DriverAdult;
  /** A member of the class. */
  student: DriverAdult;
  classId: string;
  className: string;
  joinCode: string;
}

export async function createSchool(driver: Driver): Promise<School> {
  const [teacher, student] = await Promise.all([
    driver.createUser('Ustadha Khadijah'),
    driver.createUser('Yusra Karim'),
  ]);
  const className = 'Year 3';
  const { classId, joinCode } = await driver.createClass(teacher, className, [student]);
  return { teacher, student, classId, className, joinCode };
}
