import { MINUTE_MS } from '../api/time';

export const ACCOUNT_LIMITS = {
  nameLength: 60,
  institutionLength: 80,
  emailLength: 254,
  minPasswordLength: 8,
  maxPasswordLength: 128,
  childCount: 10,
  practiceDayCount: 4000,
} as const;

/** Irreversible account actions need a sign-in at most this old. */
export const RECENT_LOGIN_MS = 5 * MINUTE_MS;
