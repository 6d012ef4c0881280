import type { ReactElement, ReactNode } from 'react';

import { createMarkChange, type StudentWork } from '../../../../domain/grading/studentWork';
import { StudentAnswerCard } from '../../../components/grading/StudentAnswerCard';
import { ErrorNotice } from '../../../components/ui';
import { ListScreen } from '../../../components/ui/ListScreen';
import { useSaveMarks } from '../../../hooks/grading/useQueuedMarks';
import type { QuizWork } from '../../../hooks/grading/useQuizWork';
import { useRelease } from '../../../hooks/grading/useRelease';
import { joinDetails } from '../../../i18n/format';
import { CommentCard } from './CommentCard';
import type { GradingViewProps } from './gradingViewProps';
import { HeldWorkFooter } from './HeldWorkFooter';
import { QuizNotices } from './QuizNotices';
import { ReleaseGradeFooter } from './ReleaseGradeFooter';
import { StudentHeader } from './StudentHeader';
import { UnsavedMarksNotice } from './UnsavedMarksNotice';

interface StudentMarkingProps extends GradingViewProps {
  quizWork: QuizWork;
  work: StudentWork;
  onReleased: () => void;
  /** Shown above the student's name. */
  children: ReactNode;
}

export function StudentMarking({
  taughtQuiz,
  frame,
  quizWork,
  work,
  onOpenStudent,
  onReleased,
  children,
}: StudentMarkingProps): ReactElement {
  const { quiz, isArchived } = taughtQuiz;
  const { questions } = quizWork;
  const { held } = work.submission;
  const { saveMarks, storageError } = useSaveMarks(quiz.id, [work]);
  const release = useRelease(taughtQuiz);
  const isLocked = isArchived || release.isPending;

  return (
    <ListScreen
      {...frame}
      subtitle={joinDetails(quiz.title, work.name)}
      items={questions}
      getItemKey={(question) => question.id}
      renderItem={(question) => (
        <StudentAnswerCard
          question={question}
          questionCount={questions.length}
          work={work}
          disabled={isLocked}
          onMark={(mark) => saveMarks([createMarkChange(work, { [question.id]: mark })])}
        />
      )}
      listFooter={<CommentCard quizId={quiz.id} work={work} disabled={isLocked} />}
      footer={
        !isArchived && (
          <>
            <ErrorNotice error={storageError} />
            <UnsavedMarksNotice quizId={quiz.id} />
            {held ? (
              <HeldWorkFooter quizId={quiz.id} userId={work.userId} reason={held} />
            ) : (
              <ReleaseGradeFooter
                questions={questions}
                work={work}
                release={release}
                onReleased={onReleased}
              />
            )}
          </>
        )
      }
    >
      {children}
      <QuizNotices taughtQuiz={taughtQuiz} quizWork={quizWork} />
      <StudentHeader taughtQuiz={taughtQuiz} work={work} onOpenStudent={onOpenStudent} />
    </ListScreen>
  );
}
