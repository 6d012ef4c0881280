import { useMemo } from 'react';
import { COLLECTIONS, KEY_DOCUMENT_ID } from '../../../domain/api/collections';
import type { KeyDocument, SubmissionDocument } from '../../../domain/classroom/documents';
import { attachKeys, type KeyedQuestion } from '../../../domain/classroom/grading';
import { mergeMarkChanges, type MarkChange } from '../../../domain/grading/markChanges';
import {
  applyMarkChanges,
  listStudentWork,
  type StudentWork,
} from '../../../domain/grading/studentWork';
import type { QueryState } from '../../components/ui';
import { getMarksQueryKey } from '../../services/grading/marksCache';
import { useQuizPaper } from '../classroom/useQuizPaper';
import { combineQueries } from '../combineQueries';
import { useLiveQuery } from '../useLiveQuery';
import { useServerQuery } from '../useServerQuery';
import { useQueuedMarks } from './useQueuedMarks';
import type { TaughtQuiz } from './useTaughtQuiz';

export interface QuizWork {
  questions: KeyedQuestion[];
  /** Rescoring after a key correction has not finished. */
  isRegrading: boolean;
  /** With every mark, including those that the server has not acknowledged. */
  workList: StudentWork[];
  /** With released marks only, so that it keeps its identity while the teacher marks. */
  baseWorkList: StudentWork[];
}

/** The keyed questions with one student's work, or with everyone's if `userId` is `null`. */
export function useQuizWork(
  { quiz, roster }: TaughtQuiz,
  userId: string | null,
): QueryState<QuizWork> {
  const filter = { classId: quiz.classId, quizId: quiz.id, userId };
  const paper = useQuizPaper(quiz.id);
  const key = useLiveQuery<KeyDocument | null>({
    key: [COLLECTIONS.content, quiz.id, KEY_DOCUMENT_ID],
    watch: (backend, connection, listener) => backend.watchQuizKey(connection, quiz.id, listener),
    isPersisted: false,
  });
  const submissions = useLiveQuery<SubmissionDocument[]>({
    key: [COLLECTIONS.submissions, 'ofQuiz', quiz.id, userId],
    watch: (backend, connection, listener) =>
      backend.watchQuizSubmissions(connection, filter, listener),
    isPersisted: false,
  });
  const savedMarks = useServerQuery<MarkChange[]>({
    key: getMarksQueryKey(quiz.id, userId),
    fetch: (backend, connection) => backend.fetchUnreleasedMarks(connection, filter),
    isPersisted: false,
  });
  const queuedChanges = useQueuedMarks(quiz.id)?.operation.changes;

  const questions = useMemo(
    () => paper.data && key.data && attachKeys(paper.data.questions, key.data.keys),
    [paper.data, key.data],
  );
  const baseWorkList = useMemo(
    () => submissions.data && listStudentWork(roster, submissions.data),
    [roster, submissions.data],
  );
  const workList = useMemo(() => {
    if (!baseWorkList || !savedMarks.data) return undefined;
    return applyMarkChanges(baseWorkList, mergeMarkChanges(savedMarks.data, queuedChanges ?? []));
  }, [baseWorkList, savedMarks.data, queuedChanges]);

  const isRegrading = key.data?.regrading ?? false;
  const data =
    questions && workList && baseWorkList
      ? { questions, isRegrading, workList, baseWorkList }
      : undefined;
  return combineQueries(data, [paper, key, submissions, savedMarks]);
}
