import type { CLASS_ENDPOINTS } from '../../../domain/api/classEndpoints';
import { COLLECTIONS } from '../../../domain/api/collections';
import { useFunctionMutation, type FunctionMutation } from '../useFunctionMutation';

/** Calls a function that changes a class or its members, and refetches both. */
export function useClassMutation<Name extends keyof typeof CLASS_ENDPOINTS>(
  name: Name,
): FunctionMutation<Name> {
  return useFunctionMutation(name, {
    invalidates: [[COLLECTIONS.classes], [COLLECTIONS.memberships]],
  });
}
