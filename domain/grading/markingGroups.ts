import type { KeyedQuestion } from '../classroom/grading';
import type { QuestionResponse } from '../questions/question';
import { isAnswered, QUESTION_TYPE_RULES } from '../questions/questionTypes';
import { tallyResponses, type AnswerGroup } from './answerGroups';
import type { MarkChange } from './markChanges';
import {
  createMarkChange,
  getCurrentMark,
  getResponse,
  isUnmarked,
  type StudentWork,
} from './studentWork';

/** Pending work that one tap marks. */
export interface MarkingGroup {
  id: string;
  /** The distinct responses of `members`, commonest first. */
  variants: QuestionResponse[];
  members: StudentWork[];
  /** The mark of every member, or `null` while any is unmarked. */
  mark: boolean | null;
  /** The teacher's mark for the same answer elsewhere, otherwise the matcher's, if it has one. */
  suggestedMark: boolean | null;
}

function isPending({ submission }: StudentWork): boolean {
  return submission.state === 'submitted' && !submission.held;
}

/** The questions for which pending work has an answer that only the teacher can mark. */
export function listQuestionsToMark(
  questions: readonly KeyedQuestion[],
  workList: readonly StudentWork[],
): KeyedQuestion[] {
  const pendingWork = workList.filter(isPending);
  return questions.filter(
    (question) =>
      QUESTION_TYPE_RULES[question.type].needsTeacherMark &&
      !question.voided &&
      pendingWork.some(({ submission }) => isAnswered(getResponse(question, submission))),
  );
}

export function findFirstUnmarkedQuestion(
  questions: readonly KeyedQuestion[],
  workList: readonly StudentWork[],
): KeyedQuestion | undefined {
  const pendingWork = workList.filter(isPending);
  return questions.find((question) => pendingWork.some((work) => isUnmarked(question, work)));
}

function toMarkingGroups(
  question: KeyedQuestion,
  { id, matcherMark }: AnswerGroup,
  acceptedWork: StudentWork[],
): Omit<MarkingGroup, 'variants'>[] {
  const pendingWork = acceptedWork.filter(isPending);
  const teacherMarks = new Set(acceptedWork.flatMap((work) => work.marks[question.id] ?? []));

  // The teacher has marked this answer both ways, so each mark gets a group of its own.
  if (teacherMarks.size > 1) {
    return [true, false, null].map((mark) => ({
      id: `${id}/${mark}`,
      members: pendingWork.filter((work) => getCurrentMark(question, work) === mark),
      mark,
      suggestedMark: mark ?? matcherMark,
    }));
  }

  const [suggestedMark = matcherMark] = teacherMarks;
  const isMarked = pendingWork.every((work) => getCurrentMark(question, work) !== null);
  return [{ id, members: pendingWork, mark: isMarked ? suggestedMark : null, suggestedMark }];
}

/**
 * Adds the current marks to `answerGroups`, leaving out held and released work. It is separate
 * from `groupAnswers` so that a new mark does not run the matcher again.
 */
export function buildMarkingGroups(
  question: KeyedQuestion,
  answerGroups: readonly AnswerGroup[],
  workList: readonly StudentWork[],
): MarkingGroup[] {
  const acceptedWorkByUserId = new Map(
    workList.filter(({ submission }) => !submission.held).map((work) => [work.userId, work]),
  );
  return answerGroups
    .flatMap((group) => {
      const acceptedWork = group.userIds.flatMap((id) => acceptedWorkByUserId.get(id) ?? []);
      return toMarkingGroups(question, group, acceptedWork);
    })
    .filter(({ members }) => members.length > 0)
    .map((group) => ({
      ...group,
      variants: tallyResponses(question, group.members).map(({ response }) => response),
    }));
}

export function markGroup(questionId: string, group: MarkingGroup, mark: boolean): MarkChange[] {
  return group.members.map((work) => createMarkChange(work, { [questionId]: mark }));
}

export function hasUnconfirmedSuggestion(
  group: MarkingGroup,
): group is MarkingGroup & { suggestedMark: boolean } {
  return group.mark === null && group.suggestedMark !== null;
}

/** Gives each unmarked group its suggested mark. A group without a suggestion stays unmarked. */
export function confirmSuggestions(
  questionId: string,
  groups: readonly MarkingGroup[],
): MarkChange[] {
  return groups
    .filter(hasUnconfirmedSuggestion)
    .flatMap((group) => markGroup(questionId, group, group.suggestedMark));
}
