import { hashKey } from '@tanstack/react-query';
import { useRef } from 'react';
import type { FunctionInput, FunctionName, FunctionOutput } from '../../domain/api/contract';
import { createId } from '../services/ids';
import { runMutation, type MutationSettings } from '../services/queries/runMutation';
import { useAction, type Action } from './useAction';
import { requireRuntime, useAccountRuntime } from './useServices';

type WithoutRequestId<Input> = Input extends unknown ? Omit<Input, 'requestId'> : never;

type NameWithRequestId = {
  [Name in FunctionName]: FunctionInput<Name> extends { requestId: string } ? Name : never;
}[FunctionName];

const TAKES_REQUEST_ID: Record<NameWithRequestId, true> = {
  addChild: true,
  copyQuiz: true,
  createClass: true,
  regenerateCode: true,
};

export type FunctionMutation<Name extends FunctionName> = Action<
  WithoutRequestId<FunctionInput<Name>>,
  FunctionOutput<Name>
>;

/**
 * Calls a Cloud Function. It supplies `requestId`, and repeats it for equal input until a call
 * succeeds, so that a retry after a lost reply creates nothing twice.
 */
export function useFunctionMutation<Name extends FunctionName>(
  name: Name,
  settings: MutationSettings = {},
): FunctionMutation<Name> {
  const runtime = useAccountRuntime();
  const requestIds = useRef(new Map<string, string>());

  return useAction(async (input: WithoutRequestId<FunctionInput<Name>>) => {
    const inputHash = hashKey([input]);
    const requestId = requestIds.current.get(inputHash) ?? createId();
    requestIds.current.set(inputHash, requestId);
    const fullInput: unknown = name in TAKES_REQUEST_ID ? { ...input, requestId } : input;
    const output = await runMutation(
      requireRuntime(runtime),
      (backend, connection) =>
        backend.callFunction(connection, name, fullInput as FunctionInput<Name>),
      settings,
    );
    requestIds.current.delete(inputHash);
    return output;
  });
}
