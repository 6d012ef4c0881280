import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactElement } from 'react';

import { findNextStudentToGrade } from '../../../../domain/grading/roster';
import type { StudentWork } from '../../../../domain/grading/studentWork';
import { EmptyMessage, Notice, Screen } from '../../../components/ui';
import { useQuizWork } from '../../../hooks/grading/useQuizWork';
import { useTranslation } from '../../../i18n/useTranslation';
import type { GradingViewProps } from './gradingViewProps';
import { TeacherFallback } from '../TeacherFallback';
import { StudentMarking } from './StudentMarking';

/** Grades one student, then moves to the next one with pending work. */
export function GradingByStudent({
  userId,
  ...viewProps
}: GradingViewProps & { userId: string }): ReactElement {
  const { t } = useTranslation();
  const { taughtQuiz, frame, onOpenStudent, onFinish } = viewProps;
  const [lastReleasedName, setLastReleasedName] = useState<string | null>(null);
  const nextStudent = findNextStudentToGrade(taughtQuiz.quiz.id, taughtQuiz.roster, userId);
  const quizWork = useQuizWork(taughtQuiz, userId);
  // Loads the next student's work ahead, so that it opens without a wait.
  useQuizWork(taughtQuiz, nextStudent?.userId ?? userId);

  if (!quizWork.data) return <TeacherFallback subject="player" {...frame} query={quizWork} />;
  const [work] = quizWork.data.workList;
  if (!work) {
    return (
      <Screen {...frame}>
        <EmptyMessage icon={Inbox} tone="neutral" title={t('grading.byStudent.noWork')} />
      </Screen>
    );
  }

  function openStudent(studentId: string): void {
    setLastReleasedName(null);
    onOpenStudent(studentId);
  }

  function advanceAfterRelease({ name }: StudentWork): void {
    setLastReleasedName(name);
    if (nextStudent) onOpenStudent(nextStudent.userId);
    else onFinish();
  }

  return (
    <StudentMarking
      key={userId}
      {...viewProps}
      quizWork={quizWork.data}
      work={work}
      onOpenStudent={openStudent}
      onReleased={() => advanceAfterRelease(work)}
    >
      {lastReleasedName !== null && (
        <Notice tone="success" message={t('grading.release.doneFor', { name: lastReleasedName })} />
      )}
    </StudentMarking>
  );
}
