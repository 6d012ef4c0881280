import type { ReactElement } from 'react';

import type {
  Gradebook,
  GradebookRow,
  GradeEntry,
  GradeStatus,
  QuizSummary,
} from '../../../domain/insights/gradebook';
import { getScoreBand, isLowScore } from '../../../domain/insights/scoreBands';
import { formatList, formatNumber, formatPercent, joinDetails } from '../../i18n/format';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { memoizeControl } from '../ui/memoizeControl';
import { GridRow, type CellAppearance, type GridCell } from './GridRow';
import type { ColumnPage } from './useColumnPage';

const APPEARANCE_BY_STATUS: Partial<Record<GradeStatus, CellAppearance>> = {
  ungraded: 'ungraded',
  missing: 'missing',
};

function useAverageDescription(): (average: number | null) => string {
  const { t } = useTranslation();
  const { language } = useLocale();
  return (average) =>
    average === null
      ? t('insights.topics.noScore')
      : t('classroom.average', { average: formatPercent(average, language) });
}

interface StudentRowProps {
  row: GradebookRow;
  page: ColumnPage;
  onPress: () => void;
}

export const GradebookStudentRow = memoizeControl(function GradebookStudentRow({
  row,
  page,
  onPress,
}: StudentRowProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const describeAverage = useAverageDescription();
  const counts = { handedInCount: row.handedInCount, expectedCount: row.expectedCount };

  function buildCell({ quiz, status, score }: GradeEntry): GridCell {
    const statusLabel = t(`insights.statuses.${status}`);
    if (score === null) {
      return {
        appearance: APPEARANCE_BY_STATUS[status] ?? 'empty',
        caption: statusLabel,
        description: `${quiz.title} ${statusLabel}`,
      };
    }
    const cell = {
      appearance: getScoreBand(score),
      value: formatNumber(score, language),
      description: `${quiz.title} ${formatPercent(score, language)}`,
    };
    const hasUngradedRetry = status === 'ungraded';
    return hasUngradedRetry
      ? { ...cell, caption: statusLabel, description: `${cell.description} ${statusLabel}` }
      : cell;
  }

  return (
    <GridRow
      name={row.student.name}
      detail={{
        text: joinDetails(formatPercent(row.average, language), t('insights.completion', counts)),
        description: formatList(
          [describeAverage(row.average), t('insights.handedIn', counts)],
          language,
        ),
      }}
      cells={page.selectVisible(row.entries).map(buildCell)}
      columnWidth={page.columnWidth}
      onPress={onPress}
    />
  );
});

export function GradebookClassRow({
  gradebook,
  page,
}: {
  gradebook: Gradebook;
  page: ColumnPage;
}): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const describeAverage = useAverageDescription();

  function buildCell({ quiz, average, handedInCount, assignedCount }: QuizSummary): GridCell {
    const counts = { handedInCount, expectedCount: assignedCount };
    return {
      appearance: isLowScore(average) ? 'lowTotal' : 'total',
      value: average === null ? '—' : formatNumber(Math.round(average), language),
      caption: t('insights.completion', counts),
      description: `${quiz.title} ${describeAverage(average)} (${t('insights.handedIn', counts)})`,
    };
  }

  return (
    <GridRow
      name={t('insights.grid.classRow')}
      detail={{
        text: formatPercent(gradebook.classAverage, language),
        description: describeAverage(gradebook.classAverage),
      }}
      cells={page.selectVisible(gradebook.quizSummaries).map(buildCell)}
      columnWidth={page.columnWidth}
    />
  );
}
