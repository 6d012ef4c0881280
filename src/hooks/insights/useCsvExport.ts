import { useTranslation } from 'react-i18next';
import type { Gradebook } from '../../../domain/insights/gradebook';
import { formatGradebookCsv } from '../../../domain/insights/gradebookCsv';
import { toLocalDay } from '../../../domain/practice/days';
import { useLocale } from '../../i18n/locale';
import { documentExporter } from '../../services/files/documentExporter';
import { getCsvLabels } from '../../services/reports/csvLabels';
import { useAction, type Action } from '../useAction';

export function useCsvExport(gradebook: Gradebook, className: string): Action<void, void> {
  const { t } = useTranslation();
  const { language } = useLocale();
  return useAction(() =>
    documentExporter.exportCsv(
      formatGradebookCsv(gradebook, getCsvLabels(language)),
      t('insights.gradebook.fileName', { className, day: toLocalDay(Date.now()) }),
    ),
  );
}
