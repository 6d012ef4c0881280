import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';

import type { StudentBehind } from '../../../domain/insights/classInsights';
import { useTranslation } from '../../i18n/useTranslation';
import { ScoreText } from '../classroom/ScoreText';
import { Avatar, Button, IconTile, ListRow, RowGroup, Section } from '../ui';

const INITIAL_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 20;

interface FallingBehindSectionProps {
  students: readonly StudentBehind[];
  onOpenStudent: (userId: string) => void;
}

export function FallingBehindSection({
  students,
  onOpenStudent,
}: FallingBehindSectionProps): ReactElement {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  function listReasons({ row, hasLowAverage, hasMissingWork }: StudentBehind): string[] {
    const reasons: string[] = [];
    if (hasLowAverage) reasons.push(t('insights.behind.lowAverage'));
    if (hasMissingWork)
      reasons.push(t('insights.behind.missingCount', { count: row.missingCount }));
    return reasons;
  }

  return (
    <Section title={t('insights.behind.title')}>
      <RowGroup>
        {students.length === 0 && (
          <ListRow
            leading={<IconTile icon={CircleCheck} />}
            title={t('insights.behind.emptyTitle')}
            subtitle={t('insights.behind.emptyMessage')}
          />
        )}
        {students.slice(0, rowCount).map((studentBehind) => (
          <ListRow
            key={studentBehind.row.student.userId}
            leading={<Avatar name={studentBehind.row.student.name} />}
            title={studentBehind.row.student.name}
            subtitle={listReasons(studentBehind).join('\n')}
            trailing={<ScoreText score={studentBehind.row.average} />}
            onPress={() => onOpenStudent(studentBehind.row.student.userId)}
          />
        ))}
        {students.length > rowCount && (
          <Button
            variant="link"
            label={t('classroom.showMore')}
            onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
