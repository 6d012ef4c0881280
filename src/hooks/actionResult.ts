import { logError, toErrorCode, type ErrorCode } from '../services/errors';

export type ActionResult<Value = void, Failure = ErrorCode> =
  { ok: true; value: Value } | { ok: false; error: Failure };

/** Converts a rejection to a value, so that an event handler never leaves one unhandled. */
export async function captureResult<Value>(
  action: () => Promise<Value>,
): Promise<ActionResult<Value>> {
  try {
    return { ok: true, value: await action() };
  } catch (cause) {
    const error = toErrorCode(cause);
    if (error === 'unknown') logError('Action failed with an unmapped error', cause);
    return { ok: false, error };
  }
}
