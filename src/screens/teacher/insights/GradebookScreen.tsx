import Table from 'lucide-react-native/icons/table';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CLASSROOM_LIMITS } from '../../../../domain/classroom/limits';
import { GradebookClassRow, GradebookStudentRow } from '../../../components/insights/GradebookRows';
import { GridHeader } from '../../../components/insights/GridHeader';
import { useColumnPage } from '../../../components/insights/useColumnPage';
import { EmptyMessage, Screen, Text } from '../../../components/ui';
import { ListScreen } from '../../../components/ui/ListScreen';
import { useGradebook } from '../../../hooks/insights/useGradebook';
import { formatDate } from '../../../i18n/format';
import { useLocale } from '../../../i18n/locale';
import { useTranslation } from '../../../i18n/useTranslation';
import type { RouteProps } from '../../../navigation/routes';
import { SPACING } from '../../../theme';
import { GradebookFooter } from './GradebookFooter';
import { TeacherFallback } from '../TeacherFallback';

/** Fits the longest word of a cell's status. */
const MIN_COLUMN_WIDTH = 60;
/** Earlier quizzes are read on request, so that opening the screen has a fixed cost. */
const INITIAL_QUIZ_COUNT = 50;

export function GradebookScreen({ navigation, route }: RouteProps<'Gradebook'>): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { classId } = route.params;
  const [maxQuizCount, setMaxQuizCount] = useState(INITIAL_QUIZ_COUNT);
  const query = useGradebook(classId, maxQuizCount);
  const quizzes = query.data?.gradebook.quizSummaries.map(({ quiz }) => quiz) ?? [];
  const page = useColumnPage(
    quizzes.map((quiz) => quiz.title),
    { minColumnWidth: MIN_COLUMN_WIDTH },
  );
  const title = t('insights.gradebook.title');
  if (!query.data) return <TeacherFallback subject="detail" title={title} query={query} />;

  const { membership, gradebook } = query.data;
  const hasStudents = gradebook.rows.length > 0;
  if (!hasStudents || quizzes.length === 0) {
    return (
      <Screen title={title} subtitle={membership.className} onRefresh={query.refetch}>
        <EmptyMessage
          icon={Table}
          title={t(hasStudents ? 'classroom.detail.noQuizzes' : 'classroom.members.noStudents')}
          message={t(
            hasStudents ? 'insights.gradebook.emptyMessage' : 'classroom.members.noStudentsMessage',
          )}
        />
      </Screen>
    );
  }

  const isPartial = maxQuizCount === INITIAL_QUIZ_COUNT && quizzes.length === maxQuizCount;
  const headings = page.selectVisible(quizzes).map((quiz) => ({
    id: quiz.id,
    label: quiz.title,
    detail: formatDate(quiz.publishedAt ?? quiz.createdAt, 'day', language),
    onPress: () => navigation.navigate('Submissions', { quizId: quiz.id }),
  }));
  return (
    <ListScreen
      title={title}
      subtitle={membership.className}
      toolbar={<GridHeader headings={headings} page={page} />}
      isDense
      items={gradebook.rows}
      getItemKey={({ student }) => student.userId}
      renderItem={(row) => (
        <GradebookStudentRow
          row={row}
          page={page}
          onPress={() => navigation.navigate('Member', { classId, userId: row.student.userId })}
        />
      )}
      listFooter={
        <Text variant="caption" color="textMuted" style={styles.note}>
          {t('insights.gradebook.note')}
        </Text>
      }
      footer={
        <GradebookFooter
          {...query.data}
          onShowEarlier={
            isPartial ? () => setMaxQuizCount(CLASSROOM_LIMITS.quizzesPerClass) : undefined
          }
        />
      }
      onRefresh={query.refetch}
    >
      <GradebookClassRow gradebook={gradebook} page={page} />
    </ListScreen>
  );
}

const styles = StyleSheet.create({ note: { paddingTop: SPACING.sm } });
