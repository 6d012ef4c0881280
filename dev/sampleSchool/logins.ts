export const SAMPLE_PASSWORD = 'tajweed-demo';

export interface SampleLogin {
  role: string;
  name: string;
  email: string;
}

export const SAMPLE_LOGINS = {
  teacher: { role: 'Teacher', name: 'Ustadha Khadijah', email: 'teacher@shaddah.test' },
  student: { role: 'Student', name: 'Yusra Karim', email: 'student@shaddah.test' },
  parent: { role: 'Parent of two', name: 'Ibrahim Osman', email: 'parent@shaddah.test' },
  learner: { role: 'Learner', name: 'Safiyyah Noor', email: 'learner@shaddah.test' },
} satisfies Record<string, SampleLogin>;

export function formatSampleLogins(): string {
  const rows = Object.values(SAMPLE_LOGINS).map(
    ({ role, email }) => `  ${role.padEnd(15)}${email}`,
  );
  return [`Sample logins, all with the password ${SAMPLE_PASSWORD}`, ...rows].join('\n');
}
