import type { KeyedQuestion } from '../classroom/grading';
import { getAnswerSignature } from '../questions/matching/matchesAnswer';
import type { QuestionResponse } from '../questions/question';
import { isAnswered } from '../questions/questionTypes';
import { getResponse, type StudentWork } from './studentWork';
import { suggestMark } from './suggestMark';

/** Responses to one question that mean the same, and that the key judges alike. */
export interface AnswerGroup {
  id: string;
  /** The commonest of the responses. */
  response: QuestionResponse;
  /** From `suggestMark`. */
  matcherMark: boolean | null;
  userIds: string[];
}

interface ResponseTally {
  response: QuestionResponse;
  userIds: string[];
}

/** Equal for responses that differ only in surrounding spaces or in the order of options. */
function serializeResponse(response: QuestionResponse): string {
  return JSON.stringify(typeof response === 'string' ? response.trim() : [...response].sort());
}

function compareBySize(first: { userIds: string[] }, second: { userIds: string[] }): number {
  return second.userIds.length - first.userIds.length;
}

/** The distinct non-blank responses to `question`, commonest first. */
export function tallyResponses(
  question: KeyedQuestion,
  workList: readonly StudentWork[],
): ResponseTally[] {
  const tallies = new Map<string, ResponseTally>();
  for (const { userId, submission } of workList) {
    const response = getResponse(question, submission);
    if (!isAnswered(response)) continue;
    const serialized = serializeResponse(response);
    const tally = tallies.get(serialized) ?? { response, userIds: [] };
    tally.userIds.push(userId);
    tallies.set(serialized, tally);
  }
  return [...tallies.values()].sort(compareBySize);
}

function getResponseSignature(question: KeyedQuestion, response: QuestionResponse): string {
  const isTyped = question.type === 'short' && typeof response === 'string';
  // Text without words, such as "?" or an emoji, has an empty signature.
  return (isTyped && getAnswerSignature(response)) || serializeResponse(response);
}

/** Groups the non-blank responses to `question`, largest group first. */
export function groupAnswers(
  question: KeyedQuestion,
  workList: readonly StudentWork[],
): AnswerGroup[] {
  const groups = new Map<string, AnswerGroup>();
  for (const { response, userIds } of tallyResponses(question, workList)) {
    const matcherMark = suggestMark(question, response);
    // A signature holds only the likeliest reading, while the key may match another reading.
    const id = `${matcherMark}/${getResponseSignature(question, response)}`;
    const group = groups.get(id) ?? { id, response, matcherMark, userIds: [] };
    group.userIds.push(...userIds);
    groups.set(id, group);
  }
  return [...groups.values()].sort(compareBySize);
}
