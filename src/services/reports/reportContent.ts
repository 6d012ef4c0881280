import '../../i18n/deferredCatalogs';

import type { GradebookRow, GradeEntry } from '../../../domain/insights/gradebook';
import { getScoreBand, type ScoreBand } from '../../../domain/insights/scoreBands';
import { buildStudentReport } from '../../../domain/insights/studentReport';
import type { Language } from '../../../domain/language';
import type { TopicOrFamilyId } from '../../../domain/tajweed/syllabus';
import { formatDate, formatNumber, formatPercent } from '../../i18n/format';
import { I18N } from '../../i18n/i18n';

export interface ReportOptions {
  language: Language;
  institutionName: string | null;
  now: number;
  getTopicName: (id: TopicOrFamilyId) => string;
}

export interface ReportQuiz {
  id: string;
  title: string;
  date: string;
  /** The score, or why there is none. */
  result: string;
  appearance: ScoreBand | 'missing' | 'pending';
}

export interface ReportTopic {
  name: string;
  percent: number;
  result: string;
}

/** The plain text of one student's report, shared by the preview and the printed page. */
export interface ReportContent {
  heading: string;
  studentName: string;
  details: string[];
  stats: { label: string; value: string }[];
  topicsHeading: string;
  topics: ReportTopic[];
  quizzesHeading: string;
  quizzes: ReportQuiz[];
  note: string;
}

function describeResult(
  { score, status }: GradeEntry,
  language: Language,
): Pick<ReportQuiz, 'result' | 'appearance'> {
  const { t } = I18N[language];
  if (score !== null)
    return { result: formatPercent(score, language), appearance: getScoreBand(score) };
  if (status === 'missing')
    return { result: t('insights.report.statuses.missing'), appearance: 'missing' };
  const result = t(
    status === 'open' ? 'insights.statuses.open' : 'insights.report.statuses.ungraded',
  );
  return { result, appearance: 'pending' };
}

export function buildReportContent(
  row: GradebookRow,
  { language, institutionName, now, getTopicName }: ReportOptions,
): ReportContent {
  const { t } = I18N[language];
  const { student } = row;
  const { topics, entries, omittedQuizCount, handedInCount, expectedCount, missingCount } =
    buildStudentReport(row);
  const notes: string[] = [t('insights.report.averageNote')];
  if (omittedQuizCount > 0)
    notes.push(t('insights.report.omittedCount', { count: omittedQuizCount }));

  return {
    heading: t('insights.report.heading'),
    studentName: student.name,
    details: [
      student.className,
      ...(institutionName ? [institutionName] : []),
      formatDate(now, 'date', language),
    ],
    stats: [
      { label: t('classroom.stats.average'), value: formatPercent(row.average, language) },
      {
        label: t('classroom.stats.handedIn'),
        value: t('insights.completion', { handedInCount, expectedCount }),
      },
      {
        label: t('insights.statuses.missing'),
        value:
          missingCount > 0
            ? formatNumber(missingCount, language)
            : t('insights.report.noneMissing'),
      },
    ],
    topicsHeading: t('insights.topics.title'),
    topics: topics.map(({ id, percent }) => ({
      name: getTopicName(id),
      percent,
      result: formatPercent(percent, language),
    })),
    quizzesHeading: t(
      entries.length > 0 ? 'classroom.detail.quizzes' : 'classroom.detail.noQuizzes',
    ),
    quizzes: entries.map((entry) => ({
      id: entry.quiz.id,
      title: entry.quiz.title,
      date: formatDate(entry.quiz.publishedAt ?? entry.quiz.createdAt, 'day', language),
      ...describeResult(entry, language),
    })),
    note: notes.join(' '),
  };
}
