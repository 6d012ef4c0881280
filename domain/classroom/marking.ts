import { mergeEditTimes, omitStaleFields, stampFields, type EditTimes } from '../editTimes';
import type { MarksDocument, SubmissionDocument } from './documents';

/** By question id. */
export type TeacherMarks = Record<string, boolean>;

export type Marking = Pick<MarksDocument, 'marks' | 'comment' | 'editTimes'>;

interface MarkingEdit {
  /** By question id. `null` clears a mark. */
  marks: Record<string, boolean | null>;
  comment?: string | null;
  editTimes?: EditTimes;
}

/** The comment's key in `editTimes`. A question id cannot contain an underscore. */
const COMMENT_FIELD = '_comment';

function getCommentFields({ comment }: Pick<MarkingEdit, 'comment'>): { [COMMENT_FIELD]?: string } {
  return typeof comment === 'string' ? { [COMMENT_FIELD]: comment } : {};
}

function mergeMarks(marks: TeacherMarks, changes: MarkingEdit['marks']): TeacherMarks {
  const mergedMarks = { ...marks };
  for (const [questionId, mark] of Object.entries(changes)) {
    if (mark === null) delete mergedMarks[questionId];
    else mergedMarks[questionId] = mark;
  }
  return mergedMarks;
}

/** The unreleased marking of the submission's current attempt, otherwise the released one. */
export function getSavedMarking(
  submission: Pick<SubmissionDocument, 'attempt' | 'answers' | 'comment' | 'editTimes'>,
  unreleased?: (Marking & Pick<MarksDocument, 'attempt'>) | null,
): Marking {
  if (unreleased?.attempt === submission.attempt) {
    const { marks, comment, editTimes } = unreleased;
    return { marks, comment, editTimes };
  }
  const released = submission.answers
    .filter(({ teacherMark }) => teacherMark !== null)
    .map(({ questionId, teacherMark }) => [questionId, teacherMark]);
  return {
    marks: Object.fromEntries(released),
    comment: submission.comment ?? '',
    editTimes: submission.editTimes,
  };
}

/** The `editTimes` of an `edit` that is made at `now` to a marking with `knownTimes`. */
export function stampMarkingEdit(
  edit: Omit<MarkingEdit, 'editTimes'>,
  knownTimes: EditTimes | undefined,
  now: number,
): EditTimes {
  return stampFields({ ...edit.marks, ...getCommentFields(edit) }, knownTimes, now);
}

/** A mark or comment of `base` that is newer than the one in `edit` stays. */
export function applyMarkingEdit<Base extends MarkingEdit & { marks: TeacherMarks }>(
  base: Base,
  edit: MarkingEdit,
): Base {
  const marks = omitStaleFields(edit.marks, edit.editTimes, base.editTimes);
  const commentFields = omitStaleFields(getCommentFields(edit), edit.editTimes, base.editTimes);
  return {
    ...base,
    marks: mergeMarks(base.marks, marks),
    comment: commentFields[COMMENT_FIELD] ?? base.comment,
    editTimes: mergeEditTimes(base.editTimes, edit.editTimes),
  };
}
