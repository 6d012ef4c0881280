import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { MembershipDocument } from '../../../domain/classroom/documents';
import { getFamilyId, type FamilyId } from '../../../domain/tajweed/syllabus';
import { useTranslation } from '../../i18n/useTranslation';
import { SPACING } from '../../theme';
import { Button, Card, Column, Divider, Progressive, Row, Text } from '../ui';
import { BandLegend } from './BandLegend';
import { GridHeader } from './GridHeader';
import { HeatMapClassRow, HeatMapStudentRow, type LabeledColumn } from './HeatMapRows';
import { useColumnPage } from './useColumnPage';

const MAX_ROW_COUNT = 10;
const CARD_PADDING = SPACING.sm + 2;

interface HeatMapCardProps {
  students: readonly MembershipDocument[];
  columns: readonly LabeledColumn[];
  onOpenStudent: (userId: string) => void;
  /** Opens the heat map of every student, for one family or for all. */
  onOpenTopics: (familyId?: FamilyId) => void;
}

/** The first rows of the heat map, with the totals of the whole class. */
export function HeatMapCard({
  students,
  columns,
  onOpenStudent,
  onOpenTopics,
}: HeatMapCardProps): ReactElement {
  const { t } = useTranslation();
  const page = useColumnPage(
    columns.map(({ label }) => label),
    { inset: CARD_PADDING },
  );
  const visibleColumns = page.selectVisible(columns);
  const headings = visibleColumns.map(({ id, label }) => ({
    id,
    label,
    onPress: () => onOpenTopics(getFamilyId(id)),
  }));

  return (
    <Card style={styles.card}>
      <Column>
        <Row wrap gap="xs" justify="space-between">
          <Text role="heading" aria-level={2} variant="subtitle">
            {t('insights.topics.title')}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('insights.topics.unit')}
          </Text>
        </Row>
        <GridHeader headings={headings} page={page} />
        <Progressive initialCount={2}>
          {students.slice(0, MAX_ROW_COUNT).map((student) => (
            <HeatMapStudentRow
              key={student.userId}
              student={student}
              columns={visibleColumns}
              columnWidth={page.columnWidth}
              onPress={() => onOpenStudent(student.userId)}
            />
          ))}
          <HeatMapClassRow columns={visibleColumns} columnWidth={page.columnWidth} />
        </Progressive>
        <Divider />
      </Column>
      <Column>
        <BandLegend />
        <Button
          variant="link"
          label={
            students.length > MAX_ROW_COUNT
              ? t('insights.topics.seeAllStudents', { studentCount: students.length })
              : t('insights.topics.seeEachTopic')
          }
          onPress={() => onOpenTopics()}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: CARD_PADDING, paddingBottom: SPACING.xxs },
});
