import type { GradingResult } from '../../../domain/api/gradingEndpoints';
import { listClosingTimes } from '../../../domain/classroom/assignments';
import { getQuizProgress } from '../../../domain/classroom/quizProgress';
import { countPersonalDeadlines, shouldConfirmRelease } from '../../../domain/classroom/quizState';
import { createMarkChange, type StudentWork } from '../../../domain/grading/studentWork';
import type { ErrorCode } from '../../services/errors';
import { useCurrentTime } from '../useCurrentTime';
import { useScoringMutation } from './useScoringMutation';
import type { TaughtQuiz } from './useTaughtQuiz';

export interface Release {
  /** Whether this would be the first release while other students can still hand in. */
  revealsKeysEarly: boolean;
  missingCount: number;
  /** Before the first release, the students with an extension who have not handed in; then 0. */
  extensionCount: number;
  /** Resolves to `null` if the request failed. */
  releaseGrades: (
    workList: readonly StudentWork[],
    options: { closeQuiz: boolean },
  ) => Promise<GradingResult | null>;
  isPending: boolean;
  error: ErrorCode | null;
}

export function useRelease({ quiz, roster }: TaughtQuiz): Release {
  const { run, isPending, error } = useScoringMutation('gradeSubmissions');
  const { missingStudents } = getQuizProgress(quiz.id, roster);
  const now = useCurrentTime(missingStudents.flatMap((student) => listClosingTimes(quiz, student)));
  const missingCount = missingStudents.length;
  return {
    revealsKeysEarly: shouldConfirmRelease(quiz, missingCount, now),
    missingCount,
    extensionCount:
      quiz.firstReleasedAt === null ? countPersonalDeadlines(quiz, missingStudents, now) : 0,
    async releaseGrades(workList, { closeQuiz }) {
      // The server already has the marks. Resending them could overwrite a co-teacher's newer ones.
      const grades = workList.map((work) => createMarkChange(work, {}));
      const result = await run({ quizId: quiz.id, grades, release: true, closeQuiz });
      return result.ok ? result.value : null;
    },
    isPending,
    error,
  };
}
