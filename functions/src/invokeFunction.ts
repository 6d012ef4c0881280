import { ApiError } from '../../domain/api/apiErrors';
import {
  API_CONTRACT,
  type FunctionName,
  type FunctionOutput,
  type ParsedInput,
} from '../../domain/api/contract';
import type { RequestContext } from './core/authentication';
import { HANDLERS } from './handlers';

function parseInput<Name extends FunctionName>(name: Name, data: unknown): ParsedInput<Name> {
  const result = API_CONTRACT[name].input.safeParse(data ?? {});
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  throw new ApiError(
    'invalid_input',
    `Invalid ${name} input at "${issue?.path.join('.')}": ${issue?.message}`,
  );
}

/** Runs one callable without the HTTP layer. A refusal is an `ApiError`. */
export async function invokeFunction<Name extends FunctionName>(
  context: RequestContext,
  name: Name,
  data: unknown,
): Promise<FunctionOutput<Name>> {
  return HANDLERS[name](context, parseInput(name, data));
}
