import { httpsCallable } from 'firebase/functions';
import type { FunctionInput, FunctionName, FunctionOutput } from '../../../domain/api/contract';
import { MINUTE_MS } from '../../../domain/api/time';
import type { Connection } from './connection';

/** Above every request timeout of the app, so that the SDK's 70 s default never ends a call. */
const SDK_TIMEOUT_MS = 10 * MINUTE_MS;

export async function callFunction<Name extends FunctionName>(
  { functions }: Connection,
  name: Name,
  input: FunctionInput<Name>,
): Promise<FunctionOutput<Name>> {
  const callable = httpsCallable<FunctionInput<Name>, FunctionOutput<Name>>(functions, name, {
    timeout: SDK_TIMEOUT_MS,
  });
  return (await callable(input)).data;
}
