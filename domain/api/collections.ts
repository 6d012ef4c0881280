/** Written to every document. Raise it when a stored shape changes incompatibly. */
export const SCHEMA_VERSION = 1;

export interface VersionedDocument {
  schemaVersion: number;
}

/** Documents do not store their own id. */
export type WithId<Document> = Document & { id: string };

export const COLLECTIONS = {
  users: 'users',
  /** Under `users/{userId}`. */
  reviews: 'reviews',
  guardianships: 'guardianships',
  classes: 'classes',
  joinCodes: 'joinCodes',
  memberships: 'memberships',
  topics: 'topics',
  quizzes: 'quizzes',
  /** Under `quizzes/{quizId}`. */
  questions: 'questions',
  /** Under `quizzes/{quizId}`: holds `PAPER_DOCUMENT_ID` and `KEY_DOCUMENT_ID`. */
  content: 'content',
  deletedDrafts: 'deletedDrafts',
  submissions: 'submissions',
  marks: 'marks',
  selfAttempts: 'selfAttempts',
  flashcardSessions: 'flashcardSessions',
  notifications: 'notifications',
  deviceTokens: 'deviceTokens',
  rateLimits: 'rateLimits',
  deletions: 'deletions',
} as const;

export const PAPER_DOCUMENT_ID = 'paper';
export const KEY_DOCUMENT_ID = 'key';

export function getMembershipId(classId: string, userId: string): string {
  return `${classId}_${userId}`;
}

/** Also the id of the submission's `marks` document. */
export function getSubmissionId(quizId: string, userId: string): string {
  return `${quizId}_${userId}`;
}

/** Quiz ids never contain an underscore, so the first one is the separator. */
export function parseSubmissionId(submissionId: string): { quizId: string; userId: string } {
  const [quizId = '', ...userIdParts] = submissionId.split('_');
  return { quizId, userId: userIdParts.join('_') };
}
