import type { VersionedDocument } from '../api/collections';
import type { Language, Localized } from '../language';

export type NotificationKind =
  | 'quiz_published'
  | 'quiz_reminder'
  | 'retry_granted'
  | 'deadline_extended'
  | 'grade_released'
  | 'member_joined'
  | 'class_deleted';

export interface NotificationTarget {
  /** `classes` is the class list; its `targetId` is the id of the deleted class. */
  targetType: 'quiz' | 'submission' | 'class' | 'classes';
  targetId: string;
}

/** A parameter that the notification's kind does not use is the empty string. */
export interface NotificationParams {
  className: string;
  quizTitle: string;
  memberName: string;
}

/** `notifications/{userId}_{kind}_{eventId}`. The owner may set `read`. */
export interface NotificationDocument<Time = number> extends VersionedDocument, NotificationTarget {
  userId: string;
  kind: NotificationKind;
  /** In the reader's language at creation. `formatNotification` gives any other. */
  text: string;
  params: NotificationParams;
  classId: string;
  /** The user whom the notification names. It is deleted with that user's account. */
  actorId: string | null;
  read: boolean;
  /** Always whole milliseconds, so it converts to a number and back without loss. */
  createdAt: Time;
  expireAt: Time;
}

const TEMPLATES: Record<NotificationKind, (params: NotificationParams) => Localized> = {
  quiz_published: ({ className, quizTitle }) => ({
    en: `New quiz in ${className}: ${quizTitle}`,
    ar: `اختبار جديد في ${className}: ${quizTitle}`,
  }),
  quiz_reminder: ({ className, quizTitle }) => ({
    en: `Reminder from ${className}: hand in ${quizTitle}`,
    ar: `تذكير من ${className}: بقي تسليم ${quizTitle}`,
  }),
  retry_granted: ({ quizTitle }) => ({
    en: `You can try ${quizTitle} again`,
    ar: `يمكنك إعادة المحاولة في ${quizTitle}`,
  }),
  deadline_extended: ({ quizTitle }) => ({
    en: `You have more time for ${quizTitle}`,
    ar: `لديك وقت إضافي لتسليم ${quizTitle}`,
  }),
  grade_released: ({ quizTitle }) => ({
    en: `Your grade for ${quizTitle} is ready`,
    ar: `ظهرت درجتك في ${quizTitle}`,
  }),
  member_joined: ({ className, memberName }) => ({
    en: `${memberName} joined ${className}`,
    ar: `عضو جديد في ${className}: ${memberName}`,
  }),
  class_deleted: ({ className }) => ({
    en: `The class ${className} was deleted`,
    ar: `حُذف الصف ${className}`,
  }),
};

const OPPOSITE_SCRIPT: Localized<RegExp> = { en: /[\u0590-\u08ff]/, ar: /[A-Za-z]/ };

/** Wraps opposite-direction `text` in a bidi isolate, so it cannot reorder the sentence. */
function isolateText(text: string, language: Language): string {
  return OPPOSITE_SCRIPT[language].test(text) ? `\u2068${text}\u2069` : text;
}

export function formatNotification(
  { kind, params }: Pick<NotificationDocument, 'kind' | 'params'>,
  language: Language,
): string {
  return TEMPLATES[kind]({
    className: isolateText(params.className, language),
    quizTitle: isolateText(params.quizTitle, language),
    memberName: isolateText(params.memberName, language),
  })[language];
}

/** The text of a child's notification as pushed to the guardian's devices. */
export function formatChildNotification(
  notification: Pick<NotificationDocument, 'kind' | 'params'>,
  childName: string,
  language: Language,
): string {
  return `${isolateText(childName, language)} · ${formatNotification(notification, language)}`;
}
