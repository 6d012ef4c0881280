import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { isHandedIn, type Assignment } from '../../../../domain/classroom/assignments';
import { AssignmentBadge } from '../../../components/classroom/AssignmentBadge';
import { formatDueDate } from '../../../components/classroom/formatDueDate';
import { QuizList } from '../../../components/classroom/QuizList';
import { ScoreText } from '../../../components/classroom/ScoreText';
import { ListRow } from '../../../components/ui';
import { useClassAssignments } from '../../../hooks/classroom/useClassAssignments';
import { useLocale } from '../../../i18n/locale';
import { useTranslation } from '../../../i18n/useTranslation';

function AssignmentRow({ assignment }: { assignment: Assignment }): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const navigation = useNavigation();
  const { quiz, status, dueAt, score } = assignment;
  const routeName = isHandedIn(assignment) ? 'ClassQuizResult' : 'ClassQuiz';
  return (
    <ListRow
      title={quiz.title}
      subtitle={formatDueDate(dueAt, t, language)}
      trailing={
        status === 'graded' ? <ScoreText score={score} /> : <AssignmentBadge status={status} />
      }
      onPress={() => navigation.navigate(routeName, { quizId: quiz.id })}
    />
  );
}

/** The class's published quizzes, with the active account's status for each. */
export function AssignmentList({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  const assignmentsQuery = useClassAssignments(classId);
  return (
    <QuizList query={assignmentsQuery} emptyMessage={t('classroom.detail.noQuizzesStudent')}>
      {assignmentsQuery.data?.map((assignment) => (
        <AssignmentRow key={assignment.quiz.id} assignment={assignment} />
      ))}
    </QuizList>
  );
}
