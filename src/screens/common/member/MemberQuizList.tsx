import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { WithId } from '../../../../domain/api/collections';
import { listClosingTimes } from '../../../../domain/classroom/assignments';
import type { MembershipDocument, QuizDocument } from '../../../../domain/classroom/documents';
import { getStudentDeadline, getStudentQuizStatus } from '../../../../domain/classroom/quizState';
import { getGradeStatus } from '../../../../domain/insights/gradebook';
import { formatDueDate } from '../../../components/classroom/formatDueDate';
import { QuizList } from '../../../components/classroom/QuizList';
import { ScoreText } from '../../../components/classroom/ScoreText';
import { Badge, ListRow } from '../../../components/ui';
import { usePublishedQuizzes } from '../../../hooks/classroom/useClassQuizzes';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useLocale } from '../../../i18n/locale';
import { useTranslation } from '../../../i18n/useTranslation';

const TONES_BY_STATUS = {
  open: 'neutral',
  retry: 'neutral',
  submitted: 'warning',
  missed: 'danger',
} as const;

/** A student's quizzes as their teacher sees them. */
export function MemberQuizList({ member }: { member: MembershipDocument }): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const navigation = useNavigation();
  const quizzesQuery = usePublishedQuizzes(member.classId);
  const quizzes = quizzesQuery.data ?? [];
  const now = useCurrentTime(quizzes.flatMap((quiz) => listClosingTimes(quiz, member)));

  function openQuiz(quizId: string): void {
    const isGradable = member.status === 'active' && quizId in member.workStatuses;
    if (isGradable) navigation.navigate('Grading', { quizId, userId: member.userId });
    else navigation.navigate('Submissions', { quizId });
  }

  function renderQuiz(quiz: WithId<QuizDocument>): ReactElement {
    const status = getStudentQuizStatus(quiz, member, now);
    const score = member.scores[quiz.id];
    const isBeforeJoining = getGradeStatus(quiz, member, now) === 'beforeJoining';
    return (
      <ListRow
        key={quiz.id}
        title={quiz.title}
        subtitle={formatDueDate(getStudentDeadline(quiz, member, now), t, language)}
        trailing={
          <>
            {isBeforeJoining && <Badge label={t('insights.statuses.beforeJoining')} />}
            {status !== 'graded' && !isBeforeJoining && (
              <Badge
                tone={TONES_BY_STATUS[status]}
                label={t(`classroom.member.workStatuses.${status}`)}
              />
            )}
            {score !== undefined && <ScoreText score={score} />}
          </>
        }
        onPress={() => openQuiz(quiz.id)}
      />
    );
  }

  return (
    <QuizList query={quizzesQuery} emptyMessage={t('classroom.detail.noQuizzesStudent')}>
      {quizzes.map(renderQuiz)}
    </QuizList>
  );
}
