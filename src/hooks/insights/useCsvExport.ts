import { CLASSROOM_LIMITS } from '../../../domain/classroom/limits';
import { buildGradebook, type Gradebook } from '../../../domain/insights/gradebook';
import { formatGradebookCsv } from '../../../domain/insights/gradebookCsv';
import { toLocalDay } from '../../../domain/practice/days';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { documentExporter } from '../../services/files/documentExporter';
import { getCsvLabels } from '../../services/reports/csvLabels';
import { useAction, type Action } from '../useAction';
import { requireRuntime, useAccountRuntime } from '../useServices';
import type { ClassGradebook } from './useGradebook';

/** Exports every quiz. With `isPartial`, it first reads those that `gradebook` lacks. */
export function useCsvExport(
  { membership, gradebook }: ClassGradebook,
  isPartial: boolean,
): Action<void, void> {
  const { t } = useTranslation();
  const { language } = useLocale();
  const runtime = useAccountRuntime();
  const { classId, className } = membership;

  async function fetchFullGradebook(): Promise<Gradebook> {
    const quizzes = await requireRuntime(runtime).runRequest((backend, connection) =>
      backend.fetchNewestQuizzes(connection, classId, CLASSROOM_LIMITS.quizzesPerClass),
    );
    const students = gradebook.rows.map(({ student }) => student);
    return buildGradebook(students, quizzes, Date.now());
  }

  return useAction(async () =>
    documentExporter.exportCsv(
      formatGradebookCsv(
        isPartial ? await fetchFullGradebook() : gradebook,
        getCsvLabels(language),
      ),
      t('insights.gradebook.fileName', { className, day: toLocalDay(Date.now()) }),
    ),
  );
}
