import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import {
  ApiError,
  STATUS_BY_API_ERROR_CODE,
  type ApiErrorDetails,
} from '../../../domain/api/apiErrors';

/** An unexpected error is logged and reaches the client only as `internal`. */
export function toHttpsError(error: unknown): HttpsError {
  const isRefusal = error instanceof ApiError;
  if (!isRefusal) logger.error('Unhandled error in a callable.', error);

  const { code, message } = isRefusal ? error : new ApiError('internal');
  const details: ApiErrorDetails = { code };
  return new HttpsError(STATUS_BY_API_ERROR_CODE[code], message, details);
}
