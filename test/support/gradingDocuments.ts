import type { SubmissionDocument } from '../../domain/classroom/documents';
import type { KeyedQuestion } from '../../domain/classroom/grading';
import type { StudentWork } from '../../domain/grading/studentWork';
import type { QuestionResponse } from '../../domain/questions/question';

/** A short-answer question whose key is Iqlab. Its id is `q1` for `order` 0, and so on. */
export function buildKeyedQuestion(overrides: Partial<KeyedQuestion> = {}): KeyedQuestion {
  const order = overrides.order ?? 0;
  return {
    id: `q${order + 1}`,
    order,
    type: 'short',
    prompt: 'Name the rule.',
    options: [],
    ayah: null,
    answerKeys: ['Iqlab'],
    explanation: '',
    topicId: 'iqlab',
    voided: false,
    ...overrides,
  };
}

type WorkOverrides = Partial<SubmissionDocument> & { marks?: StudentWork['marks'] };

/** Pending work with `responses` in question order. */
export function buildStudentWork(
  userId: string,
  responses: readonly QuestionResponse[],
  { marks = {}, ...submissionOverrides }: WorkOverrides = {},
): StudentWork {
  const submission: SubmissionDocument = {
    schemaVersion: 1,
    quizId: 'quiz',
    classId: 'class',
    userId,
    quizTitle: 'Noon sakinah',
    state: 'submitted',
    answers: responses.map((response, index) => ({
      questionId: `q${index + 1}`,
      response,
      autoCorrect: null,
      teacherMark: null,
    })),
    score: null,
    comment: null,
    keys: null,
    topicStats: {},
    attempt: 1,
    attemptId: 'attempt',
    previousAttemptIds: [],
    retryDueAt: null,
    submittedAt: 0,
    receivedAt: 0,
    releasedAt: null,
    arrivedLate: false,
    held: null,
    gradeVersion: 0,
    ...submissionOverrides,
  };
  return { userId, name: userId, submission, marks, comment: '' };
}
