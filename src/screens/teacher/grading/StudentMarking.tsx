import { useState, type ReactElement, type ReactNode } from 'react';

import type { KeyedQuestion } from '../../../../domain/classroom/grading';
import { createMarkChange, type StudentWork } from '../../../../domain/grading/studentWork';
import { QUESTION_TYPE_RULES } from '../../../../domain/questions/questionTypes';
import { StudentAnswerCard } from '../../../components/grading/StudentAnswerCard';
import { ErrorNotice, Section } from '../../../components/ui';
import { ListScreen } from '../../../components/ui/ListScreen';
import { useSaveMarks } from '../../../hooks/grading/useQueuedMarks';
import type { QuizWork } from '../../../hooks/grading/useQuizWork';
import { useRelease } from '../../../hooks/grading/useRelease';
import { joinDetails } from '../../../i18n/format';
import { useTranslation } from '../../../i18n/useTranslation';
import { CommentCard } from './CommentCard';
import { CommentEditor } from './CommentEditor';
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

type MarkingRow =
  { type: 'answer'; question: KeyedQuestion } | { type: 'comment' } | { type: 'autoScoredHeading' };

/** The short answers and the comment need the teacher, so they precede the auto-scored answers. */
function buildRows(questions: readonly KeyedQuestion[]): MarkingRow[] {
  const teacherRows: MarkingRow[] = [];
  const autoScoredRows: MarkingRow[] = [];
  for (const question of questions) {
    const rows = QUESTION_TYPE_RULES[question.type].needsTeacherMark ? teacherRows : autoScoredRows;
    rows.push({ type: 'answer', question });
  }
  if (autoScoredRows.length > 0) autoScoredRows.unshift({ type: 'autoScoredHeading' });
  return [...teacherRows, { type: 'comment' }, ...autoScoredRows];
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
  const { t } = useTranslation();
  const { quiz, isArchived } = taughtQuiz;
  const { questions } = quizWork;
  const { held } = work.submission;
  const { saveMarks, storageError } = useSaveMarks(quiz.id, [work]);
  const release = useRelease(taughtQuiz);
  const isLocked = isArchived || release.isPending;
  const [isEditingComment, setIsEditingComment] = useState(false);

  function renderRow(row: MarkingRow): ReactElement {
    if (row.type === 'autoScoredHeading')
      return <Section title={t('grading.byStudent.choiceQuestions')} />;
    if (row.type === 'comment') {
      return (
        <CommentCard
          quizId={quiz.id}
          work={work}
          disabled={isLocked}
          onEdit={() => setIsEditingComment(true)}
        />
      );
    }
    return (
      <StudentAnswerCard
        question={row.question}
        questionCount={questions.length}
        work={work}
        disabled={isLocked}
        onMark={(mark) => saveMarks([createMarkChange(work, { [row.question.id]: mark })])}
      />
    );
  }

  return (
    <ListScreen
      {...frame}
      subtitle={joinDetails(quiz.title, work.name)}
      items={buildRows(questions)}
      getItemKey={(row) => (row.type === 'answer' ? `answer/${row.question.id}` : row.type)}
      getItemType={(row) => row.type}
      renderItem={renderRow}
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
      {isEditingComment && (
        <CommentEditor quizId={quiz.id} work={work} onClose={() => setIsEditingComment(false)} />
      )}
    </ListScreen>
  );
}
