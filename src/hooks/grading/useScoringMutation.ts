import { COLLECTIONS } from '../../../domain/api/collections';
import type { FunctionInput, FunctionOutput } from '../../../domain/api/contract';
import { flushMarkChanges, GRADING_TIMEOUT_MS } from '../../services/grading/marksQueue';
import { runMutation } from '../../services/queries/runMutation';
import { useAction, type Action } from '../useAction';
import { requireRuntime, useAccountRuntime } from '../useServices';

/** Calls the function only after the server has every mark that was made before the call. */
export function useScoringMutation<Name extends 'gradeSubmissions' | 'correctKey'>(
  name: Name,
): Action<FunctionInput<Name>, FunctionOutput<Name>> {
  const accountRuntime = useAccountRuntime();
  return useAction(async (input: FunctionInput<Name>) => {
    const runtime = requireRuntime(accountRuntime);
    await flushMarkChanges(runtime.outbox, input.quizId);
    return runMutation(
      runtime,
      (backend, connection) => backend.callFunction(connection, name, input),
      { invalidates: [[COLLECTIONS.marks, input.quizId]], timeoutMs: GRADING_TIMEOUT_MS },
    );
  });
}
