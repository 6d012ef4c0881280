import { useNavigation } from '@react-navigation/native';
import Table from 'lucide-react-native/icons/table';
import { memo, useMemo, type ReactElement } from 'react';

import { buildClassInsights, RECENT_QUIZ_COUNT } from '../../../../domain/insights/classInsights';
import { FallingBehindSection } from '../../../components/insights/FallingBehindSection';
import { HeatMapCard } from '../../../components/insights/HeatMapCard';
import { NoGradesMessage } from '../../../components/insights/NoGradesMessage';
import { RecentQuizzesSection } from '../../../components/insights/RecentQuizzesSection';
import { IconTile, ListRow, RowGroup, Screen } from '../../../components/ui';
import { HeroStats } from '../../../components/ui/HeroStats';
import { useRefreshClass } from '../../../hooks/classroom/useRefreshClass';
import { useGradebook, type ClassGradebook } from '../../../hooks/insights/useGradebook';
import { useShortTopicName } from '../../../hooks/insights/useShortTopicName';
import { formatPercent, joinDetails } from '../../../i18n/format';
import { useLocale } from '../../../i18n/locale';
import { useTranslation } from '../../../i18n/useTranslation';
import type { RouteProps } from '../../../navigation/routes';
import { TeacherFallback } from '../TeacherFallback';
import { RevisitFooter } from './RevisitFooter';

const HERO_OVERLAP = 64;

// Memoized, because each refetch renders the screen even when the data is unchanged.
const ClassInsights = memo(function ClassInsights({
  membership,
  gradebook,
}: ClassGradebook): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const navigation = useNavigation();
  const refreshClass = useRefreshClass();
  const getShortName = useShortTopicName();
  const { classId, className, classArchived } = membership;
  const { gradedQuizCount, columns, strongestTopic, weakestTopic, studentsBehind } = useMemo(
    () => buildClassInsights(gradebook),
    [gradebook],
  );
  const hasAssignedWork = gradebook.rows.length > 0 && gradebook.quizSummaries.length > 0;

  function openStudent(userId: string): void {
    navigation.navigate('Member', { classId, userId });
  }

  function openGradebook(): void {
    navigation.navigate('Gradebook', { classId });
  }

  return (
    <Screen
      title={t('classroom.detail.insights')}
      subtitle={joinDetails(className, t('insights.gradedQuizCount', { count: gradedQuizCount }))}
      actions={[{ icon: Table, label: t('insights.gradebook.title'), onPress: openGradebook }]}
      hero={
        <HeroStats
          stats={[
            {
              label: t('insights.classAverage'),
              value: formatPercent(gradebook.classAverage, language),
            },
            {
              label: t('insights.strongest'),
              value: strongestTopic ? getShortName(strongestTopic.id) : '—',
            },
            {
              label: t('insights.needsWork'),
              value: weakestTopic?.needsWork ? getShortName(weakestTopic.id) : '—',
              color: 'goldText',
            },
          ]}
        />
      }
      initialChildCount={1}
      heroOverlap={HERO_OVERLAP}
      footer={
        weakestTopic && !classArchived && <RevisitFooter classId={classId} topic={weakestTopic} />
      }
      onRefresh={refreshClass}
    >
      {columns.length === 0 ? (
        <NoGradesMessage />
      ) : (
        <HeatMapCard
          students={gradebook.rows.map(({ student }) => student)}
          columns={columns.map((column) => ({ ...column, label: getShortName(column.id) }))}
          onOpenStudent={openStudent}
          onOpenTopics={(familyId) => navigation.navigate('TopicScores', { classId, familyId })}
        />
      )}
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Table} />}
          title={t('insights.gradebook.title')}
          subtitle={t('insights.gradebook.hint')}
          onPress={openGradebook}
        />
      </RowGroup>
      {hasAssignedWork && (
        <>
          <FallingBehindSection students={studentsBehind} onOpenStudent={openStudent} />
          <RecentQuizzesSection
            summaries={gradebook.quizSummaries}
            onOpenQuiz={(quizId) => navigation.navigate('QuizAnalysis', { quizId })}
          />
        </>
      )}
    </Screen>
  );
});

export function ClassInsightsScreen({ route }: RouteProps<'ClassInsights'>): ReactElement {
  const { t } = useTranslation();
  const query = useGradebook(route.params.classId, RECENT_QUIZ_COUNT);
  if (!query.data)
    return (
      <TeacherFallback subject="detail" title={t('classroom.detail.insights')} query={query} />
    );
  return <ClassInsights {...query.data} />;
}
