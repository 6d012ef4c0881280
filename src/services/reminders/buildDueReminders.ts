import { selectDueAssignments, type Assignment } from '../../../domain/classroom/assignments';
import type { UserDocument } from '../../../domain/account/documents';
import { listReminderTimes } from '../../../domain/classroom/dueReminders';
import { formatDate } from '../../i18n/format';
import { I18N } from '../../i18n/i18n';
import type { Reminder } from './reminder';

export function buildDueReminders(
  assignments: readonly Assignment[],
  profile: Pick<UserDocument, 'name' | 'language' | 'notificationsEnabled'>,
  now: number,
): Reminder[] {
  if (!profile.notificationsEnabled) return [];
  const { t } = I18N[profile.language];
  return selectDueAssignments(assignments).flatMap(({ quiz, className, dueAt }) => {
    if (dueAt === null) return [];
    const date = formatDate(dueAt, 'dateTime', profile.language);
    return listReminderTimes(dueAt, now).map((time): Reminder => ({
      title: t('classroom.reminders.title', { quizTitle: quiz.title }),
      body: t('classroom.reminders.body', { name: profile.name, className, date }),
      schedule: { type: 'date', time },
      target: { targetType: 'quiz', targetId: quiz.id },
    }));
  });
}
