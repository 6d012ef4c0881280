import { useMemo } from 'react';
import { COLLECTIONS } from '../../../domain/api/collections';
import type { SubmissionDocument } from '../../../domain/classroom/documents';
import { mergeMarkChanges, type MarkChange } from '../../../domain/grading/markChanges';
import {
  applyMarkChanges,
  listStudentWork,
  type StudentWork,
} from '../../../domain/grading/studentWork';
import type { QueryState } from '../../components/ui';
import { getMarksQueryKey } from '../../services/grading/marksCache';
import { combineQueries } from '../combineQueries';
import { useLiveQuery } from '../useLiveQuery';
import { useServerQuery } from '../useServerQuery';
import { useKeyedQuestions, type KeyedQuestions } from './useKeyedQuestions';
import { useQueuedMarks } from './useQueuedMarks';
import type { TaughtQuiz } from './useTaughtQuiz';

export interface QuizWork extends KeyedQuestions {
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
  const keyedQuestions = useKeyedQuestions(quiz.id);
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

  const baseWorkList = useMemo(
    () => submissions.data && listStudentWork(roster, submissions.data),
    [roster, submissions.data],
  );
  const workList = useMemo(() => {
    if (!baseWorkList || !savedMarks.data) return undefined;
    return applyMarkChanges(baseWorkList, mergeMarkChanges(savedMarks.data, queuedChanges ?? []));
  }, [baseWorkList, savedMarks.data, queuedChanges]);

  const data = keyedQuestions.data &&
    workList &&
    baseWorkList && { ...keyedQuestions.data, workList, baseWorkList };
  return combineQueries(data, [keyedQuestions, submissions, savedMarks]);
}
