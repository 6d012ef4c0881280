/** Each API error code with the callable protocol status that carries it. */
export const STATUS_BY_API_ERROR_CODE = {
  unauthenticated: 'unauthenticated',
  /** The sign-in is no longer valid for this account, such as a child's after a handover. */
  session_ended: 'unauthenticated',
  /** The account has a tombstone. Only `deleteAccount` still accepts it. */
  account_deleted: 'permission-denied',
  recent_login_required: 'failed-precondition',
  profile_missing: 'failed-precondition',
  invalid_input: 'invalid-argument',
  internal: 'internal',

  child_account: 'permission-denied',
  not_guardian: 'permission-denied',
  child_limit_reached: 'resource-exhausted',
  /** A custom token of the child has not expired yet. */
  child_token_active: 'failed-precondition',
  email_in_use: 'already-exists',

  not_member: 'permission-denied',
  not_student: 'permission-denied',
  not_teacher: 'permission-denied',
  not_owner: 'permission-denied',
  owner_must_stay: 'failed-precondition',
  member_not_found: 'not-found',
  code_not_found: 'not-found',
  too_many_guesses: 'resource-exhausted',
  removed_from_class: 'permission-denied',
  class_archived: 'failed-precondition',
  class_full: 'resource-exhausted',
  class_limit_reached: 'resource-exhausted',
  daily_class_limit_reached: 'resource-exhausted',
  teacher_limit_reached: 'resource-exhausted',

  quiz_not_found: 'not-found',
  quiz_not_draft: 'failed-precondition',
  quiz_not_published: 'failed-precondition',
  quiz_limit_reached: 'resource-exhausted',
  title_required: 'failed-precondition',
  topic_required: 'failed-precondition',
  questions_pending: 'failed-precondition',
  no_questions: 'failed-precondition',
  too_many_questions: 'failed-precondition',
  questions_invalid: 'failed-precondition',
  due_date_past: 'failed-precondition',

  wrong_account: 'permission-denied',
  quiz_closed: 'failed-precondition',
  already_submitted: 'already-exists',
  submission_too_large: 'invalid-argument',
  submission_not_found: 'not-found',
  question_not_found: 'not-found',
  answer_key_invalid: 'invalid-argument',
  last_question: 'failed-precondition',
  already_reminded: 'resource-exhausted',

  ai_quota_exceeded: 'resource-exhausted',
  drafting_failed: 'unavailable',
  image_invalid: 'invalid-argument',
  image_too_large: 'invalid-argument',
} as const;

export type ApiErrorCode = keyof typeof STATUS_BY_API_ERROR_CODE;

/** The `details` of a callable's error. A transport failure has none. */
export interface ApiErrorDetails {
  code: ApiErrorCode;
}

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string = code) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

export function isApiErrorCode(code: unknown): code is ApiErrorCode {
  return Object.keys(STATUS_BY_API_ERROR_CODE).includes(code as string);
}
