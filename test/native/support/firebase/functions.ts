import { FUNCTION_RESULTS } from '../school';

/** Receives each callable's name and input. */
export const handleCall = jest.fn((name, _input) => FUNCTION_RESULTS[name]);

export function getFunctions() {
  return {};
}

export function httpsCallable(_functions, name) {
  return async (input) => ({ data: handleCall(name, input) });
}
