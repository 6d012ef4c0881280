import type { Database, StoredMembership, StoredSubmission } from '../core/database';
import { readDocuments, type Reader } from '../core/firestore';
import type { Quiz } from '../quizzes/access';

export interface StudentRecord {
  submission: StoredSubmission;
  membership: StoredMembership;
}

/** One entry for each of `userIds`: `undefined` if the submission or the membership is missing. */
export async function readStudentRecords(
  db: Database,
  reader: Reader,
  quiz: Quiz,
  userIds: readonly string[],
): Promise<(StudentRecord | undefined)[]> {
  const submissionRefs = userIds.map((userId) => db.getSubmissionRef(quiz.id, userId));
  const membershipRefs = userIds.map((userId) => db.getMembershipRef(quiz.classId, userId));
  const [submissions, memberships] = await Promise.all([
    readDocuments(reader, submissionRefs),
    readDocuments(reader, membershipRefs),
  ]);
  return submissions.map((submission, index) => {
    const membership = memberships[index];
    return submission && membership && { submission, membership };
  });
}
