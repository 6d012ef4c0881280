import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';

import { listStudentsByStatus, WORK_STATUSES } from '../../../domain/grading/roster';
import { EmptyMessage, Screen, SegmentedControl } from '../../components/ui';
import { useTaughtQuiz } from '../../hooks/grading/useTaughtQuiz';
import { joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import type { RouteProps } from '../../navigation/routes';
import { GradingByQuestion } from './grading/GradingByQuestion';
import { GradingByStudent } from './grading/GradingByStudent';
import type { GradingViewProps } from './grading/gradingViewProps';
import { TeacherFallback } from './TeacherFallback';

type GradingMode = 'byQuestion' | 'byStudent';

const GRADING_MODES: readonly GradingMode[] = ['byQuestion', 'byStudent'];

export function GradingScreen({ navigation, route }: RouteProps<'Grading'>): ReactElement {
  const { t } = useTranslation();
  const { quizId, userId } = route.params;
  const taughtQuiz = useTaughtQuiz(quizId);
  if (!taughtQuiz.data)
    return <TeacherFallback subject="player" title={t('grading.title')} query={taughtQuiz} />;

  const { quiz, roster } = taughtQuiz.data;
  const students = listStudentsByStatus(quizId, roster, WORK_STATUSES);
  const [firstStudent = students[0]] = listStudentsByStatus(quizId, roster, ['submitted']);
  if (!firstStudent) {
    return (
      <Screen title={t('grading.title')} subtitle={quiz.title}>
        <EmptyMessage
          icon={Inbox}
          title={t('grading.nothingHandedIn')}
          message={t('grading.nothingHandedInMessage')}
        />
      </Screen>
    );
  }

  const mode: GradingMode = userId ? 'byStudent' : 'byQuestion';

  function changeMode(nextMode: GradingMode): void {
    if (nextMode === mode) return;
    navigation.setParams({ userId: nextMode === 'byStudent' ? firstStudent?.userId : undefined });
  }

  function openStudent(studentId: string): void {
    // Pushed from the review of grades, so that Back returns to it.
    if (mode === 'byQuestion') navigation.push('Grading', { quizId, userId: studentId });
    else navigation.setParams({ userId: studentId });
  }

  const viewProps: GradingViewProps = {
    taughtQuiz: taughtQuiz.data,
    frame: {
      title: t('grading.title'),
      subtitle: joinDetails(quiz.title, t('grading.submissionCount', { count: students.length })),
      toolbar: (
        <SegmentedControl
          label={t('grading.modeLabel')}
          options={GRADING_MODES.map((value) => ({ value, label: t(`grading.${value}.label`) }))}
          value={mode}
          onChange={changeMode}
        />
      ),
    },
    onOpenStudent: openStudent,
    onFinish: () => navigation.popTo('Submissions', { quizId }),
  };
  return userId ? (
    <GradingByStudent key={quizId} {...viewProps} userId={userId} />
  ) : (
    <GradingByQuestion key={quizId} {...viewProps} />
  );
}
