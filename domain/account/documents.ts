import { SCHEMA_VERSION, type VersionedDocument } from '../api/collections';
import type { EditTimes } from '../editTimes';
import type { Language } from '../language';
import type { TopicResults } from '../practice/mastery';
import type { TopicId, TopicOrFamilyId } from '../tajweed/syllabus';

export const DEVICE_PLATFORMS = ['ios', 'android', 'web'] as const;
export type DevicePlatform = (typeof DEVICE_PLATFORMS)[number];

/** `users/{userId}`. The owner may update every field except `email`, `name` and `createdAt`. */
export interface UserDocument<Time = number> extends VersionedDocument {
  /** `null` exactly while the account is a child's. */
  email: string | null;
  name: string;
  institutionName: string | null;
  language: Language;
  /** Empty means the default order. */
  homeCardOrder: string[];
  /** Local dates, `YYYY-MM-DD`, in any order. */
  practiceDays: string[];
  /** Derived from `practiceDays` when last written. Compute the current streak from those. */
  streakDays: number;
  lastPracticeDate: string | null;
  /** The source of each topic's mastery. Absent until the first self-quiz. */
  topicResults?: TopicResults;
  notificationsEnabled: boolean;
  /** The inbox shows notifications created after this time. */
  inboxClearedAt: Time | null;
  /** Of the settings, which can be changed offline. */
  editTimes?: EditTimes;
  createdAt: Time;
}

/** `users/{userId}/reviews/{itemId}`. A write with an older `reviewedAt` is denied. */
export interface ReviewDocument<
  Time = number,
  Schedule = Record<string, number | null>,
> extends VersionedDocument {
  kind: 'card' | 'mistake';
  topicId: TopicId;
  questionId: string | null;
  /** The scheduler's state: a flat map of at most 16 entries. */
  schedule: Schedule;
  /** Local date, `YYYY-MM-DD`. */
  dueDay: string;
  reviewedAt: Time;
  /** The server's time of the write. A device reads only what changed since its last read. */
  syncedAt: Time;
}

/** `selfAttempts/{id}`. Immutable; resending identical data succeeds. */
export interface SelfAttemptDocument<Time = number> extends VersionedDocument {
  userId: string;
  topicIds: TopicOrFamilyId[];
  questionIds: string[];
  /** One for each of `questionIds`, in `language`. Empty means unanswered. */
  responses: string[];
  language: Language;
  correct: number;
  total: number;
  takenAt: Time;
}

/** `flashcardSessions/{id}`. Immutable; resending identical data succeeds. */
export interface FlashcardSessionDocument<Time = number> extends VersionedDocument {
  userId: string;
  topicIds: TopicOrFamilyId[];
  total: number;
  withoutHelp: number;
  endedAt: Time;
}

/** `guardianships/{childId}`. */
export interface GuardianshipDocument<Time = number> extends VersionedDocument {
  guardianId: string;
  childId: string;
  /** The child's name. */
  name: string;
  createdAt: Time;
  /** When the guardian last obtained a custom token. Absent if they never did. */
  tokenIssuedAt?: Time;
}

/** `deviceTokens/{sha256(token)}`. */
export interface DeviceTokenDocument<Time = number> extends VersionedDocument {
  userId: string;
  token: string;
  platform: DevicePlatform;
  updatedAt: Time;
}

/** `deletions/{userId}`: the tombstone of an account that is being deleted. */
export interface DeletionDocument<Time = number> extends VersionedDocument {
  requestedAt: Time;
  /** When the sweep confirmed that the Auth user is gone. */
  authDeletedAt: Time | null;
}

export type NewUser = Pick<UserDocument, 'email' | 'name' | 'institutionName' | 'language'>;

/** `user.email` must be the Auth user's email. */
export function buildUserDocument<Time>(user: NewUser, createdAt: Time): UserDocument<Time> {
  return {
    schemaVersion: SCHEMA_VERSION,
    email: user.email,
    name: user.name,
    institutionName: user.institutionName || null,
    language: user.language,
    homeCardOrder: [],
    practiceDays: [],
    streakDays: 0,
    lastPracticeDate: null,
    notificationsEnabled: true,
    inboxClearedAt: null,
    createdAt,
  };
}
