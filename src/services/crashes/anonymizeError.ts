import { parse as parseStack } from 'stacktrace-parser';
import { isErrorCode } from '../errors';

export interface AnonymousError {
  message: string;
  stack: string;
}

/**
 * The vocabulary of engine and React errors. A message can quote any name or answer, which no
 * pattern can recognize, so every word outside this allowlist is redacted.
 */
const ALLOWED_WORDS = new Set(
  `error typeerror rangeerror referenceerror syntaxerror urierror apperror firebaseerror zoderror
  a access an are array as before call cannot child code component constructor convert defined depth
  destructure does during element evaluating exceeded exist failed fewer function hooks
  initialization invalid is iterable json length many maximum minified more must not null number
  object objects of operation previous properties property re react read reading render rendered
  renders set setting size stack string strings text than the time to token too type undefined
  unexpected update valid value with within`.split(/\s+/),
);

const REDACTED = '<redacted>';
const WORD_PATTERN = /[\p{L}\p{M}\p{N}_]+/gu;
const REACT_ERROR_PATTERN = /^Minified React error #\d{1,3}\b/;
const FUNCTION_NAME_PATTERN = /^[A-Za-z_$.]{1,60}$/;
/** A script's file name. The rest of a URL, and a page's URL, can hold ids. */
const SCRIPT_NAME_PATTERN = /(?:^|\/)([\w.-]+\.(?:js|bundle|jsbundle|hbc))(?:$|[/?])/;
/** Precedes the file name in a release build's frames. The parser does not know it. */
const HERMES_LOCATION_PREFIX = 'address at ';
const MAX_MESSAGE_LENGTH = 500;

function redactMessage({ name, message }: Error): string {
  const reactErrorId = REACT_ERROR_PATTERN.exec(message)?.[0];
  if (reactErrorId) return reactErrorId;
  const words = `${name} ${message}`.slice(0, MAX_MESSAGE_LENGTH).match(WORD_PATTERN) ?? [];
  return words
    .map((word) => (ALLOWED_WORDS.has(word.toLowerCase()) || isErrorCode(word) ? word : REDACTED))
    .filter((word, index, allWords) => word !== REDACTED || allWords[index - 1] !== REDACTED)
    .join(' ');
}

function redactStack({ message, stack = '' }: Error): string {
  // V8 and Hermes start the stack with the message, whose lines could be parsed as frames.
  const frameLines = stack.replace(`: ${message}`, '');
  return parseStack(frameLines.replaceAll(HERMES_LOCATION_PREFIX, ''))
    .flatMap(({ methodName, file, lineNumber, column }) => {
      const scriptName = SCRIPT_NAME_PATTERN.exec(file ?? '')?.[1];
      const functionName = FUNCTION_NAME_PATTERN.test(methodName) ? methodName : '<anonymous>';
      return scriptName ? `at ${functionName} (${scriptName}:${lineNumber}:${column})` : [];
    })
    .join('\n');
}

/** Reduces a thrown value to its type, its generic wording and its code locations. */
export function anonymizeError(thrownValue: unknown): AnonymousError {
  if (!(thrownValue instanceof Error))
    return { message: `Thrown value of type ${typeof thrownValue}`, stack: '' };
  return { message: redactMessage(thrownValue), stack: redactStack(thrownValue) };
}
