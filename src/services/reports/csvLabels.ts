import '../../i18n/deferredCatalogs';

import type { CsvLabels } from '../../../domain/insights/gradebookCsv';
import type { Language } from '../../../domain/language';
import { toLocalDay } from '../../../domain/practice/days';
import { I18N } from '../../i18n/i18n';

export function getCsvLabels(language: Language): CsvLabels {
  const { t } = I18N[language];
  return {
    student: t('insights.gradebook.studentHeading'),
    average: t('insights.gradebook.averageHeading'),
    handedIn: t('classroom.stats.handedIn'),
    statuses: t('insights.statuses', { returnObjects: true }),
    // The day distinguishes quizzes that share a title.
    getQuizHeading: (quiz, column) =>
      t(`insights.gradebook.${column}Heading`, {
        quizTitle: quiz.title,
        day: toLocalDay(quiz.publishedAt ?? quiz.createdAt),
      }),
  };
}
