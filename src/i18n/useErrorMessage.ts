import { ACCOUNT_LIMITS } from '../../domain/account/limits';
import { toFieldErrorCode } from '../../domain/api/fieldErrors';
import { AI_LIMITS, CLASSROOM_LIMITS } from '../../domain/classroom/limits';
import { QUESTION_LIMITS } from '../../domain/questions/question';
import { isErrorCode, toErrorCode } from '../services/errors';
import { useTranslation } from './useTranslation';

/** Interpolation values, so that a message always states the limit that is enforced. */
const LIMITS = { ...ACCOUNT_LIMITS, ...CLASSROOM_LIMITS, ...AI_LIMITS, ...QUESTION_LIMITS };

/** Returns a function that translates an `ErrorCode` or any caught value. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => t(`errors.${isErrorCode(error) ? error : toErrorCode(error)}`, LIMITS);
}

/** Returns a function that translates a `FieldErrorCode`, and passes "no error" through. */
export function useFieldErrorMessage(): (code: string | null | undefined) => string | undefined {
  const { t } = useTranslation();
  return (code) => (code ? t(`validation.${toFieldErrorCode(code)}`, LIMITS) : undefined);
}
