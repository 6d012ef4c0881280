import type { AccountConnection } from '../services/backend';
import type { Backend } from '../services/loadBackend';
import { runMutation, type MutationSettings } from '../services/queries/runMutation';
import { useAction, type Action } from './useAction';
import { requireRuntime, useAccountRuntime } from './useServices';

/** A write that needs a connection. Writes that may be made offline go through the outbox. */
export function useServerMutation<Input = void, Output = void>(
  write: (backend: Backend, connection: AccountConnection, input: Input) => Promise<Output>,
  settings: MutationSettings = {},
): Action<Input, Output> {
  const runtime = useAccountRuntime();
  return useAction((input: Input) =>
    runMutation(
      requireRuntime(runtime),
      (backend, connection) => write(backend, connection, input),
      settings,
    ),
  );
}
