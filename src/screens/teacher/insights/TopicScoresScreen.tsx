import { useState, type ReactElement } from 'react';

import {
  listFamilyColumns,
  listGradedFamilies,
  listOverviewColumns,
  sortByColumn,
} from '../../../../domain/insights/topicColumns';
import type { FamilyId, TopicOrFamilyId } from '../../../../domain/tajweed/syllabus';
import { BandLegend } from '../../../components/insights/BandLegend';
import { FamilyFilter } from '../../../components/insights/FamilyFilter';
import { GridHeader, type GridHeading } from '../../../components/insights/GridHeader';
import {
  HeatMapClassRow,
  HeatMapStudentRow,
  type LabeledColumn,
} from '../../../components/insights/HeatMapRows';
import { NoGradesMessage } from '../../../components/insights/NoGradesMessage';
import { useColumnPage } from '../../../components/insights/useColumnPage';
import { Screen } from '../../../components/ui';
import { ListScreen } from '../../../components/ui/ListScreen';
import { useClassTopicStats } from '../../../hooks/insights/useClassTopicStats';
import { useShortTopicName } from '../../../hooks/insights/useShortTopicName';
import { joinDetails } from '../../../i18n/format';
import { useTranslation } from '../../../i18n/useTranslation';
import type { RouteProps } from '../../../navigation/routes';
import { TeacherFallback } from '../TeacherFallback';

/** The heat map of every student, under column headings that do not scroll. */
export function TopicScoresScreen({ navigation, route }: RouteProps<'TopicScores'>): ReactElement {
  const { t } = useTranslation();
  const getShortName = useShortTopicName();
  const { classId } = route.params;
  const query = useClassTopicStats(classId);
  const [sortColumnId, setSortColumnId] = useState<TopicOrFamilyId | null>(null);
  const classStats = query.data?.classStats ?? {};
  const familyIds = listGradedFamilies(classStats);
  // A link can hold any text as `familyId`.
  const familyId = familyIds.find((id) => id === route.params.familyId);
  const topicColumns = familyId
    ? listFamilyColumns(classStats, familyId)
    : listOverviewColumns(classStats);
  const columns = topicColumns.map((column) => ({
    ...column,
    label: column.id === familyId ? t('insights.topics.mixed') : getShortName(column.id),
  }));
  const page = useColumnPage(columns.map(({ label }) => label));
  const visibleColumns = page.selectVisible(columns);
  const sortColumn = columns.find(({ id }) => id === sortColumnId);
  const title = t('insights.topics.title');

  function selectFamily(nextFamilyId: FamilyId | undefined): void {
    navigation.setParams({ familyId: nextFamilyId });
    setSortColumnId(null);
    page.setIndex(0);
  }

  function buildHeading({ id, label }: LabeledColumn): GridHeading {
    const isSelected = id === sortColumnId;
    return {
      id,
      label,
      isSelected,
      accessibilityLabel: t(
        isSelected ? 'insights.topics.sortByName' : 'insights.topics.sortLowestFirst',
        { topicName: label },
      ),
      onPress: () => setSortColumnId(isSelected ? null : id),
    };
  }

  if (!query.data) return <TeacherFallback subject="detail" title={title} query={query} />;
  if (columns.length === 0) {
    return (
      <Screen title={title}>
        <NoGradesMessage />
      </Screen>
    );
  }
  const { students } = query.data;
  return (
    <ListScreen
      title={title}
      subtitle={
        sortColumn
          ? t('insights.topics.sortedBy', { topicName: sortColumn.label })
          : joinDetails(t('insights.topics.unit'), t('insights.topics.sortHint'))
      }
      toolbar={
        <>
          <FamilyFilter familyIds={familyIds} value={familyId} onChange={selectFamily} />
          <GridHeader headings={visibleColumns.map(buildHeading)} page={page} />
        </>
      }
      isDense
      items={sortColumn ? sortByColumn(students, sortColumn) : students}
      getItemKey={({ userId }) => userId}
      renderItem={(student) => (
        <HeatMapStudentRow
          student={student}
          columns={visibleColumns}
          columnWidth={page.columnWidth}
          onPress={() => navigation.navigate('Member', { classId, userId: student.userId })}
        />
      )}
      footer={<BandLegend />}
      onRefresh={query.refetch}
    >
      <HeatMapClassRow columns={visibleColumns} columnWidth={page.columnWidth} />
    </ListScreen>
  );
}
