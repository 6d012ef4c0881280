import { FieldValue, GrpcStatus, Timestamp } from 'firebase-admin/firestore';

import { ApiError } from '../../../domain/api/apiErrors';
import { getSubmissionId, SCHEMA_VERSION } from '../../../domain/api/collections';
import type { ParsedInput } from '../../../domain/api/contract';
import type { SubmissionReceipt } from '../../../domain/api/gradingEndpoints';
import {
  admitFirstAttempt,
  admitSubmission,
  buildAnswers,
} from '../../../domain/classroom/admission';
import type { PaperDocument } from '../../../domain/classroom/documents';
import { CLASSROOM_LIMITS } from '../../../domain/classroom/limits';
import { isActiveStudent } from '../../../domain/classroom/quizProgress';
import type { CallContext } from '../core/context';
import type { StoredMembership, StoredSubmission } from '../core/database';
import { hasErrorCode, readDocument } from '../core/firestore';
import { requireQuiz, type Quiz } from '../quizzes/access';

type SubmitInput = ParsedInput<'submitQuiz'>;

interface SubmissionSources {
  quiz: Quiz;
  paper: PaperDocument;
  membership: StoredMembership;
  previous: StoredSubmission | undefined;
}

const MAX_COMMIT_ATTEMPTS = 5;
const CONFLICT_CODES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

function buildReceipt(submission: StoredSubmission): SubmissionReceipt {
  return {
    submissionId: getSubmissionId(submission.quizId, submission.userId),
    receivedAt: submission.receivedAt.toMillis(),
    arrivedLate: submission.arrivedLate,
    held: submission.held,
  };
}

/** Whether another device has already submitted the attempt that `input` was made for. */
function isSuperseded(
  { isFirstAttempt, attempt }: SubmitInput,
  previous: StoredSubmission,
): boolean {
  return isFirstAttempt || (typeof attempt === 'number' && attempt <= previous.attempt);
}

function buildSubmission(
  input: SubmitInput,
  { quiz, paper, membership, previous }: SubmissionSources,
  now: number,
): StoredSubmission {
  const retryDueAt = previous?.retryDueAt?.toMillis() ?? null;
  if (previous && (retryDueAt === null || isSuperseded(input, previous))) {
    throw new ApiError('already_submitted');
  }
  const arrival = { quiz, stampedAt: input.submittedAt, now };
  const admission = previous
    ? admitSubmission({ ...arrival, retryDueAt })
    : admitFirstAttempt(arrival, membership.retryDeadlines[quiz.id]?.toMillis() ?? null);
  if (!admission) throw new ApiError('quiz_closed');

  return {
    schemaVersion: SCHEMA_VERSION,
    quizId: quiz.id,
    classId: quiz.classId,
    userId: input.userId,
    quizTitle: quiz.title,
    state: 'submitted',
    answers: buildAnswers(paper.questions, input.responses),
    comment: null,
    keys: null,
    editTimes: {},
    attempt: (previous?.attempt ?? 0) + 1,
    attemptId: input.attemptId,
    previousAttemptIds: previous ? getAttemptIds(previous) : [],
    retryDueAt: null,
    submittedAt: Timestamp.fromMillis(admission.submittedAt),
    receivedAt: Timestamp.fromMillis(now),
    arrivedLate: admission.arrivedLate,
    held: admission.held,
    // The previous attempt's grade stands until the next release.
    score: previous?.score ?? null,
    topicStats: previous?.topicStats ?? {},
    releasedAt: previous?.releasedAt ?? null,
    gradeVersion: previous?.gradeVersion ?? 0,
  };
}

function getAttemptIds(submission: StoredSubmission): string[] {
  return [...submission.previousAttemptIds, submission.attemptId];
}

/**
 * Uses preconditions instead of a transaction, whose locks deadlock on a double submit. A removal,
 * a deletion, a release or the duplicate request changes a document read here and fails the commit.
 */
async function storeSubmission(
  context: CallContext,
  input: SubmitInput,
): Promise<SubmissionReceipt> {
  const { db } = context;
  const { quizId, userId } = input;
  const quiz = await requireQuiz(db, db.firestore, quizId);
  const [membershipSnapshot, submissionSnapshot] = await Promise.all([
    db.getMembershipRef(quiz.classId, userId).get(),
    db.getSubmissionRef(quizId, userId).get(),
  ]);
  const membership = membershipSnapshot.data();
  const previous = submissionSnapshot.data();
  if (previous && getAttemptIds(previous).includes(input.attemptId)) return buildReceipt(previous);
  if (!membership || !isActiveStudent(membership)) throw new ApiError('not_student');
  const paper = await readDocument(db.firestore, db.getPaperRef(quizId));
  if (!paper) throw new ApiError('quiz_not_found');

  const submission = buildSubmission(
    input,
    { quiz, paper, membership, previous },
    context.getNow(),
  );
  const batch = db.firestore.batch();
  if (previous) {
    batch.update(
      submissionSnapshot.ref,
      { ...submission },
      { lastUpdateTime: submissionSnapshot.updateTime },
    );
  } else {
    batch.create(submissionSnapshot.ref, submission);
  }
  batch.update(
    membershipSnapshot.ref,
    {
      lastSubmittedAt: submission.submittedAt,
      [`workStatuses.${quizId}`]: submission.held ? 'held' : 'submitted',
      [`retryDeadlines.${quizId}`]: FieldValue.delete(),
    },
    { lastUpdateTime: membershipSnapshot.updateTime },
  );
  await batch.commit();
  return buildReceipt(submission);
}

export async function submitQuiz(
  context: CallContext,
  input: SubmitInput,
): Promise<SubmissionReceipt> {
  if (input.userId !== context.caller.userId) throw new ApiError('wrong_account');
  if (Buffer.byteLength(JSON.stringify(input)) > CLASSROOM_LIMITS.submissionBytes) {
    throw new ApiError('submission_too_large');
  }

  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await storeSubmission(context, input);
    } catch (error) {
      if (attemptCount === MAX_COMMIT_ATTEMPTS || !hasErrorCode(error, ...CONFLICT_CODES))
        throw error;
    }
  }
}
