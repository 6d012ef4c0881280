import { z } from 'zod/v3';

import { withCode } from '../api/fieldErrors';
import { ACCOUNT_LIMITS } from './limits';

export const nameSchema = z
  .string()
  .trim()
  .min(1, withCode('name_required'))
  .max(ACCOUNT_LIMITS.nameLength, withCode('name_too_long'));

/** Optional. The empty string is stored as `null`. */
export const institutionNameSchema = z
  .string()
  .trim()
  .max(ACCOUNT_LIMITS.institutionLength, withCode('institution_too_long'));

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, withCode('email_required'))
  .max(ACCOUNT_LIMITS.emailLength, withCode('email_invalid'))
  .email(withCode('email_invalid'));

/** For signing in: the reset page accepts shorter passwords than `newPasswordSchema`. */
export const passwordSchema = z.string().min(1, withCode('password_required'));

export const newPasswordSchema = passwordSchema
  .min(ACCOUNT_LIMITS.minPasswordLength, withCode('password_too_short'))
  .max(ACCOUNT_LIMITS.maxPasswordLength, withCode('password_too_long'));
