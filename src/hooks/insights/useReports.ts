import type { GradebookRow } from '../../../domain/insights/gradebook';
import type { Language } from '../../../domain/language';
import { toLocalDay } from '../../../domain/practice/days';
import { I18N } from '../../i18n/i18n';
import { documentExporter } from '../../services/files/documentExporter';
import {
  buildReportContent,
  type ReportContent,
  type ReportOptions,
} from '../../services/reports/reportContent';
import { renderReportsHtml } from '../../services/reports/reportHtml';
import { useClass } from '../classroom/useClass';
import { useTopicName } from '../topics/useTopicSummary';
import { useAction, type Action } from '../useAction';
import { useCurrentTime } from '../useCurrentTime';

export interface ReportRequest {
  classId: string;
  rows: readonly GradebookRow[];
  /** The student's or the class's name, for the file's name. */
  name: string;
  language: Language;
}

interface ReportActions {
  print: Action<void, void>;
  /** `null` on a platform that cannot create a PDF file. */
  share: Action<void, void> | null;
}

function useReportOptions(classId: string, language: Language): ReportOptions {
  return {
    language,
    institutionName: useClass(classId).data?.institutionName ?? null,
    now: useCurrentTime(),
    getTopicName: useTopicName(language),
  };
}

export function useReportContent(row: GradebookRow, language: Language): ReportContent {
  return buildReportContent(row, useReportOptions(row.student.classId, language));
}

export function useReportActions({ classId, rows, name, language }: ReportRequest): ReportActions {
  const options = useReportOptions(classId, language);
  const { printHtml, sharePdf } = documentExporter;
  const title = I18N[language].t(
    rows.length > 1 ? 'insights.report.classFileName' : 'insights.report.fileName',
    { name, day: toLocalDay(options.now) },
  );

  function renderHtml(): string {
    const reports = rows.map((row) => buildReportContent(row, options));
    return renderReportsHtml(reports, title, language);
  }

  const print = useAction(() => printHtml(renderHtml(), title));
  const share = useAction(async () => sharePdf?.(renderHtml(), title));
  return { print, share: sharePdf ? share : null };
}
