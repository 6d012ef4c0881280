import { useState, type ReactElement } from 'react';

import type { GradebookRow } from '../../../../domain/insights/gradebook';
import { FallbackScreen } from '../../../components/classroom/FallbackScreen';
import { ReportLanguageField } from '../../../components/insights/ReportLanguageField';
import { ReportPreview } from '../../../components/insights/ReportPreview';
import { Screen } from '../../../components/ui';
import { useGradebookRow } from '../../../hooks/insights/useGradebook';
import { useReportContent } from '../../../hooks/insights/useReports';
import { useLocale } from '../../../i18n/locale';
import { useTranslation } from '../../../i18n/useTranslation';
import type { RouteProps } from '../../../navigation/routes';
import { TeacherFallback } from '../TeacherFallback';
import { ReportButtons } from './ReportButtons';

function StudentReport({ row }: { row: GradebookRow }): ReactElement {
  const { t } = useTranslation();
  const [language, setLanguage] = useState(useLocale().language);
  const report = useReportContent(row, language);
  const { classId, name } = row.student;
  return (
    <Screen
      title={t('classroom.member.report')}
      footer={<ReportButtons classId={classId} rows={[row]} name={name} language={language} />}
    >
      <ReportLanguageField value={language} onChange={setLanguage} />
      <ReportPreview report={report} language={language} />
    </Screen>
  );
}

export function StudentReportScreen({ route }: RouteProps<'StudentReport'>): ReactElement {
  const { t } = useTranslation();
  const query = useGradebookRow(route.params.classId, route.params.userId);
  if (query.data === null) return <FallbackScreen subject="member" query={query} />;
  if (!query.data)
    return <TeacherFallback subject="detail" title={t('classroom.member.report')} query={query} />;
  return <StudentReport row={query.data} />;
}
