import { hashKey, useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { toErrorCode, type ErrorCode } from '../services/errors';
import { captureResult, type ActionResult } from './actionResult';

export interface Action<Input, Output> {
  /**
   * Never rejects. While a call is pending, another with equal `input` is ignored as a double
   * tap, and gives `{ ok: false, error: null }`.
   */
  run: (input: Input) => Promise<ActionResult<Output, ErrorCode | null>>;
  isPending: boolean;
  /** The latest call's failure. */
  error: ErrorCode | null;
  reset: () => void;
}

/** Adds pending and error state to an async function. `Input` must be JSON data. */
export function useAction<Input = void, Output = void>(
  perform: (input: Input) => Promise<Output>,
): Action<Input, Output> {
  const { mutateAsync, isPending, error, reset } = useMutation({
    mutationFn: (input: Input) => perform(input),
  });
  const pendingInputs = useRef(new Set<string>());

  const run = useCallback<Action<Input, Output>['run']>(
    async (input) => {
      const inputHash = hashKey([input]);
      if (pendingInputs.current.has(inputHash)) return { ok: false, error: null };
      pendingInputs.current.add(inputHash);
      const result = await captureResult(() => mutateAsync(input));
      pendingInputs.current.delete(inputHash);
      return result;
    },
    [mutateAsync],
  );

  return { run, isPending, error: error && toErrorCode(error), reset };
}
