import { COLLECTIONS } from '../../../domain/api/collections';
import type { FunctionInput, FunctionOutput } from '../../../domain/api/contract';
import { MINUTE_MS } from '../../../domain/api/time';
import { flushMarkChanges } from '../../services/grading/marksQueue';
import { runMutation } from '../../services/queries/runMutation';
import { useAction, type Action } from '../useAction';
import { requireRuntime, useAccountRuntime } from '../useServices';

/** Scoring a large class takes many transactions. */
const SCORING_TIMEOUT_MS = 2 * MINUTE_MS;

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
      { invalidates: [[COLLECTIONS.marks, input.quizId]], timeoutMs: SCORING_TIMEOUT_MS },
    );
  });
}
