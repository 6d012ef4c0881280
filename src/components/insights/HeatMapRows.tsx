import type { ReactElement } from 'react';

import type { MembershipDocument } from '../../../domain/classroom/documents';
import { getScoreBand, isLowScore } from '../../../domain/insights/scoreBands';
import { getColumnPercent, type TopicColumn } from '../../../domain/insights/topicColumns';
import { formatNumber, formatPercent } from '../../i18n/format';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { GridRow, type GridCell } from './GridRow';

export interface LabeledColumn extends TopicColumn {
  label: string;
}

interface HeatMapRowProps {
  columns: readonly LabeledColumn[];
  columnWidth: number;
}

interface StudentRowProps extends HeatMapRowProps {
  student: MembershipDocument;
  onPress: () => void;
}

export function HeatMapStudentRow({
  student,
  columns,
  columnWidth,
  onPress,
}: StudentRowProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();

  function buildCell(column: LabeledColumn): GridCell {
    const percent = getColumnPercent(student.topicStats, column);
    if (percent === null) {
      return {
        appearance: 'empty',
        value: '—',
        description: `${column.label} ${t('insights.topics.noScore')}`,
      };
    }
    return {
      appearance: getScoreBand(percent),
      value: formatNumber(percent, language),
      description: `${column.label} ${formatPercent(percent, language)}`,
    };
  }

  return (
    <GridRow
      name={student.name}
      cells={columns.map(buildCell)}
      columnWidth={columnWidth}
      onPress={onPress}
    />
  );
}

export function HeatMapClassRow({ columns, columnWidth }: HeatMapRowProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const cells = columns.map(({ label, percent }): GridCell => ({
    appearance: isLowScore(percent) ? 'lowTotal' : 'total',
    value: formatNumber(percent, language),
    description: `${label} ${formatPercent(percent, language)}`,
  }));
  return <GridRow name={t('insights.grid.classRow')} cells={cells} columnWidth={columnWidth} />;
}
