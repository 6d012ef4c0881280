import type { z } from 'zod/v3';

import { ACCOUNT_ENDPOINTS } from './accountEndpoints';
import { CLASS_ENDPOINTS } from './classEndpoints';
import type { OutputType } from './endpoint';
import { GRADING_ENDPOINTS } from './gradingEndpoints';
import { QUIZ_ENDPOINTS } from './quizEndpoints';

/**
 * Every callable function. Times are epoch milliseconds. A `requestId` is created once for each
 * user action; repeating it returns the first result. The app imports only this module's types.
 */
export const API_CONTRACT = {
  ...ACCOUNT_ENDPOINTS,
  ...CLASS_ENDPOINTS,
  ...QUIZ_ENDPOINTS,
  ...GRADING_ENDPOINTS,
};

type Contract = typeof API_CONTRACT;

export type FunctionName = keyof Contract;

/** What the client sends. */
export type FunctionInput<Name extends FunctionName> = z.input<Contract[Name]['input']>;

/** What the handler receives, after trimming and defaults. */
export type ParsedInput<Name extends FunctionName> = z.output<Contract[Name]['input']>;

export type FunctionOutput<Name extends FunctionName> =
  Contract[Name]['output'] extends OutputType<infer Output> ? Output : never;
