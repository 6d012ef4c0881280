import { z } from 'zod/v3';

import { timeSchema } from '../api/commonFields';
import { withCode } from '../api/fieldErrors';
import { JOIN_CODE_LENGTH, normalizeJoinCode } from './joinCode';
import { CLASSROOM_LIMITS } from './limits';
import { isDueDatePast } from './quizState';

export const classNameSchema = z
  .string()
  .trim()
  .min(1, withCode('class_name_required'))
  .max(CLASSROOM_LIMITS.classNameLength, withCode('class_name_too_long'));

/** Accepts O, 0, I and 1, so that every wrong six-character code gives `code_not_found`. */
const JOIN_CODE_PATTERN = new RegExp(`^[A-Z0-9]{${JOIN_CODE_LENGTH}}$`);

export const joinCodeSchema = z
  .string()
  .transform(normalizeJoinCode)
  .pipe(z.string().regex(JOIN_CODE_PATTERN, withCode('join_code_invalid')));

export const commentSchema = z
  .string()
  .trim()
  .max(CLASSROOM_LIMITS.commentLength, withCode('comment_too_long'));

/** An optional due time, in epoch milliseconds, that is later than `getNow()`. */
export function createDueAtSchema(getNow: () => number): z.ZodType<number | null> {
  return timeSchema
    .nullable()
    .refine((dueAt) => !isDueDatePast(dueAt, getNow()), withCode('due_date_past'));
}
