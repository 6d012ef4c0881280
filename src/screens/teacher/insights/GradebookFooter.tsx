import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';

import { ReportLanguageField } from '../../../components/insights/ReportLanguageField';
import { Button, ErrorNotice, Row, Sheet, Text } from '../../../components/ui';
import { useCsvExport } from '../../../hooks/insights/useCsvExport';
import type { ClassGradebook } from '../../../hooks/insights/useGradebook';
import { useLocale } from '../../../i18n/locale';
import { useTranslation } from '../../../i18n/useTranslation';
import { ReportButtons } from './ReportButtons';

interface GradebookFooterProps extends ClassGradebook {
  /** Set while `gradebook` may lack earlier quizzes. */
  onShowEarlier?: () => void;
}

export function GradebookFooter({
  membership,
  gradebook,
  onShowEarlier,
}: GradebookFooterProps): ReactElement {
  const { t } = useTranslation();
  const { classId, className } = membership;
  const csvExport = useCsvExport({ membership, gradebook }, onShowEarlier !== undefined);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [reportLanguage, setReportLanguage] = useState(useLocale().language);

  return (
    <>
      <ErrorNotice error={csvExport.error} />
      {onShowEarlier && (
        <Button
          variant="link"
          label={t('insights.gradebook.showEarlier', { quizCount: gradebook.quizSummaries.length })}
          onPress={onShowEarlier}
        />
      )}
      <Row wrap gap="sm">
        <Button
          grow
          size="compact"
          variant="secondary"
          icon={FileText}
          label={t('insights.gradebook.reports')}
          onPress={() => setIsSheetOpen(true)}
        />
        <Button
          grow
          size="compact"
          icon={Download}
          label={t('insights.gradebook.exportCsv')}
          isBusy={csvExport.isPending}
          onPress={() => csvExport.run()}
        />
      </Row>
      {isSheetOpen && (
        <Sheet
          title={t('insights.report.classTitle')}
          onClose={() => setIsSheetOpen(false)}
          footer={
            <ReportButtons
              classId={classId}
              rows={gradebook.rows}
              name={className}
              language={reportLanguage}
            />
          }
        >
          <Text color="textBody">{t('insights.report.classMessage')}</Text>
          <ReportLanguageField value={reportLanguage} onChange={setReportLanguage} />
        </Sheet>
      )}
    </>
  );
}
