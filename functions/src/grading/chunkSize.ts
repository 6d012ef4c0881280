import { CLASSROOM_LIMITS } from '../../../domain/classroom/limits';
import { QUESTION_LIMITS } from '../../../domain/questions/question';

export const MAX_CHUNK_SIZE = 50;
/** Firestore refuses a commit over 10 MiB. */
const MAX_COMMIT_BYTES = 9_000_000;
const MAX_BYTES_PER_CHARACTER = 3;
const MAX_KEY_ENTRY_BYTES =
  MAX_BYTES_PER_CHARACTER *
  (QUESTION_LIMITS.explanationLength +
    QUESTION_LIMITS.answerKeyCount * QUESTION_LIMITS.answerKeyLength);

/** How many submissions one transaction can release. Each receives a copy of the whole key. */
export function getReleaseChunkSize(questionCount: number): number {
  const maxSubmissionBytes = CLASSROOM_LIMITS.submissionBytes + questionCount * MAX_KEY_ENTRY_BYTES;
  return Math.min(MAX_CHUNK_SIZE, Math.floor(MAX_COMMIT_BYTES / maxSubmissionBytes));
}
