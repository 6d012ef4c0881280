import { isDeepStrictEqual } from 'node:util';

import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import type { QuizKey, SubmissionDocument } from '../../../domain/classroom/documents';
import { getFinalMark, type Grade } from '../../../domain/classroom/grading';
import { replaceTopicShare } from '../../../domain/classroom/scores';
import type { ServerContext } from '../core/context';
import type { StudentRecord } from './studentRecords';

export interface Release extends Grade, Pick<SubmissionDocument, 'editTimes'> {
  score: number;
  comment: string | null;
  keys: QuizKey;
}

/** The parts of a grade whose change is worth a notification. */
function getOutcome(grade: Pick<SubmissionDocument, 'score' | 'comment' | 'answers'>): unknown[] {
  return [grade.score, grade.comment, grade.answers.map(getFinalMark)];
}

/** Writes the grade to the submission and the membership together, so the two always agree. */
export function releaseGrade(
  { db, getNow }: ServerContext,
  transaction: Transaction,
  { submission, membership }: StudentRecord,
  release: Release,
): void {
  const { quizId, classId, userId } = submission;
  const isUnchanged =
    submission.state === 'graded' && isDeepStrictEqual(getOutcome(submission), getOutcome(release));

  transaction.update(db.getSubmissionRef(quizId, userId), {
    ...release,
    state: 'graded',
    gradeVersion: isUnchanged ? submission.gradeVersion : submission.gradeVersion + 1,
    releasedAt: isUnchanged ? submission.releasedAt : Timestamp.fromMillis(getNow()),
  });
  transaction.update(db.getMembershipRef(classId, userId), {
    [`workStatuses.${quizId}`]: 'graded',
    [`scores.${quizId}`]: release.score,
    topicStats: replaceTopicShare(membership.topicStats, submission.topicStats, release.topicStats),
  });
}
