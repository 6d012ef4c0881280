import Papa from 'papaparse';

import type { QuizDocument } from '../classroom/documents';
import type { Gradebook, GradeStatus } from './gradebook';

export interface CsvLabels {
  student: string;
  average: string;
  handedIn: string;
  statuses: Record<GradeStatus, string>;
  getQuizHeading: (quiz: QuizDocument, column: 'score' | 'status') => string;
}

/** Without it, Excel decodes the file in the system's code page and corrupts Arabic. */
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Text that a spreadsheet would read as a formula, or as a number or date. Papa Parse's default
 * pattern misses a formula that has leading spaces or a line break.
 */
const NON_TEXT_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\d\s.,:/%-]+$/;

/** Each quiz has a score column, which holds only numbers, and a status column. */
export function formatGradebookCsv({ rows, quizSummaries }: Gradebook, labels: CsvLabels): string {
  const headings = [
    labels.student,
    labels.average,
    labels.handedIn,
    labels.statuses.ungraded,
    labels.statuses.missing,
    ...quizSummaries.flatMap(({ quiz }) => [
      labels.getQuizHeading(quiz, 'score'),
      labels.getQuizHeading(quiz, 'status'),
    ]),
  ];
  const records = rows.map((row) => [
    row.student.name,
    row.average === null ? null : Math.round(row.average),
    row.handedInCount,
    row.ungradedCount,
    row.missingCount,
    ...row.entries.flatMap(({ score, status }) => [score, labels.statuses[status]]),
  ]);
  return (
    BYTE_ORDER_MARK +
    Papa.unparse([headings, ...records], {
      escapeFormulae: NON_TEXT_PATTERN,
      // Some spreadsheets also split unquoted text at a semicolon or tab.
      quotes: (value: unknown) => typeof value === 'string',
    })
  );
}
