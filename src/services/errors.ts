import { isApiErrorCode, type ApiErrorCode } from '../../domain/api/apiErrors';

const CLIENT_ERROR_CODES = [
  'offline',
  'timeout',
  /** The server could not be reached or failed, although the device is online. */
  'unavailable',
  /** Reading or writing the device's storage failed. */
  'storage',
  /** Firestore's rules denied the request. They also deny most reads of a missing document. */
  'forbidden',
  'not_found',
  /** At sign-in: Auth does not say whether the email or the password is wrong. */
  'wrong_credentials',
  /** When the signed-in adult confirms their password. */
  'wrong_password',
  'email_invalid',
  'weak_password',
  'too_many_attempts',
  'account_disabled',
  'unknown',
] as const;

export type ErrorCode = ApiErrorCode | (typeof CLIENT_ERROR_CODES)[number];

export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, cause?: unknown) {
    super(`Operation failed with code ${code}`, { cause });
    this.name = 'AppError';
    this.code = code;
  }
}

/** Firestore's codes have no prefix. A callable's are the same, after `functions/`. */
const ERROR_CODE_BY_FIREBASE_CODE: Partial<Record<string, ErrorCode>> = {
  'auth/email-already-in-use': 'email_in_use',
  'auth/internal-error': 'unavailable',
  'auth/invalid-credential': 'wrong_credentials',
  'auth/invalid-email': 'email_invalid',
  'auth/invalid-refresh-token': 'session_ended',
  'auth/invalid-user-token': 'session_ended',
  'auth/network-request-failed': 'unavailable',
  'auth/password-does-not-meet-requirements': 'weak_password',
  'auth/quota-exceeded': 'too_many_attempts',
  'auth/requires-recent-login': 'recent_login_required',
  'auth/too-many-requests': 'too_many_attempts',
  'auth/user-disabled': 'account_disabled',
  'auth/user-mismatch': 'session_ended',
  'auth/user-not-found': 'wrong_credentials',
  'auth/user-token-expired': 'session_ended',
  'auth/weak-password': 'weak_password',
  'auth/wrong-password': 'wrong_credentials',
  aborted: 'unavailable',
  cancelled: 'unavailable',
  'deadline-exceeded': 'timeout',
  internal: 'unavailable',
  'invalid-argument': 'invalid_input',
  'not-found': 'not_found',
  'permission-denied': 'forbidden',
  'resource-exhausted': 'unavailable',
  unauthenticated: 'unauthenticated',
  unavailable: 'unavailable',
  // Without details these come from the platform, as when a function is not deployed.
  'functions/not-found': 'unavailable',
  'functions/permission-denied': 'unavailable',
};

const TRANSIENT_CODES: readonly ErrorCode[] = ['offline', 'timeout', 'unavailable'];

const SESSION_CODES: readonly ErrorCode[] = [
  'unauthenticated',
  'session_ended',
  'account_deleted',
  'account_disabled',
  'profile_missing',
];

/** Failures that say nothing about the request's content. */
const RETRYABLE_CODES: readonly ErrorCode[] = [
  ...TRANSIENT_CODES,
  ...SESSION_CODES,
  'internal',
  'storage',
  'too_many_attempts',
  'unknown',
];

const ACCESS_LOST_CODES: readonly ErrorCode[] = ['forbidden', 'not_found', 'not_guardian'];

interface FirebaseFailure {
  code?: unknown;
  details?: { code?: unknown } | null;
}

/** Maps any failure of Auth, Firestore, a callable, a timeout or storage to its error code. */
export function toErrorCode(error: unknown): ErrorCode {
  if (isErrorCode(error)) return error;
  if (error instanceof AppError) return error.code;
  const { code, details } = (error ?? {}) as FirebaseFailure;
  if (isApiErrorCode(details?.code)) return details.code;
  if (typeof code !== 'string') return 'unknown';
  return (
    ERROR_CODE_BY_FIREBASE_CODE[code] ??
    ERROR_CODE_BY_FIREBASE_CODE[code.replace('functions/', '')] ??
    'unknown'
  );
}

export function isErrorCode(code: unknown): code is ErrorCode {
  return isApiErrorCode(code) || CLIENT_ERROR_CODES.some((clientCode) => clientCode === code);
}

export function isTransientError(error: unknown): boolean {
  return TRANSIENT_CODES.includes(toErrorCode(error));
}

/** Whether sending the same request again would fail the same way. */
export function isRefusal(error: unknown): boolean {
  return !RETRYABLE_CODES.includes(toErrorCode(error));
}

/** Whether the cause may be that the account was revoked or deleted on another device. */
export function isPossibleSessionError(error: unknown): boolean {
  const code = toErrorCode(error);
  return code === 'forbidden' || SESSION_CODES.includes(code);
}

/** Whether an earlier result of the failed query must no longer be shown. */
export function isAccessLost(error: unknown): boolean {
  return ACCESS_LOST_CODES.includes(toErrorCode(error));
}

/** For failures of background work, which has no caller to report to. */
export function logError(message: string, error: unknown): void {
  if (!isTransientError(error)) console.warn(message, error);
}
