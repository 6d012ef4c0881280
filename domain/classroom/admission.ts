import { ApiError } from '../api/apiErrors';
import { DAY_MS, MAX_TIME } from '../api/time';
import type { QuestionResponse } from '../questions/question';
import { getEmptyResponse, isAnswered, QUESTION_TYPE_RULES } from '../questions/questionTypes';
import type {
  HeldReason,
  PaperQuestion,
  QuizDocument,
  SubmissionAnswer,
  SubmissionDocument,
} from './documents';
import { getEffectiveQuizState, isEffectiveExtension } from './quizState';

const MAX_ARRIVAL_DELAY_MS = 7 * DAY_MS;

export type Admission = Pick<SubmissionDocument, 'submittedAt' | 'arrivedLate' | 'held'>;

export interface Arrival {
  quiz: Pick<
    QuizDocument,
    'state' | 'publishedAt' | 'closesAt' | 'latestDueAt' | 'firstReleasedAt'
  >;
  /** The device's clock at submission. It cannot be verified. */
  stampedAt: number;
  /** The student's own deadline if this is a retry or an extended first attempt. */
  retryDueAt: number | null;
  now: number;
}

/** Decides how arriving work is stored. Returns `null` if it is stamped after its deadline. */
export function admitSubmission(arrival: Arrival): Admission | null {
  const { quiz, stampedAt, retryDueAt, now } = arrival;
  const submittedAt = Math.min(Math.max(stampedAt, quiz.publishedAt ?? 0), now);
  if (submittedAt > (retryDueAt ?? quiz.latestDueAt ?? MAX_TIME)) return null;

  const arrivedLate =
    retryDueAt === null ? getEffectiveQuizState(quiz, now) === 'closed' : now > retryDueAt;
  const held = arrivedLate ? getHeldReason(arrival, submittedAt) : null;
  return { submittedAt, arrivedLate, held };
}

/** Admits a first attempt under the student's extension if it covers the stamp, otherwise as usual. */
export function admitFirstAttempt(
  arrival: Omit<Arrival, 'retryDueAt'>,
  extendedDueAt: number | null,
): Admission | null {
  const isExtended = extendedDueAt !== null && isEffectiveExtension(arrival.quiz, extendedDueAt);
  const admission = isExtended ? admitSubmission({ ...arrival, retryDueAt: extendedDueAt }) : null;
  return admission ?? admitSubmission({ ...arrival, retryDueAt: null });
}

function getHeldReason({ quiz, retryDueAt, now }: Arrival, submittedAt: number): HeldReason | null {
  const closedAt = retryDueAt ?? quiz.closesAt ?? MAX_TIME;
  if (submittedAt > closedAt) return 'closed_by_teacher';
  // A teacher who grants a retry knows that the keys are out.
  if (quiz.firstReleasedAt !== null && retryDueAt === null) return 'keys_released';
  return now - closedAt > MAX_ARRIVAL_DELAY_MS ? 'too_late' : null;
}

/** One unmarked answer for each of `questions`. Throws if a response fits none of them. */
export function buildAnswers(
  questions: readonly PaperQuestion[],
  responses: Record<string, QuestionResponse>,
): SubmissionAnswer[] {
  const responsesById = new Map(
    Object.entries(responses).filter(([, response]) => isAnswered(response)),
  );
  for (const [questionId, response] of responsesById) {
    const question = questions.find(({ id }) => id === questionId);
    if (!question) throw new ApiError('question_not_found', `Unknown question ${questionId}.`);
    if (Array.isArray(response) !== QUESTION_TYPE_RULES[question.type].hasListResponse) {
      throw new ApiError('invalid_input', `Response ${questionId} does not fit ${question.type}.`);
    }
  }
  return questions.map(({ id, type }) => ({
    questionId: id,
    response: responsesById.get(id) ?? getEmptyResponse(type),
    autoCorrect: null,
    teacherMark: null,
  }));
}
