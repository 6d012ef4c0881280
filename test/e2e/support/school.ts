import type { Driver, DriverAdult } from '../../../dev/driver/driver';
import type { Language } from '../../../domain/language';

export interface School {
  teacher: DriverAdult;
  /** A member of the class. */
  student: DriverAdult;
  classId: string;
  className: string;
  joinCode: string;
}

export async function createSchool(driver: Driver, language?: Language): Promise<School> {
  const [teacher, student] = await Promise.all([
    driver.createUser('Ustadha Khadijah', { language }),
    driver.createUser('Yusra Karim', { language }),
  ]);
  const className = 'Year 3';
  const { classId, joinCode } = await driver.createClass(teacher, className, [student]);
  return { teacher, student, classId, className, joinCode };
}
