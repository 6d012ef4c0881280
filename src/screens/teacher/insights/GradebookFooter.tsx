import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportLanguageField } from '../../../components/insights/ReportLanguageField';
import { Button, ErrorNotice, Row, Sheet, Text } from '../../../components/ui';
import { useCsvExport } from '../../../hooks/insights/useCsvExport';
import type { ClassGradebook } from '../../../hooks/insights/useGradebook';
import { useLocale } from '../../../i18n/locale';
import { ReportButtons } from './ReportButtons';

export function GradebookFooter({ membership, gradebook }: ClassGradebook): ReactElement {
  const { t } = useTranslation();
  const { classId, className } = membership;
  const csvExport = useCsvExport(gradebook, className);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [reportLanguage, setReportLanguage] = useState(useLocale().language);

  return (
    <>
      <ErrorNotice error={csvExport.error} />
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
