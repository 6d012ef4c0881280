import type { MembershipDocument, SubmissionDocument } from '../classroom/documents';
import { getAutoMark, getFinalMark, type KeyedQuestion } from '../classroom/grading';
import {
  applyMarkingEdit,
  getSavedMarking,
  stampMarkingEdit,
  type Marking,
  type TeacherMarks,
} from '../classroom/marking';
import { isActiveStudent } from '../classroom/quizProgress';
import { calculateScore } from '../classroom/scores';
import type { QuestionResponse } from '../questions/question';
import type { MarkChange } from './markChanges';

/** One student's submission with the teacher's latest marking, released or not. */
export interface StudentWork extends Marking {
  userId: string;
  name: string;
  submission: SubmissionDocument;
}

/** `ready` includes a released grade whose marking has changed since. */
export type ReleaseStatus = 'held' | 'unmarked' | 'ready' | 'released';

/** The counts leave out voided questions. */
export interface WorkSummary {
  /** The score that a release would give, or `null` while an answer is unmarked. */
  score: number | null;
  correctCount: number;
  unmarkedCount: number;
  total: number;
}

type Member = Pick<MembershipDocument, 'userId' | 'name' | 'role' | 'status'>;

/** The work of each active student who has handed in, as released, in the order of `members`. */
export function listStudentWork(
  members: readonly Member[],
  submissions: readonly SubmissionDocument[],
): StudentWork[] {
  const submissionsByUserId = new Map(
    submissions.map((submission) => [submission.userId, submission]),
  );
  return members.filter(isActiveStudent).flatMap(({ userId, name }) => {
    const submission = submissionsByUserId.get(userId);
    return submission ? { userId, name, submission, ...getSavedMarking(submission) } : [];
  });
}

/** `changes` holds at most one change for each student. One for another attempt is ignored. */
export function applyMarkChanges(
  workList: readonly StudentWork[],
  changes: readonly MarkChange[],
): StudentWork[] {
  const changesByUserId = new Map(changes.map((change) => [change.userId, change]));
  return workList.map((work) => {
    const change = changesByUserId.get(work.userId);
    return change?.attempt === work.submission.attempt ? applyMarkingEdit(work, change) : work;
  });
}

/** Sets the `editTimes` of `changes` that the teacher makes at `now` to `workList`. */
export function stampMarkChanges(
  workList: readonly StudentWork[],
  changes: readonly MarkChange[],
  now: number,
): MarkChange[] {
  const timesByUserId = new Map(workList.map((work) => [work.userId, work.editTimes]));
  return changes.map((change) => ({
    ...change,
    editTimes: stampMarkingEdit(change, timesByUserId.get(change.userId), now),
  }));
}

export function createMarkChange(work: StudentWork, marks: TeacherMarks): MarkChange {
  return { userId: work.userId, attempt: work.submission.attempt, marks };
}

export function getResponse(
  question: KeyedQuestion,
  submission: SubmissionDocument,
): QuestionResponse {
  return submission.answers[question.order]?.response ?? '';
}

/** The teacher's mark, otherwise the automatic one, or `null` if the answer needs the teacher. */
export function getCurrentMark(question: KeyedQuestion, work: StudentWork): boolean | null {
  return work.marks[question.id] ?? getAutoMark(question, getResponse(question, work.submission));
}

export function isUnmarked(question: KeyedQuestion, work: StudentWork): boolean {
  return !question.voided && getCurrentMark(question, work) === null;
}

export function summarizeWork(questions: readonly KeyedQuestion[], work: StudentWork): WorkSummary {
  const marks = questions
    .filter(({ voided }) => !voided)
    .map((question) => getCurrentMark(question, work));
  const correctCount = marks.filter((mark) => mark === true).length;
  const unmarkedCount = marks.filter((mark) => mark === null).length;
  const score = unmarkedCount === 0 ? calculateScore(correctCount, marks.length) : null;
  return { score, correctCount, unmarkedCount, total: marks.length };
}

function hasUnreleasedChanges({ submission, marks, comment }: StudentWork): boolean {
  const hasChangedMark = submission.answers.some(
    (answer) => answer.questionId in marks && marks[answer.questionId] !== getFinalMark(answer),
  );
  return hasChangedMark || comment !== (submission.comment ?? '');
}

export function getReleaseStatus(
  questions: readonly KeyedQuestion[],
  work: StudentWork,
): ReleaseStatus {
  if (work.submission.held) return 'held';
  if (questions.some((question) => isUnmarked(question, work))) return 'unmarked';
  return work.submission.state === 'graded' && !hasUnreleasedChanges(work) ? 'released' : 'ready';
}

export function groupByReleaseStatus(
  questions: readonly KeyedQuestion[],
  workList: readonly StudentWork[],
): Record<ReleaseStatus, StudentWork[]> {
  const groups: Record<ReleaseStatus, StudentWork[]> = {
    held: [],
    unmarked: [],
    ready: [],
    released: [],
  };
  for (const work of workList) groups[getReleaseStatus(questions, work)].push(work);
  return groups;
}
