import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { Button, ErrorNotice, Row } from '../../../components/ui';
import { useReportActions, type ReportRequest } from '../../../hooks/insights/useReports';
import { useTranslation } from '../../../i18n/useTranslation';

export function ReportButtons(request: ReportRequest): ReactElement {
  const { t } = useTranslation();
  const { print, share } = useReportActions(request);
  return (
    <>
      <ErrorNotice error={print.error ?? share?.error} />
      <Row wrap gap="sm">
        <Button
          grow
          variant={share ? 'secondary' : 'primary'}
          icon={Printer}
          label={t(share ? 'insights.report.print' : 'insights.report.printOrSave')}
          isBusy={print.isPending}
          onPress={() => print.run()}
        />
        {share && (
          <Button
            grow
            icon={Share}
            label={t('insights.report.sharePdf')}
            isBusy={share.isPending}
            onPress={() => share.run()}
          />
        )}
      </Row>
    </>
  );
}
