/** Messages of the field schemas. The app translates each code. */
export const FIELD_ERROR_CODES = [
  'invalid_value',
  'name_required',
  'name_too_long',
  'email_required',
  'email_invalid',
  'password_required',
  'password_too_short',
  'password_too_long',
  'institution_too_long',
  'class_name_required',
  'class_name_too_long',
  'join_code_invalid',
  'title_required',
  'title_too_long',
  'topic_required',
  'due_date_past',
  'comment_too_long',
  'response_too_long',
  'prompt_required',
  'prompt_too_long',
  'explanation_too_long',
  'option_required',
  'option_too_long',
  'option_duplicate',
  'options_too_few',
  'options_too_many',
  'answer_key_required',
  'answer_key_too_long',
  'answer_key_invalid',
  'answer_keys_too_many',
  'ayah_invalid',
] as const;

export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

/** Type-checks `code` and wraps it as zod's message parameter. */
export function withCode(code: FieldErrorCode): { message: FieldErrorCode } {
  return { message: code };
}

/** Maps a zod issue message to its code. zod's built-in messages become `invalid_value`. */
export function toFieldErrorCode(message: string | undefined): FieldErrorCode {
  return FIELD_ERROR_CODES.find((code) => code === message) ?? 'invalid_value';
}
