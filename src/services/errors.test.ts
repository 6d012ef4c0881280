import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import { expect, test } from 'vitest';
import { AppError, isRefusal, toErrorCode } from './errors';

test.each([
  [new FunctionsError('not-found', '', { code: 'code_not_found' }), 'code_not_found', true],
  [new FunctionsError('not-found'), 'unavailable', false],
  [new FunctionsError('internal'), 'unavailable', false],
  [new FunctionsError('deadline-exceeded'), 'timeout', false],
  [new FunctionsError('unauthenticated'), 'unauthenticated', false],
  [new FunctionsError('failed-precondition', '', { code: 'added_later' }), 'unknown', false],
  [new FirebaseError('permission-denied', ''), 'forbidden', true],
  [new FirebaseError('auth/invalid-credential', ''), 'wrong_credentials', true],
  [new FirebaseError('auth/network-request-failed', ''), 'unavailable', false],
  [new AppError('storage'), 'storage', false],
  ['offline', 'offline', false],
  [new TypeError('Unexpected'), 'unknown', false],
  [undefined, 'unknown', false],
])('%s maps to %s', (error, expectedCode, isExpectedRefusal) => {
  expect([toErrorCode(error), isRefusal(error)]).toEqual([expectedCode, isExpectedRefusal]);
});
