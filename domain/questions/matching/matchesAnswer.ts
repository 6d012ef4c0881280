import { toAsciiDigits } from '../../text/digits';

/** Returns a string that is equal for answers that mean the same. Empty for a blank answer. */
export function getAnswerSignature(text: string): string {
  return toAsciiDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z0-9ء-غف-ي]/g, '');
}

export function matchesAnswer(answerKeys: readonly string[], response: string): boolean {
  const signature = getAnswerSignature(response);
  return signature !== '' && answerKeys.some((key) => getAnswerSignature(key) === signature);
}
